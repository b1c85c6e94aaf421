import type { LucideIcon } from "lucide-react-native";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Glyph } from "./Glyph";
import { Tappable } from "./Tappable";

const KINDS = {
  info: { box: "bg-notice", tone: "onNotice", icon: Info, role: "status" },
  error: { box: "bg-poor", tone: "onPoor", icon: TriangleAlert, role: "alert" },
} as const;

type NoticeProps = {
  message: string;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
};

export function Notice({ message, kind = "info", icon, action }: NoticeProps): ReactElement {
  const look = KINDS[kind];
  return (
    <View
      role={look.role}
      aria-live="polite"
      className={`flex-row items-center gap-2 rounded-xl px-3 ${look.box}`}
    >
      <Glyph icon={icon ?? look.icon} size={18} tone={look.tone} />
      <AppText tone={look.tone} className="flex-1 py-2">
        {message}
      </AppText>
      {action && (
        <Tappable onPress={() => action.onPress()} className="max-w-[40%] justify-center">
          <AppText weight="semibold" tone={look.tone} className="text-center underline">
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}
