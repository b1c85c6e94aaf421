export type Grade = "good" | "marginal" | "poor";

/** "unknown" is the absence of a grade: the formula lacks a reading. */
export type Verdict = Grade | "unknown";

export const GOOD_FROM = 70;
export const MARGINAL_FROM = 40;

export type Rating = {
  /** A whole number from 0 to 100, or null when the verdict is unknown. */
  value: number | null;
  verdict: Verdict;
  /** A hazard applies. Such a rating is always poor. */
  unsafe: boolean;
};

export const UNRATED: Readonly<Rating> = { value: null, verdict: "unknown", unsafe: false };

export function gradeOf(score: number): Grade {
  if (score >= GOOD_FROM) return "good";
  return score >= MARGINAL_FROM ? "marginal" : "poor";
}

/** Orders ratings for choosing the best: any score beats a hazard, and a hazard beats no data. */
export function meritOf({ value, unsafe }: Rating): number {
  if (value === null) return Number.NEGATIVE_INFINITY;
  return unsafe ? value - 100 : value;
}

/** Zero is what an hour gets when it is ruled out unscored, as by tide tables beyond the forecast. */
export function isScored({ value }: Rating): boolean {
  return value !== null && value > 0;
}

export function isWorthGoing({ verdict }: Pick<Rating, "verdict">): boolean {
  return verdict === "good" || verdict === "marginal";
}
