import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Line, Path, Text as SvgText } from "react-native-svg";

import type { GradedHour } from "@packages/domain/outlook/outlook";
import type { Site } from "@packages/domain/spot/site";
import { capitalised } from "@packages/i18n/wording/words";

import { useProfile } from "../../../repositories/profileStore";
import { FONT_FAMILIES } from "../../../theme/look";
import { usePalette } from "../../../theme/usePalette";
import { AppText } from "../../common/AppText";
import { SkyGlyph } from "../SkyGlyph";
import { LANE_HEIGHT, layOutChart, PLOT_HEIGHT, slotMiddle } from "./chartLayout";
import type { Series } from "./series";

const AXIS_HEIGHT = 16;
const HOURS_PER_MARK = 3;
const HALF_LABEL = 26;
const LABEL = { fontSize: 12, fontFamily: FONT_FAMILIES.regular, textAnchor: "middle" } as const;

/** An icon for every few hours shows the worst of them, so that no shower goes unseen. */
function SkyLane({ hours }: { hours: readonly GradedHour[] }): ReactElement {
  const codeOf = ({ conditions }: GradedHour): number => conditions.readings.weatherCode ?? -1;
  return (
    <View className="absolute w-full flex-row" style={{ top: PLOT_HEIGHT - LANE_HEIGHT + 2 }}>
      {hours.map(({ ms }, index) => {
        if (index % HOURS_PER_MARK !== 0) return null;
        const group = hours.slice(index, index + HOURS_PER_MARK);
        const worst = group.reduce((a, b) => (codeOf(b) > codeOf(a) ? b : a));
        return (
          <View key={ms} className="items-center" style={{ flex: group.length }}>
            <SkyGlyph hour={worst.conditions} />
          </View>
        );
      })}
    </View>
  );
}

type HourChartProps = {
  series: Series;
  site: Site;
  hours: readonly GradedHour[];
  /** The hour being read. */
  hour: GradedHour;
  width: number;
};

export function HourChart({ series, site, hours, hour, width }: HourChartProps): ReactElement {
  const { t } = useTranslation(["activity", "verdict"]);
  const { units } = useProfile();
  const palette = usePalette();
  const { line, shade, arrows, points, peak } = useMemo(
    () => layOutChart(hours, series, width),
    [hours, series, width],
  );
  const cursor = hours.indexOf(hour);
  const cursorX = slotMiddle(cursor, hours.length, width);
  const point = points[cursor];
  const reading = series.readingText(hour.conditions.readings, site, units);
  return (
    <View className="gap-1">
      <View accessible className="flex-row flex-wrap justify-between gap-x-2">
        <AppText weight="semibold">{t(`hourly.${series.name}`)}</AppText>
        <AppText>{capitalised(reading || t("verdict:measured.none"))}</AppText>
      </View>
      <View aria-hidden className="pointer-events-none">
        <Svg width="100%" height={PLOT_HEIGHT + AXIS_HEIGHT}>
          <Path d={`M0 0H${width}V${PLOT_HEIGHT}H0z`} fill={palette.day} />
          <Path d={shade} fill={palette.night} />
          <Path
            d={line + arrows}
            fill="none"
            stroke={palette.quiet}
            strokeWidth={1.75}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Line x1={cursorX} x2={cursorX} y2={PLOT_HEIGHT} stroke={palette.accent} opacity={0.55} />
          {point && <Circle cx={point.x} cy={point.y} r={4} fill={palette.accent} />}
          {peak && (
            <SvgText
              {...LABEL}
              x={Math.max(HALF_LABEL, Math.min(width - HALF_LABEL, peak.x))}
              y={peak.y - 6}
              fill={palette.ink}
            >
              {series.scaleText(peak.value, units)}
            </SvgText>
          )}
          {hours.map(
            ({ ms, conditions: { hourOfDay } }, index) =>
              hourOfDay % HOURS_PER_MARK === 0 && (
                <SvgText
                  {...LABEL}
                  key={ms}
                  x={Math.max(8, slotMiddle(index, hours.length, width))}
                  y={PLOT_HEIGHT + AXIS_HEIGHT - 2}
                  fill={palette.quiet}
                >
                  {String(hourOfDay).padStart(2, "0")}
                </SvgText>
              ),
          )}
        </Svg>
        {series.name === "weather" && <SkyLane hours={hours} />}
      </View>
    </View>
  );
}
