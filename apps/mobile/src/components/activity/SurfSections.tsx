import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { headlineText } from "@packages/i18n/wording/headlineText";
import { reasonTexts } from "@packages/i18n/wording/reasonText";
import { dotted } from "@packages/i18n/wording/words";

import { useProfile } from "../../repositories/profileStore";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { HeadlineRow } from "../verdict/HeadlineRow";
import type { SiteDayProps } from "./dayText";
import { ScoredTitle } from "./ScoredTitle";

/** The present conditions, whichever day is chosen. After dark only a hazard is graded. */
export function SurfSections({ outlook }: SiteDayProps): ReactElement | null {
  const { t } = useTranslation("activity");
  const { units } = useProfile();
  const [now] = outlook.ahead;
  if (!now) return null;
  const isGraded = now.usable || now.unsafe;
  return (
    <Card accessible className="gap-0.5">
      <ScoredTitle
        title={dotted([t("now"), now.usable ? null : t("dark")])}
        rating={isGraded ? now : undefined}
      />
      <HeadlineRow {...headlineText(outlook, now, units)} />
      {isGraded && now.verdict !== "good" && <AppText>{reasonTexts(outlook, now)[0]}</AppText>}
    </Card>
  );
}
