import type { ReactElement, Ref } from "react";
import { Platform, TextInput, type TextInputProps, View } from "react-native";

import { usePalette } from "../../theme/usePalette";
import { AppText } from "./AppText";
import { FieldNote, type FieldNoteProps } from "./FieldNote";

/** For numbers that may be negative: iOS's decimal pad has no minus sign. */
export const SIGNED_KEYPAD = Platform.select<TextInputProps["keyboardType"]>({
  ios: "numbers-and-punctuation",
  android: "numeric",
});

type TextFieldProps = TextInputProps & FieldNoteProps & { label: string; ref?: Ref<TextInput> };

export function TextField({
  label,
  hint,
  error,
  className = "",
  ...input
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <View className={`gap-1 ${className}`}>
      <AppText weight="medium">{label}</AppText>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        autoCorrect={false}
        placeholderTextColor={palette.quiet}
        className={`min-h-12 rounded-xl border bg-card px-3 py-2 font-regular text-[17px] text-ink ${error ? "border-danger" : "border-edge"}`}
        {...input}
      />
      <FieldNote hint={hint} error={error} />
    </View>
  );
}
