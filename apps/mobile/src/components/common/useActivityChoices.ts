import { useTranslation } from "react-i18next";

import { ACTIVITIES, type Activity } from "@packages/domain/activity/activity";

import { ACTIVITY_GLYPHS } from "./activityGlyphs";
import type { Choice } from "./ChoiceChips";

export function useActivityChoices(): Required<Choice<Activity>>[] {
  const { t } = useTranslation();
  return ACTIVITIES.map((value) => ({
    value,
    label: t(`activity.${value}`),
    icon: ACTIVITY_GLYPHS[value],
  }));
}
