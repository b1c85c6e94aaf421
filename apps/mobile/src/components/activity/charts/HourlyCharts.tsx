import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { dayScoreOn, hoursOn } from "@packages/domain/outlook/dayPicks";
import { clockText } from "@packages/i18n/wording/times";

import { activityIds } from "../../../testing/activityIds";
import { AppText } from "../../common/AppText";
import { IconButton } from "../../common/IconButton";
import { RowGroup } from "../../common/RowGroup";
import { GradeBadge } from "../../verdict/GradeBadge";
import { HourAxis } from "../../verdict/HourAxis";
import { useChartWidth } from "../../verdict/useChartWidth";
import { onDay, type SiteDayProps, shadeNote, ungradedText } from "../dayText";
import { slotAt } from "./chartLayout";
import { HourChart } from "./HourChart";
import { SERIES } from "./series";

/** A finger that first moves this far sideways scrubs; up or down, it scrolls the page. */
const SLOP: [number, number] = [-8, 8];

/** Wave, swell, wind and weather over a day, with one cursor that reads an hour from all four. */
export function HourlyCharts({ outlook, day }: SiteDayProps): ReactElement | null {
  const { t } = useTranslation("activity");
  const [width, onLayout] = useChartWidth();
  const [pickedMs, setPickedMs] = useState<number>();
  const hours = useMemo(() => hoursOn(outlook, day), [outlook, day]);
  const scrub = useMemo(() => {
    const readAt = ({ x }: { x: number }): void =>
      setPickedMs(hours[slotAt(x, hours.length, width)]?.ms);
    return Gesture.Race(
      Gesture.Pan()
        .withTestId(activityIds.scrub)
        .runOnJS(true)
        .activeOffsetX(SLOP)
        .failOffsetY(SLOP)
        .onUpdate(readAt),
      Gesture.Tap().runOnJS(true).maxDistance(SLOP[1]).onStart(readAt),
    );
  }, [hours, width]);

  const hour =
    hours.find(({ ms }) => ms === pickedMs) ??
    hours.find((each) => each === outlook.ahead[0]) ??
    dayScoreOn(outlook, day).hour ??
    hours[Math.floor(hours.length / 2)];
  if (!hour) return null;
  const ungraded = ungradedText(hour);
  const earlier = hours[hours.indexOf(hour) - 1];
  const later = hours[hours.indexOf(hour) + 1];
  return (
    <RowGroup
      title={t("hourly.title", { day: onDay({ outlook, day }) })}
      footnote={[t("hourly.hint"), shadeNote(hours)].join(" ")}
    >
      <View className="flex-row items-center px-1 py-1">
        <IconButton
          label={t("hourly.earlier")}
          icon={ChevronLeft}
          disabled={!earlier}
          onPress={() => setPickedMs(earlier?.ms)}
        />
        <View
          accessible
          aria-live="polite"
          className="flex-1 flex-row flex-wrap items-center justify-center gap-x-2"
        >
          <AppText variant="heading">{clockText(hour.ms, outlook.timeline.clock)}</AppText>
          {ungraded ? <AppText tone="quiet">{ungraded}</AppText> : <GradeBadge rating={hour} />}
        </View>
        <IconButton
          label={t("hourly.later")}
          icon={ChevronRight}
          disabled={!later}
          onPress={() => setPickedMs(later?.ms)}
        />
      </View>
      <View className="px-4 pb-2">
        <GestureDetector gesture={scrub} touchAction="pan-y">
          <View testID={activityIds.charts} collapsable={false} onLayout={onLayout}>
            {SERIES.map((series) => (
              <HourChart
                key={series.name}
                series={series}
                site={outlook.site}
                hours={hours}
                hour={hour}
                width={width}
              />
            ))}
            <HourAxis hours={hours} />
          </View>
        </GestureDetector>
      </View>
    </RowGroup>
  );
}
