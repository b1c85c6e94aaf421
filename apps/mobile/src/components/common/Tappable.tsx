import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

/** The base of every control: a button of at least 44 pt that dims when pressed. */
export function Tappable({ className = "", disabled, ...rest }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? "opacity-40" : ""} ${className}`}
      {...rest}
    />
  );
}
