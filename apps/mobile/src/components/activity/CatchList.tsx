import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CatchRecord } from "@packages/domain/forecast/forecast";
import type { Outlook } from "@packages/domain/outlook/outlook";
import { createLocalClock } from "@packages/domain/time/localClock";
import { KG_PER_POUND, roundTo, type Units } from "@packages/domain/units/units";
import { translator } from "@packages/i18n/translator";
import { ifKnown } from "@packages/i18n/wording/measures";
import { dotted } from "@packages/i18n/wording/words";

import { useCatches } from "../../forecast/useCatches";
import { useProfile } from "../../repositories/profileStore";
import { RowGroup } from "../common/RowGroup";
import { EmptyRow, FactRow } from "./rows";
import { useShortList } from "./useShortList";

/** A landing's date is the port's own, so no offset applies. */
const CALENDAR = createLocalClock([]);

/** Whoever measures in feet weighs in pounds. */
function amountText({ count, quantityKg }: CatchRecord, { height }: Units): string {
  const weightText = (kg: number): string =>
    height === "ft"
      ? translator.t("activity:fish.lb", { weight: roundTo(kg / KG_PER_POUND, 1) })
      : translator.t("activity:fish.kg", { weight: roundTo(kg, 1) });
  return dotted([
    ifKnown(count, (known) => translator.t("activity:fish.count", { count: known })),
    ifKnown(quantityKg, weightText),
  ]);
}

export function CatchList({ outlook }: { outlook: Outlook }): ReactElement {
  const { t } = useTranslation("activity");
  const { units } = useProfile();
  const { shown, more } = useShortList(useCatches(outlook.site), outlook.site.id);
  const hasFeed = outlook.timeline.sources.landings;
  return (
    <RowGroup title={t("fish.catches")}>
      {shown.map((record, index) => (
        <FactRow
          // biome-ignore lint/suspicious/noArrayIndexKey: two boats may land the very same catch.
          key={index}
          label={record.species}
          detail={dotted([CALENDAR.format(Date.parse(record.date), "ddd D MMM"), record.port])}
          value={amountText(record, units)}
        />
      ))}
      {shown.length === 0 && <EmptyRow message={t(hasFeed ? "fish.noCatches" : "fish.noFeed")} />}
      {more}
    </RowGroup>
  );
}
