import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { hoursOn } from "@packages/domain/outlook/dayPicks";
import type { GradedHour, Outlook } from "@packages/domain/outlook/outlook";
import {
  compassText,
  heightText,
  ifKnown,
  periodText,
  skyText,
  tempText,
  windSpeedText,
} from "@packages/i18n/wording/measures";
import { clockText } from "@packages/i18n/wording/times";

import { useProfile } from "../../repositories/profileStore";
import { waveText } from "../activity/charts/series";
import { onDay, ratingText, type SiteDayProps, shadeNote, ungradedText } from "../activity/dayText";
import { ScoreChip } from "../activity/ScoreChip";
import { SkyGlyph } from "../activity/SkyGlyph";
import { AppText } from "../common/AppText";
import { RowGroup } from "../common/RowGroup";

const COLUMNS = ["time", "waves", "wind", "weather", "tide"] as const;
/** Each column's share of the width: a metric surf range is the longest text. */
const SHARES = { time: 10, waves: 12, wind: 10, weather: 10, tide: 8 };
const ROW = "flex-row items-center px-2 py-1.5";
const MISSING = "–";

type CellProps = { column: keyof typeof SHARES; lines: (string | null)[]; children?: ReactNode };

function Cell({ column, lines, children }: CellProps): ReactElement {
  return (
    <View className="items-center" style={{ flex: SHARES[column] }}>
      <AppText variant="caption" className="text-center">
        {lines.map((line) => line ?? MISSING).join("\n")}
      </AppText>
      {children}
    </View>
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
  const waves = [waveText(readings, outlook.site, units), swell.join(" ").trim() || null];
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
      className={`${ROW} ${hour.usable ? "" : "bg-night"}`}
    >
      <Cell column="time" lines={ungraded ? [time, ifKnown(hour.value, String)] : [time]}>
        {!ungraded && <ScoreChip rating={hour} />}
      </Cell>
      <Cell column="waves" lines={waves} />
      <Cell column="wind" lines={wind} />
      <Cell column="weather" lines={[air]}>
        <SkyGlyph hour={hour.conditions} />
      </Cell>
      <Cell column="tide" lines={[tide]} />
    </View>
  );
}

/** The hours of a day that are still to come. A screen reader hears each as one sentence. */
export function HourTable({ outlook, day }: SiteDayProps): ReactElement {
  const { t } = useTranslation("activity");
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
            style={{ flex: SHARES[column] }}
          >
            {t(`hourly.${column}`)}
          </AppText>
        ))}
      </View>
      {hours.map((hour) => (
        <HourRow key={hour.ms} outlook={outlook} hour={hour} />
      ))}
    </RowGroup>
  );
}
