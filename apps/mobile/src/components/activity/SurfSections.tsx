import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { headlineText } from "@packages/i18n/wording/headlineText";
import { reasonTexts } from "@packages/i18n/wording/reasonText";
import { dotted } from "@packages/i18n/wording/words";

import { useProfile } from "../../repositories/profileStore";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { HeadlineRow } from "../verdict/HeadlineRow";
import { type SiteDayProps, ungradedText } from "./dayText";
import { ScoredTitle } from "./ScoredTitle";

/** The present conditions, whichever day is chosen. */
export function SurfSections({ outlook }: SiteDayProps): ReactElement | null {
  const { t } = useTranslation("activity");
  const { units } = useProfile();
  const [now] = outlook.ahead;
  if (!now) return null;
  const ungraded = ungradedText(now);
  return (
    <Card accessible className="gap-0.5">
      <ScoredTitle title={dotted([t("now"), ungraded])} rating={ungraded ? undefined : now} />
      <HeadlineRow {...headlineText(outlook, now, units)} />
      {!ungraded && now.verdict !== "good" && (
        <AppText tone={now.unsafe ? "danger" : "ink"}>{reasonTexts(outlook, now)[0]}</AppText>
      )}
    </Card>
  );
}
