import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { type ReactElement, type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { holdsSampleWeather } from "../../forecast/sampleWeather";
import { saveFailed } from "../../repositories/deviceStore";
import { useObserved } from "../../repositories/observable";
import { usePalette } from "../../theme/usePalette";
import { Button } from "./Button";
import { Notice } from "./Notice";

const COLUMN = "w-full max-w-3xl self-center";

type PageFrameProps = {
  /** Stays above the scrolling content: a `BackHeader`. A `TabHeader` goes in the content. */
  header?: ReactNode;
  /** Stay below the header. A page with a forecast gives its own, the sample label among them. */
  notices?: ReactElement[];
  /** Stays below the scrolling content and above the keyboard: the page's main button. */
  footer?: ReactNode;
  /** Pull to refresh. A browser cannot pull, so it gets a button after the content. */
  refresh?: { refreshing: boolean; onRefresh(): void };
  children: ReactNode;
};

/** Every screen's frame: clear of the system bars and the keyboard, scrolling, 12 pt between parts. */
export function PageFrame({
  header,
  notices,
  footer,
  refresh,
  children,
}: PageFrameProps): ReactElement {
  const { t } = useTranslation(["shell", "common"]);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const unsaved = useObserved(saveFailed);
  const isSample = useObserved(holdsSampleWeather);
  const sampleLabel = (
    <Notice key="sample" icon={FlaskConical} message={t("common:sampleWeather")} />
  );
  const pinned = notices ?? (isSample ? [sampleLabel] : []);
  const canPull = Platform.OS !== "web";

  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: aboveTabBar ? 0 : insets.bottom,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header && <View className={COLUMN}>{header}</View>}
        {pinned.length > 0 && <View className={`${COLUMN} gap-2 px-4 pb-1 pt-2`}>{pinned}</View>}
        {unsaved && (
          <View className={`${COLUMN} px-4 py-2`}>
            <Notice
              kind="error"
              message={t("saveFailed")}
              action={{ label: t("dismiss"), onPress: () => saveFailed.set(false) }}
            />
          </View>
        )}
        <ScrollView
          // So that a keyboard can scroll a page that has no control on it.
          tabIndex={Platform.OS === "web" ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={`${COLUMN} grow gap-3 p-4`}
          refreshControl={
            refresh && canPull ? (
              <RefreshControl {...refresh} tintColor={palette.quiet} />
            ) : undefined
          }
        >
          {children}
          {refresh && !canPull && (
            <Button
              label={t("refresh")}
              variant="plain"
              icon={RefreshCw}
              busy={refresh.refreshing}
              onPress={refresh.onRefresh}
            />
          )}
        </ScrollView>
        {footer && (
          <View className="border-divider border-t">
            <View className={`${COLUMN} gap-2 px-4 py-3`}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
