import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { FieldNote, type FieldNoteProps } from "./FieldNote";
import { Glyph } from "./Glyph";
import { Tappable } from "./Tappable";

export type Choice<Value> = { value: Value; label: string; icon?: LucideIcon };

type ChoiceChipsProps<Value> = FieldNoteProps & {
  label: string;
  choices: readonly Choice<Value>[];
  /** A list makes the chips checkboxes; a single value makes them radio buttons. */
  chosen: Value | readonly Value[];
  onPress(value: Value): void;
};

export function ChoiceChips<Value extends string>({
  label,
  choices,
  chosen,
  onPress,
  ...note
}: ChoiceChipsProps<Value>): ReactElement {
  const single = typeof chosen === "string";
  return (
    <View className="gap-1">
      <AppText weight="medium">{label}</AppText>
      <View
        role={single ? "radiogroup" : "group"}
        aria-label={label}
        className="flex-row flex-wrap gap-2"
      >
        {choices.map((choice) => {
          const checked = single ? chosen === choice.value : chosen.includes(choice.value);
          const tone = checked ? "onPrimary" : "ink";
          return (
            <Tappable
              key={choice.value}
              role={single ? "radio" : "checkbox"}
              aria-checked={checked}
              onPress={() => onPress(choice.value)}
              className={`max-w-full grow basis-[40%] flex-row items-center justify-center gap-2 rounded-xl border px-3 py-2 ${checked ? "border-primary bg-primary" : "border-edge bg-card"}`}
            >
              {choice.icon && <Glyph icon={choice.icon} size={18} tone={tone} />}
              <AppText weight="medium" tone={tone} className="shrink">
                {choice.label}
              </AppText>
              {checked && !single && <Glyph icon={Check} size={16} tone={tone} />}
            </Tappable>
          );
        })}
      </View>
      <FieldNote {...note} />
    </View>
  );
}
