import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from "react-native-svg";

import { clamp } from "@packages/domain/number/clamp";
import type { Outlook } from "@packages/domain/outlook/outlook";
import type { Span } from "@packages/domain/outlook/timeline";
import { heightText } from "@packages/i18n/wording/measures";
import { vantageOf } from "@packages/i18n/wording/reasonText";
import { clockText, momentText } from "@packages/i18n/wording/times";

import { useProfile } from "../../repositories/profileStore";
import { FONT_FAMILIES } from "../../theme/look";
import { usePalette } from "../../theme/usePalette";
import { AppText } from "../common/AppText";
import { CHART_HEIGHT, layOutTideChart } from "./tideChartLayout";
import { useChartWidth } from "./useChartWidth";

const LABEL_WIDTH = 80;

/** The sea level over a span, with its highs and lows, the night shaded and the present marked. */
export function TideChart({ outlook, span }: { outlook: Outlook; span: Span }): ReactElement {
  const { t } = useTranslation(["today", "verdict"]);
  const { units } = useProfile();
  const palette = usePalette();
  const [width, onLayout] = useChartWidth();
  const { timeline, nowMs } = outlook;
  const layout = layOutTideChart(timeline, span, nowMs, width);
  if (!layout)
    return <AppText>{t(timeline.tides.length > 0 ? "tide.ended" : "verdict:noTide")}</AppText>;

  const spoken = layout.turns.map(({ turn }) =>
    t(`tide.${turn.type}`, {
      time: momentText(turn.ms, vantageOf(outlook)),
      height: heightText(turn.heightM, units),
    }),
  );
  const labelled = layout.turns
    .map((point) => ({
      ...point,
      labelX: clamp(point.x, LABEL_WIDTH / 2, width - LABEL_WIDTH / 2),
    }))
    // Of a double high water's two labels there is room for only the first.
    .map((point, index, all) => {
      const twin = all[index - 2];
      return { ...point, hasRoom: !twin || point.labelX - twin.labelX >= LABEL_WIDTH };
    });
  // The line for now stops short of a label in its way: a high's is above the curve, a low's below.
  const inTheWay = labelled
    .filter(({ labelX }) => layout.now && Math.abs(labelX - layout.now.x) < LABEL_WIDTH / 2)
    .map(({ turn }) => turn.type);

  return (
    <View
      accessible
      role="img"
      aria-label={t("tide.chart", { turns: spoken.join(". ") })}
      className="overflow-hidden rounded-xl bg-day"
      onLayout={onLayout}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        {layout.nights.map((night) => (
          <Rect key={night.x} {...night} height={CHART_HEIGHT} fill={palette.night} />
        ))}
        <Path d={layout.curve} fill="none" stroke={palette.quiet} strokeWidth={1.75} />
        {layout.now && (
          <>
            <Line
              x1={layout.now.x}
              x2={layout.now.x}
              y1={inTheWay.includes("high") ? layout.now.y : 0}
              y2={inTheWay.includes("low") ? layout.now.y : CHART_HEIGHT}
              stroke={palette.accent}
              strokeWidth={1.5}
              opacity={0.55}
            />
            <Circle cx={layout.now.x} cy={layout.now.y} r={4.5} fill={palette.accent} />
          </>
        )}
        {labelled.map(({ x, y, labelX, hasRoom, turn }) => (
          <G key={turn.ms}>
            <Circle cx={x} cy={y} r={2.75} fill={palette.ink} />
            {hasRoom && (
              <SvgText
                x={labelX}
                y={turn.type === "high" ? y - 7 : y + 16}
                textAnchor="middle"
                fontSize={12}
                fontFamily={FONT_FAMILIES.regular}
                fill={palette.ink}
              >
                {`${clockText(turn.ms, timeline.clock)} · ${heightText(turn.heightM, units)}`}
              </SvgText>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
