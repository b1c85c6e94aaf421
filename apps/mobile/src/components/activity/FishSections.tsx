import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { moonPhaseAt } from "@packages/domain/moon/moon";
import { goodWindowsOn, hasGapsOn } from "@packages/domain/outlook/dayPicks";
import { DAY_MS } from "@packages/domain/time/durations";
import { moonText } from "@packages/i18n/wording/measures";
import { spanText } from "@packages/i18n/wording/times";
import { capitalised } from "@packages/i18n/wording/words";

import { RowGroup } from "../common/RowGroup";
import { CatchList } from "./CatchList";
import { onDay, type SiteDayProps } from "./dayText";
import { EmptyRow, FactRow, WindowRow } from "./rows";

export function FishSections({ outlook, day }: SiteDayProps): ReactElement {
  const { t } = useTranslation(["activity", "verdict"]);
  const { clock, tides } = outlook.timeline;
  const when = { day: onDay({ outlook, day }) };
  const windows = goodWindowsOn(outlook, day);
  const noneKey = hasGapsOn(outlook, day) ? "tooLittleData" : "fish.noWindows";
  const middayMs = clock.startOfDay(day) + DAY_MS / 2;
  return (
    <>
      <RowGroup title={t("fish.windows", when)}>
        {windows.map((window) => (
          <WindowRow key={window.startMs} title={spanText(window, clock)} score={window.score} />
        ))}
        {windows.length === 0 && (
          <EmptyRow message={tides.length > 0 ? t(noneKey, when) : t("verdict:noTide")} />
        )}
        <FactRow
          label={t("verdict:factor.moon")}
          detail={t("verdict:need.moon")}
          value={capitalised(moonText(moonPhaseAt(middayMs)))}
        />
      </RowGroup>
      <CatchList outlook={outlook} />
    </>
  );
}
