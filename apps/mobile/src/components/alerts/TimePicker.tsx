import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { AppText } from "../common/AppText";
import { Tappable } from "../common/Tappable";
import type { TimePickerProps } from "./timePickerProps";

export function TimePicker({ label, time, onChange }: TimePickerProps): ReactElement {
  // The picker works on a date. One in UTC has every time of day, whatever the clocks do.
  const picker = {
    mode: "time",
    timeZoneName: "UTC",
    value: new Date(`2001-01-01T${time}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === "ios") {
    return <DateTimePicker accessibilityLabel={label} display="compact" {...picker} />;
  }
  return (
    <Tappable
      aria-label={`${label}, ${time}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      className="justify-center rounded-xl border border-edge px-4"
    >
      <AppText weight="semibold">{time}</AppText>
    </Tappable>
  );
}
