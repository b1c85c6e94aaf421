import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import MapPin from "lucide-react-native/icons/map-pin";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

const LINKS = [
  { route: "Spots", icon: MapPin },
  { route: "Alerts", icon: Bell },
  { route: "Settings", icon: Settings },
] as const;

export function TabHeader({ title, subtitle }: { title: string; subtitle?: string }): ReactElement {
  const { t } = useTranslation("shell");
  const navigation = useNavigation();
  return (
    <View className="-mr-1.5 flex-row items-center pl-1">
      <View className="flex-1">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle ? <AppText tone="quiet">{subtitle}</AppText> : null}
      </View>
      {LINKS.map(({ route, icon }) => (
        <IconButton
          key={route}
          label={t(`screen.${route}`)}
          icon={icon}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </View>
  );
}
