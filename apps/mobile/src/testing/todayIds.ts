import type { Activity } from "@packages/domain/activity/activity";

export const todayIds = { card: (activity: Activity): string => `today.card.${activity}` };
