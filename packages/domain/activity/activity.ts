export const ACTIVITIES = ["surf", "beach", "dive", "fish"] as const;

export type Activity = (typeof ACTIVITIES)[number];
