export const activityIds = {
  /** Today is day 1. */
  day: (place: number): string => `activity.day.${place}`,
  site: (id: string): string => `activity.site.${id}`,
  charts: "activity.charts",
  scrub: "activity.scrub",
};
