import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { GradedHour, Outlook } from "@packages/domain/outlook/outlook";
import type { Standing } from "@packages/domain/verdict/reasons";
import { type FactorText, factorTexts } from "@packages/i18n/wording/factorText";
import { vantageOf } from "@packages/i18n/wording/reasonText";
import { momentText } from "@packages/i18n/wording/times";

import { useProfile } from "../../repositories/profileStore";
import { usePalette } from "../../theme/usePalette";
import { AppText } from "../common/AppText";
import { Glyph } from "../common/Glyph";
import { GRADE_LOOKS, type GradeLook } from "./gradeLooks";

const LOOKS: Record<Standing, GradeLook> = {
  unsafe: GRADE_LOOKS.unsafe,
  pointless: GRADE_LOOKS.poor,
  spoiled: GRADE_LOOKS.marginal,
  weak: { ...GRADE_LOOKS.marginal, fill: "divider", onFill: "ink" },
  missing: GRADE_LOOKS.unknown,
  unchecked: GRADE_LOOKS.unknown,
  met: GRADE_LOOKS.good,
};

function FactorRow({ row }: { row: FactorText }): ReactElement {
  const palette = usePalette();
  const { icon, fill, onFill } = LOOKS[row.standing];
  const hasFailed = row.standing === "unsafe" || row.standing === "pointless";
  return (
    <View
      accessible
      role="listitem"
      className="flex-row items-start gap-2.5 border-t border-divider py-2"
    >
      <View
        className="h-6 w-6 items-center justify-center rounded-full"
        style={fill ? { backgroundColor: palette[fill] } : undefined}
      >
        <Glyph icon={icon} size={fill ? 14 : 22} tone={onFill} />
      </View>
      <View className="flex-1">
        <AppText>
          <AppText weight="semibold">{row.name}</AppText> {row.reading}
        </AppText>
        <AppText variant="caption" tone="quiet">
          {row.need}
        </AppText>
      </View>
      <AppText
        weight="medium"
        tone={hasFailed ? "danger" : "quiet"}
        className="max-w-[30%] text-right"
      >
        {row.outcome}
      </AppText>
    </View>
  );
}

/** Why an hour has its grade: each factor's reading against what the activity needs. */
export function FactorList({
  outlook,
  hour,
}: {
  outlook: Outlook;
  hour: GradedHour;
}): ReactElement {
  const { t } = useTranslation("today");
  const rows = factorTexts(outlook, hour, useProfile().units);
  const time = momentText(hour.ms, vantageOf(outlook));
  const lacksReading = rows.some(({ standing }) => standing === "missing");
  const summary =
    hour.value === null
      ? t("noScore", { time })
      : t(lacksReading ? "ruledOut" : "score", { score: hour.value, time });
  return (
    <View>
      <View role="list">
        {rows.map((row) => (
          <FactorRow key={row.factor} row={row} />
        ))}
      </View>
      <AppText variant="caption" tone="quiet" className="border-t border-divider pt-2">
        {summary}
      </AppText>
    </View>
  );
}
