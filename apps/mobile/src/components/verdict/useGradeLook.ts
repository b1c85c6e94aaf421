import { useContext } from "react";

import { isWorthGoing, type Rating } from "@packages/domain/verdict/grade";

import { GRADE_LOOKS, type GradeLook, lookOf } from "./gradeLooks";
import { StaleContext } from "./staleContext";

/** An old invitation must not look like a fresh one; an old warning may. */
export function useGradeLook(rating: Pick<Rating, "verdict" | "unsafe">): GradeLook {
  const isStale = useContext(StaleContext);
  const look = lookOf(rating);
  return isStale && isWorthGoing(rating) ? { ...GRADE_LOOKS.unknown, icon: look.icon } : look;
}
