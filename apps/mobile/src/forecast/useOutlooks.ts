import type { Forecast } from "@packages/domain/forecast/forecast";
import { gradeSite, type Outlook } from "@packages/domain/outlook/outlook";
import { buildTimeline, type Timeline } from "@packages/domain/outlook/timeline";
import type { Site } from "@packages/domain/spot/site";
import { startOfHour } from "@packages/domain/time/durations";

import { useNow } from "../hooks/useNow";
import { usePlanDays } from "../repositories/entitlementStore";
import { type ForecastStatus, statusOf } from "./forecastStatus";
import { useKept } from "./keptReply";
import { forecastReply } from "./replies";
import { useHomeCoastState } from "./useHomeCoast";
import { useIsOffline } from "./useIsOffline";

// Shared by all screens, so that opening a tab grades nothing that Today already has.
const timelines = new WeakMap<Forecast, { hourMs: number; days: number; timeline: Timeline }>();
const outlooks = new WeakMap<Site, Outlook>();

function timelineOf(forecast: Forecast, nowMs: number, days: number): Timeline {
  const hourMs = startOfHour(nowMs);
  const known = timelines.get(forecast);
  if (known?.hourMs === hourMs && known.days === days) return known.timeline;
  const timeline = buildTimeline(forecast, nowMs, days);
  timelines.set(forecast, { hourMs, days, timeline });
  return timeline;
}

function outlookOf(site: Site, timeline: Timeline, nowMs: number): Outlook {
  const known = outlooks.get(site);
  if (known?.timeline === timeline && known.nowMs === nowMs) return known;
  const outlook = gradeSite(site, timeline, nowMs);
  outlooks.set(site, outlook);
  return outlook;
}

export type SiteOutlooks = {
  /** For the sites that have a forecast, in order. Each stays the same object until it changes. */
  outlooks: Outlook[];
  status: ForecastStatus;
};

/** Grades sites for the user's plan, as of now. Keep the sites the same objects between draws. */
export function useOutlooks(sites: readonly Site[]): SiteOutlooks {
  const nowMs = useNow();
  const days = usePlanDays();
  const isOffline = useIsOffline();
  const coast = useHomeCoastState();
  const states = useKept(sites.map(forecastReply));
  const awaited = coast.kept ? states : [{ kept: undefined, trouble: coast.trouble }, ...states];
  return {
    outlooks: sites.flatMap((site, index) => {
      const forecast = states[index]?.kept?.value;
      return forecast ? outlookOf(site, timelineOf(forecast, nowMs, days), nowMs) : [];
    }),
    status: statusOf(awaited, isOffline, nowMs),
  };
}
