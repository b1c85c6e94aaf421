import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { goBack } from "../../navigation/routes";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

type BackHeaderProps = {
  title: string;
  onBack?(): void;
  /** Icon buttons, at the right. */
  children?: ReactNode;
};

/** The header of a screen pushed over the tabs. */
export function BackHeader({ title, onBack = goBack, children }: BackHeaderProps): ReactElement {
  const { t } = useTranslation("shell");
  return (
    <View className="flex-row items-center gap-1 px-2 pt-2">
      <IconButton label={t("back")} icon={ChevronLeft} size={26} onPress={onBack} />
      <AppText role="heading" variant="heading" numberOfLines={2} className="min-w-0 flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
