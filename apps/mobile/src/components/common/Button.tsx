import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { usePalette } from "../../theme/usePalette";
import { AppText } from "./AppText";
import { Glyph } from "./Glyph";
import { Tappable } from "./Tappable";

const VARIANTS = {
  primary: { box: "bg-primary", tone: "onPrimary" },
  secondary: { box: "border border-edge bg-card", tone: "ink" },
  danger: { box: "border border-edge bg-card", tone: "danger" },
  plain: { box: "", tone: "ink" },
} as const;

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  disabled = false,
  busy = false,
  className = "",
}: ButtonProps): ReactElement {
  const { box, tone } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`flex-row items-center justify-center gap-2 rounded-xl px-4 py-3 ${box} ${className}`}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={palette[tone]} />}
      {!busy && icon && <Glyph icon={icon} size={18} tone={tone} />}
      <AppText weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Tappable>
  );
}
