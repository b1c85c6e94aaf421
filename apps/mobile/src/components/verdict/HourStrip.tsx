import { type ReactElement, useContext } from "react";
import { View } from "react-native";

import type { SiteHour } from "@packages/domain/outlook/answer";
import type { Outlook } from "@packages/domain/outlook/outlook";
import { isSoonCovered } from "@packages/domain/outlook/windows";
import { HOUR_MS } from "@packages/domain/time/durations";

import { usePalette } from "../../theme/usePalette";
import { lookOf } from "./gradeLooks";
import { HourAxis } from "./HourAxis";
import { StaleContext } from "./staleContext";

const BAR_HEIGHT = 18;
/** The strip spans at least these hours, so that cards line up and short days look short. */
const FIRST_HOUR = 6;
const LAST_HOUR = 19;

function HourBar({ outlook, hour }: SiteHour): ReactElement {
  const palette = usePalette();
  // The advice passes over such an hour, so it must not look like one to go for.
  const { fill, bar, height } = lookOf(
    isSoonCovered(outlook, hour) ? { ...hour, verdict: "poor" } : hour,
  );
  const fullOpacity = useContext(StaleContext) ? 0.55 : 1;
  const elapsed = (outlook.nowMs - hour.ms) / HOUR_MS;
  return (
    <View className="flex-1 justify-end px-px" style={{ height: BAR_HEIGHT }}>
      <View
        style={{
          height: BAR_HEIGHT * height,
          borderRadius: 4,
          opacity: hour.usable && elapsed < 1 ? fullOpacity : 0.25,
          ...(fill
            ? { backgroundColor: palette[bar] }
            : { borderWidth: 1, borderColor: palette[bar] }),
        }}
      />
      {elapsed >= 0 && elapsed < 1 && (
        <View
          className="absolute -bottom-0.5 -top-1 w-0.5 rounded-full bg-ink"
          style={{ left: `${100 * elapsed}%` }}
        />
      )}
    </View>
  );
}

/** A day's hours as bars. Those gone by, and those that are not usable, are dimmed. */
export function HourStrip({ outlook, day }: { outlook: Outlook; day: number }): ReactElement {
  const hours = outlook.hours.filter(
    ({ usable, conditions: { day: itsDay, isLight, hourOfDay } }) =>
      itsDay === day && (usable || isLight || (hourOfDay >= FIRST_HOUR && hourOfDay <= LAST_HOUR)),
  );
  return (
    <View aria-hidden>
      <View className="flex-row">
        {hours.map((hour) => (
          <HourBar key={hour.ms} outlook={outlook} hour={hour} />
        ))}
      </View>
      <HourAxis hours={hours} />
    </View>
  );
}
