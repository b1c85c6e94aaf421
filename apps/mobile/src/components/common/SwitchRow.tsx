import type { ReactElement } from "react";
import { View } from "react-native";

import { RowText, type RowTextProps } from "./RowText";
import { Tappable } from "./Tappable";
import { Toggle } from "./Toggle";

type SwitchRowProps = RowTextProps & {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
};

/** A row of a `RowGroup`. The whole row is the switch, since the toggle alone is under 44 pt. */
export function SwitchRow({ value, onChange, disabled, ...text }: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={text.label}
      aria-checked={value}
      accessibilityHint={text.detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <RowText {...text} />
      <View aria-hidden className="pointer-events-none">
        <Toggle value={value} />
      </View>
    </Tappable>
  );
}
