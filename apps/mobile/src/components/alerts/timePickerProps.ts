/** A time is "HH:mm". */
export type TimePickerProps = { label: string; time: string; onChange(time: string): void };
