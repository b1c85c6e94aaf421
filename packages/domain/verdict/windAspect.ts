import { angleBetween } from "../geo/angles";
import { ramp } from "./requirement";

export type WindAspect = "onshore" | "cross" | "offshore";

/** 1 for wind from within 45° of the sea, 0 for wind from within 45° of the land. */
export function onshoreness(windDirDeg: number, facingDeg: number): number {
  return ramp(angleBetween(windDirDeg, facingDeg), 135, 45);
}

export function windAspect(windDirDeg: number, facingDeg: number): WindAspect {
  const share = onshoreness(windDirDeg, facingDeg);
  if (share === 0) return "offshore";
  return share === 1 ? "onshore" : "cross";
}
