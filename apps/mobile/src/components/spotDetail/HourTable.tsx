import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { hoursOn } from "@packages/domain/outlook/dayPicks";
import type { GradedHour, Outlook } from "@packages/domain/outlook/outlook";
import { visibilityOf } from "@packages/domain/verdict/rules/dive";
import {
  compassText,
  heightText,
  ifKnown,
  periodText,
  skyText,
  tempText,
  visibilityText,
  windSpeedText,
} from "@packages/i18n/wording/measures";
import { clockText } from "@packages/i18n/wording/times";

import { useProfile } from "../../repositories/profileStore";
import { waveText } from "../activity/charts/series";
import { onDay, ratingText, type SiteDayProps, shadeNote, ungradedText } from "../activity/dayText";
import { ScoreChip } from "../activity/ScoreChip";
import { SKY_SIZE, SkyPath } from "../activity/SkyPath";
import { AppText } from "../common/AppText";
import { RowGroup } from "../common/RowGroup";

const COLUMNS = ["time", "waves", "wind", "weather", "tide"] as const;
const ROW = "flex-row items-center px-2 py-1.5";
const MISSING = "–";

type Column = (typeof COLUMNS)[number];

const styles = StyleSheet.create({
  time: { flex: 10 },
  // A metric surf range is the longest text.
  waves: { flex: 12 },
  wind: { flex: 10 },
  weather: { flex: 10 },
  tide: { flex: 8 },
});

function Lines({ lines, column }: { lines: (string | null)[]; column?: Column }): ReactElement {
  return (
    <AppText variant="caption" className="text-center" style={column && styles[column]}>
      {lines.map((line) => line ?? MISSING).join("\n")}
    </AppText>
  );
}

function HourRow({ outlook, hour }: { outlook: Outlook; hour: GradedHour }): ReactElement {
  const { t } = useTranslation(["activity", "verdict"]);
  const { units } = useProfile();
  const { readings } = hour.conditions;
  const time = clockText(hour.ms, outlook.timeline.clock);
  const swell = [
    ifKnown(readings.swellPeriodS, periodText),
    ifKnown(readings.swellDirDeg, compassText),
  ];
  const underWaves =
    outlook.site.activity === "dive"
      ? ifKnown(visibilityOf(hour.conditions), (range) =>
          t("hourly.visibility", { range: visibilityText(range, units) }),
        )
      : swell.join(" ").trim() || null;
  const waves = [waveText(readings, outlook.site, units), underWaves];
  const wind = [
    ifKnown(readings.windSpeedKmh, (kmh) => windSpeedText(kmh, units)),
    ifKnown(readings.windDirDeg, compassText),
  ];
  const air = ifKnown(readings.airTempC, (celsius) => tempText(celsius, units));
  const tide = ifKnown(readings.seaLevelM, (metres) => heightText(metres, units));
  const ungraded = ungradedText(hour);
  const said = {
    time: [time, ungraded ?? ratingText(hour)],
    waves,
    wind,
    weather: [ifKnown(readings.weatherCode, skyText), air],
    tide: [tide],
  };
  const spoken = COLUMNS.map((column) => {
    const known = said[column].filter(Boolean).join(", ");
    return `${t(`hourly.${column}`)} ${known || t("verdict:measured.none")}`;
  });
  return (
    <View
      accessible
      role="group"
      aria-label={spoken.join(". ")}
      className={`${ROW} border-divider border-b ${hour.usable ? "" : "bg-night"}`}
    >
      {ungraded ? (
        <Lines column="time" lines={[time, ifKnown(hour.value, String)]} />
      ) : (
        <View className="items-center" style={styles.time}>
          <Lines lines={[time]} />
          <ScoreChip rating={hour} />
        </View>
      )}
      <Lines column="waves" lines={waves} />
      <Lines column="wind" lines={wind} />
      <View className="items-center" style={styles.weather}>
        <Lines lines={[air]} />
        <Svg aria-hidden width={SKY_SIZE} height={SKY_SIZE}>
          <SkyPath hour={hour.conditions} />
        </Svg>
      </View>
      <Lines column="tide" lines={[tide]} />
    </View>
  );
}

/** The hours of a day that are still to come. A screen reader hears each as one sentence. */
export function HourTable({ outlook, day }: SiteDayProps): ReactElement {
  const { t } = useTranslation("activity");
  const startMs = outlook.timeline.clock.startOfDay(day);
  const hours = hoursOn(outlook, day).filter((hour) => outlook.ahead.includes(hour));
  return (
    <RowGroup
      title={t("hourly.title", { day: onDay({ outlook, day }) })}
      footnote={shadeNote(hours)}
    >
      <View aria-hidden className={ROW}>
        {COLUMNS.map((column) => (
          <AppText
            key={column}
            variant="caption"
            weight="semibold"
            className="text-center"
            style={styles[column]}
          >
            {t(`hourly.${column}`)}
          </AppText>
        ))}
      </View>
      <View className="-mb-px">
        {hours.map((hour) => (
          // By its place in the day, so that another day refills the same rows.
          <HourRow key={hour.ms - startMs} outlook={outlook} hour={hour} />
        ))}
      </View>
    </RowGroup>
  );
}
