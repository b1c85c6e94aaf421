import type { ReactElement } from "react";
import { useColorScheme } from "react-native";

import type { TimePickerProps } from "./timePickerProps";

export function TimePicker({ label, time, onChange }: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={label}
      value={time}
      // A half-typed time is empty.
      onChange={({ target }) => target.value !== "" && onChange(target.value)}
      className="min-h-11 rounded-xl border border-edge bg-card px-3 font-semibold text-body text-ink"
      style={{ colorScheme: useColorScheme() === "dark" ? "dark" : "light" }}
    />
  );
}
