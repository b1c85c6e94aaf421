import type { Activity } from "../activity/activity";
import { GOOD_FROM, gradeOf, MARGINAL_FROM, type Rating, UNRATED } from "./grade";
import type { Conditions, Factor, Limit, Requirement, Siting } from "./requirement";
import { BEACH_REQUIREMENTS } from "./rules/beach";
import { DIVE_REQUIREMENTS } from "./rules/dive";
import { FISH_REQUIREMENTS } from "./rules/fish";
import { SURF_REQUIREMENTS } from "./rules/surf";

export const REQUIREMENTS: Record<Activity, readonly Requirement[]> = {
  surf: SURF_REQUIREMENTS,
  beach: BEACH_REQUIREMENTS,
  dive: DIVE_REQUIREMENTS,
  fish: FISH_REQUIREMENTS,
};

/** Each level at which some activity calls this factor unsafe. */
export function hazardLimits(factor: Factor): number[] {
  return Object.values(REQUIREMENTS)
    .flat()
    .flatMap((requirement) =>
      requirement.factor === factor ? (requirement.need.unsafeFrom ?? []) : [],
    );
}

const CAPS: Record<Limit["kind"], number> = {
  unsafe: MARGINAL_FROM - 1,
  pointless: MARGINAL_FROM - 1,
  spoiled: GOOD_FROM - 1,
  unchecked: GOOD_FROM - 1,
};

export function rateHour(activity: Activity, hour: Conditions, siting: Siting): Rating {
  let score = 100;
  let cap = 100;
  let unsafe = false;
  let lacksReading = false;
  const requirements = REQUIREMENTS[activity];
  // By index, because without a JIT an iterator costs more than the rules themselves.
  for (
    let index = 0, requirement = requirements[0];
    requirement;
    requirement = requirements[++index]
  ) {
    const lost = requirement.pointsLost(hour, siting);
    if (lost === null) lacksReading = true;
    else score -= lost;
    const limit = requirement.limit(hour, siting);
    if (limit === null) continue;
    cap = Math.min(cap, CAPS[limit.kind]);
    unsafe ||= limit.kind === "unsafe";
  }
  // What is known can rule an hour out, but it can never stand in for what is not.
  if (lacksReading) return cap < MARGINAL_FROM ? { value: 0, verdict: "poor", unsafe } : UNRATED;
  // The nudge keeps an exact half from rounding down through binary error.
  const value = Math.min(cap, Math.round(score + 1e-9));
  return { value, verdict: gradeOf(value), unsafe };
}
