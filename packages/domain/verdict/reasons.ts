import type { Activity } from "../activity/activity";
import { GOOD_FROM } from "./grade";
import { REQUIREMENTS, rateHour } from "./rateHour";
import type { Cause, Conditions, Factor, Limit, Need, Requirement, Siting } from "./requirement";

/** missing: the formula lacks this reading. weak: it costs points. met: it costs none. */
export type Standing = Limit["kind"] | "missing" | "weak" | "met";

/** How one factor stands in one hour. It becomes words, in the user's units, only on screen. */
export type Reason = {
  factor: Factor;
  standing: Standing;
  cause: Cause;
  need: Need;
  pointsLost: number;
};

const WORST_FIRST: Standing[] = [
  "unsafe",
  "pointless",
  "missing",
  "spoiled",
  "unchecked",
  "weak",
  "met",
];
/** An unchecked hazard only keeps an hour from being good, so it does not explain a poor one. */
const WORST_FIRST_WHEN_POOR: Standing[] = [
  "unsafe",
  "pointless",
  "missing",
  "spoiled",
  "weak",
  "unchecked",
  "met",
];

function reasonFor(requirement: Requirement, hour: Conditions, siting: Siting): Reason {
  const { factor, need } = requirement;
  const lost = requirement.pointsLost(hour, siting);
  const limit = requirement.limit(hour, siting);
  const pointsLost = lost ?? 0;
  if (lost === null && limit?.kind !== "unsafe") {
    return { factor, need, pointsLost, standing: "missing", cause: "noReading" };
  }
  if (limit) return { factor, need, pointsLost, standing: limit.kind, cause: limit.cause };
  const standing = Math.round(pointsLost) > 0 ? "weak" : "met";
  return { factor, need, pointsLost, standing, cause: requirement.shortfall(hour, siting) };
}

/** Every factor of the activity, worst first. */
export function reasonsFor(activity: Activity, hour: Conditions, siting: Siting): Reason[] {
  const isPoor = rateHour(activity, hour, siting).verdict === "poor";
  const order = isPoor ? WORST_FIRST_WHEN_POOR : WORST_FIRST;
  return REQUIREMENTS[activity]
    .map((requirement) => reasonFor(requirement, hour, siting))
    .sort(
      (a, b) =>
        order.indexOf(a.standing) - order.indexOf(b.standing) || b.pointsLost - a.pointsLost,
    );
}

/**
 * What made a later hour worse: a limit that is new, or else the factor that lost the most since.
 * The worst reason alone would blame the moon when it is the tide that went slack.
 */
export function whatWorsened(before: readonly Reason[], after: readonly Reason[]): Reason | null {
  // Where the points alone fell short of good, a cap at marginal changed nothing.
  const pointsLeft = after.reduce((left, { pointsLost }) => left - pointsLost, 100);
  const idle: Standing[] =
    Math.round(pointsLeft) >= GOOD_FROM ? ["weak", "met"] : ["weak", "met", "spoiled", "unchecked"];
  let worsened: Reason | null = null;
  let largestLoss = 0;
  for (const reason of after) {
    const earlier = before.find(({ factor }) => factor === reason.factor);
    if (!idle.includes(reason.standing) && reason.standing !== earlier?.standing) return reason;
    const loss = reason.pointsLost - (earlier?.pointsLost ?? 0);
    if (loss > largestLoss) [worsened, largestLoss] = [reason, loss];
  }
  return worsened;
}
