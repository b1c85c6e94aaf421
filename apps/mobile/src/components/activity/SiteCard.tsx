import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SiteHour } from "@packages/domain/outlook/answer";
import { type SiteDay, tellingHour } from "@packages/domain/outlook/dayPicks";
import { unsafeSpans } from "@packages/domain/outlook/windows";
import type { Site } from "@packages/domain/spot/site";
import { type Rating, UNRATED } from "@packages/domain/verdict/grade";
import { translator } from "@packages/i18n/translator";
import { headlineText, siteText } from "@packages/i18n/wording/headlineText";
import { reasonTexts } from "@packages/i18n/wording/reasonText";
import { clockText, spanText } from "@packages/i18n/wording/times";

import { useProfile } from "../../repositories/profileStore";
import { activityIds } from "../../testing/activityIds";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Glyph } from "../common/Glyph";
import { Tappable } from "../common/Tappable";
import { DiveVisibility } from "./DiveVisibility";
import type { SiteDayProps } from "./dayText";
import { ScoredTitle } from "./ScoredTitle";

type SiteLinkProps = { site: Site; day?: number; rating?: Rating; children: ReactNode };

function SiteLink({ site, day, rating, children }: SiteLinkProps): ReactElement {
  const { t } = useTranslation("activity");
  const navigation = useNavigation();
  return (
    <Card flush>
      <Tappable
        testID={activityIds.site(site.id)}
        accessibilityHint={t("sites.opensDetail")}
        onPress={() =>
          navigation.navigate("SpotDetail", { siteId: site.id, activity: site.activity, day })
        }
        className="flex-row items-center gap-1 py-3 pr-2 pl-4"
      >
        <View className="flex-1 gap-0.5">
          <ScoredTitle title={siteText(site)} rating={rating} />
          {children}
        </View>
        <Glyph icon={ChevronRight} size={18} tone="quiet" />
      </Tappable>
    </Card>
  );
}

export function WaitingSiteCard({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation("activity");
  return (
    <SiteLink site={site} rating={UNRATED}>
      <AppText tone="quiet">{t("sites.noForecast")}</AppText>
    </SiteLink>
  );
}

function HourFacts({ outlook, hour }: SiteHour): ReactElement {
  const { t } = useTranslation("activity");
  const { figure, details } = headlineText(outlook, hour, useProfile().units);
  return (
    <>
      <View className="flex-row flex-wrap gap-x-1.5">
        <AppText tone="quiet">
          {t("sites.at", { time: clockText(hour.ms, outlook.timeline.clock) })}
        </AppText>
        {figure !== null && <AppText weight="semibold">{figure}</AppText>}
        <AppText tone="quiet">{details}</AppText>
      </View>
      {hour.verdict !== "good" && (
        <AppText tone={hour.unsafe ? "danger" : "ink"}>{reasonTexts(outlook, hour)[0]}</AppText>
      )}
    </>
  );
}

/** A good afternoon must not hide an unsafe morning, or a hazard this minute. */
function HazardLines({ outlook, day }: SiteDayProps): ReactElement[] {
  const { t } = useTranslation("activity");
  const hours = outlook.ahead.filter(
    ({ unsafe, usable, conditions }, ahead) =>
      unsafe && conditions.day === day && (usable || ahead === 0),
  );
  return unsafeSpans(hours).map(({ first, ...span }) => (
    <AppText key={span.startMs} weight="semibold" tone="danger">
      {t("sites.hazard", {
        span: spanText(span, outlook.timeline.clock),
        hazard: reasonTexts(outlook, first)[0] ?? "",
      })}
    </AppText>
  ));
}

function withoutHourText({
  outlook: {
    timeline: { clock },
    nowMs,
  },
  score,
}: SiteDay): string {
  if (!score.isOver) return translator.t("activity:sites.noForecast");
  return score.day < clock.dayOf(nowMs)
    ? translator.t("activity:sites.dayAhead", { day: clock.format(nowMs, "dddd") })
    : translator.t("activity:sites.over");
}

/** A site's score for a day, with the hour that earned it. */
export function SiteCard({ outlook, score }: SiteDay): ReactElement {
  const { site } = outlook;
  const hour = tellingHour(outlook, score);
  return (
    <SiteLink site={site} day={score.day} rating={score.isOver ? undefined : score}>
      {hour ? (
        <HourFacts outlook={outlook} hour={hour} />
      ) : (
        <AppText tone="quiet">{withoutHourText({ outlook, score })}</AppText>
      )}
      {!hour?.unsafe && <HazardLines outlook={outlook} day={score.day} />}
      {site.activity === "dive" && <DiveVisibility outlook={outlook} score={score} />}
    </SiteLink>
  );
}
