import type { ReactElement } from "react";
import { View } from "react-native";

import { TideChart } from "../verdict/TideChart";
import type { SiteDayProps } from "./dayText";

/** A day's tide chart, as a row of a `RowGroup`. */
export function DayTide({ outlook, day }: SiteDayProps): ReactElement {
  const { clock } = outlook.timeline;
  return (
    <View className="p-4">
      <TideChart
        outlook={outlook}
        span={{ startMs: clock.startOfDay(day), endMs: clock.startOfDay(day + 1) }}
      />
    </View>
  );
}
