import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ACTIVITIES } from "@packages/domain/activity/activity";

import { AppText } from "../components/common/AppText";
import { ACTIVITY_GLYPHS } from "../components/common/activityGlyphs";
import { Glyph } from "../components/common/Glyph";
import { Tappable } from "../components/common/Tappable";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation(["common", "shell"]);
  const tabs = [
    { name: "today", label: t("shell:screen.today"), icon: Sun },
    ...ACTIVITIES.map((name) => ({
      name,
      label: t(`activity.${name}`),
      icon: ACTIVITY_GLYPHS[name],
    })),
  ];
  return (
    <View className="border-divider border-t bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-3xl flex-row self-center">
        {tabs.map(({ name, label, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const tone = selected ? "accent" : "quiet";
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-0.5 pt-2 pb-1.5"
            >
              <Glyph icon={icon} size={22} tone={tone} />
              <AppText
                variant="caption"
                weight={selected ? "semibold" : "regular"}
                tone={tone}
                maxFontSizeMultiplier={1.4}
              >
                {label}
              </AppText>
              <View className={`h-[3px] w-4 rounded-full ${selected ? "bg-accent" : ""}`} />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
