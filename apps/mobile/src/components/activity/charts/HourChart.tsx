import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path, Text as SvgText } from "react-native-svg";

import { clamp } from "@packages/domain/number/clamp";
import type { GradedHour } from "@packages/domain/outlook/outlook";
import type { Site } from "@packages/domain/spot/site";
import { capitalised } from "@packages/i18n/wording/words";

import { useProfile } from "../../../repositories/profileStore";
import { FONT_FAMILIES } from "../../../theme/look";
import { usePalette } from "../../../theme/usePalette";
import { AppText } from "../../common/AppText";
import { HOURS_PER_MARK } from "../../verdict/HourAxis";
import { SKY_SIZE, SkyPath } from "../SkyPath";
import { LANE_HEIGHT, layOutChart, PLOT_HEIGHT, slotMiddle } from "./chartLayout";
import type { Series } from "./series";

const HALF_LABEL = 26;
const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });

type SkyLaneProps = { hours: readonly GradedHour[]; width: number };

/** An icon for every few hours shows the worst of them, so that no shower goes unseen. */
function SkyLane({ hours, width }: SkyLaneProps): ReactNode {
  const codeOf = ({ conditions }: GradedHour): number => conditions.readings.weatherCode ?? -1;
  return hours.map((_, index) => {
    if (index % HOURS_PER_MARK !== 0) return null;
    const group = hours.slice(index, index + HOURS_PER_MARK);
    const worst = group.reduce((a, b) => (codeOf(b) > codeOf(a) ? b : a));
    const middle = slotMiddle(index + (group.length - 1) / 2, hours.length, width);
    return (
      <SkyPath
        // biome-ignore lint/suspicious/noArrayIndexKey: another day reuses the same icons.
        key={index}
        hour={worst.conditions}
        left={middle - SKY_SIZE / 2}
        top={PLOT_HEIGHT - (LANE_HEIGHT + SKY_SIZE) / 2}
      />
    );
  });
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
  const { line, shade, grid, arrows, points, peak } = useMemo(
    () => layOutChart(hours, series, width),
    [hours, series, width],
  );
  const cursor = hours.indexOf(hour);
  const cursorX = slotMiddle(cursor, hours.length, width);
  const point = points[cursor];
  const reading = series.readingText(hour.conditions.readings, site, units);
  return (
    <>
      <View accessible className="flex-row flex-wrap justify-between gap-x-2 pt-2.5 pb-1">
        <AppText weight="semibold">{t(`hourly.${series.name}`)}</AppText>
        <AppText>{capitalised(reading || t("verdict:measured.none"))}</AppText>
      </View>
      <Svg aria-hidden width="100%" height={PLOT_HEIGHT} style={styles.untouchable}>
        <Path d={`M0 0H${width}V${PLOT_HEIGHT}H0z`} fill={palette.day} />
        <Path d={shade} fill={palette.night} />
        <Path d={grid} stroke={palette.edge} opacity={0.25} />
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
            x={clamp(peak.x, HALF_LABEL, width - HALF_LABEL)}
            y={peak.y - 6}
            textAnchor="middle"
            fontSize={12}
            fontFamily={FONT_FAMILIES.regular}
            fill={palette.ink}
          >
            {series.scaleText(peak.value, units)}
          </SvgText>
        )}
        {series.name === "weather" && <SkyLane hours={hours} width={width} />}
      </Svg>
    </>
  );
}
