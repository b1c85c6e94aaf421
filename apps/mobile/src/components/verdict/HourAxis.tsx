import type { ReactElement } from "react";
import { View } from "react-native";

import type { GradedHour } from "@packages/domain/outlook/outlook";

import { AppText } from "../common/AppText";

export const HOURS_PER_MARK = 3;

export function isMarked({ conditions }: GradedHour): boolean {
  return conditions.hourOfDay % HOURS_PER_MARK === 0;
}

/** Labels for a chart that gives each hour an equal slot. Each stands where its hour begins. */
export function HourAxis({ hours }: { hours: readonly GradedHour[] }): ReactElement {
  return (
    <View aria-hidden className="h-5">
      {hours.map(
        (hour, index) =>
          isMarked(hour) && (
            <AppText
              // biome-ignore lint/suspicious/noArrayIndexKey: another day reuses the same labels.
              key={index}
              variant="caption"
              tone="quiet"
              maxFontSizeMultiplier={1.2}
              className="absolute top-0.5"
              style={{ left: `${(100 * index) / hours.length}%` }}
            >
              {String(hour.conditions.hourOfDay).padStart(2, "0")}
            </AppText>
          ),
      )}
    </View>
  );
}
