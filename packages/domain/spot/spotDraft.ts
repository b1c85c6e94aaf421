import type { Activity } from "../activity/activity";
import {
  type Axis,
  type CoordinateProblem,
  parsePosition,
  type TypedPosition,
  typedPosition,
} from "../geo/parseCoordinates";
import { regionNear } from "../region/region";
import { parseTypedNumber } from "../units/parseNumber";
import { isNameTaken, MAX_SPOTS, type Spot, spotSchema } from "./spot";

/** A spot as it stands in the form. */
export type SpotDraft = TypedPosition & {
  name: string;
  activity: Activity;
  facing: string;
  maxTide: string;
};

export type SpotProblems = Partial<Record<Axis, CoordinateProblem>> & {
  name?: "empty" | "tooLong" | "taken";
  facing?: "empty" | "invalid";
  maxTide?: "empty" | "invalid";
  /** The coordinates can be read, but lie in no region's box. */
  outside?: true;
  /** The spot is new, and the list is full. */
  full?: true;
};

export function draftOf(spot: Spot): SpotDraft {
  return {
    ...typedPosition(spot),
    name: spot.name,
    activity: spot.activity,
    facing: String(spot.facingDeg),
    maxTide: String(spot.maxTideM ?? ""),
  };
}

function emptyOrInvalid(text: string): "empty" | "invalid" {
  return text.trim() === "" ? "empty" : "invalid";
}

/** The spot that a draft describes, or all that is wrong with it. */
export function readSpotDraft(
  draft: SpotDraft,
  { id, createdAt }: Pick<Spot, "id" | "createdAt">,
  spots: readonly Spot[],
): { spot: Spot } | { problems: SpotProblems } {
  const { activity } = draft;
  const name = draft.name.trim();
  const place = parsePosition(draft);
  const region = place.ok ? regionNear(place.position, 0) : null;
  const facingDeg = parseTypedNumber(draft.facing, "°");
  const maxTideM = activity === "beach" ? parseTypedNumber(draft.maxTide, "m") : null;

  const rules = spotSchema.shape;
  const problems: SpotProblems = place.ok ? {} : { ...place.problems };
  if (place.ok && !region) problems.outside = true;
  if (!rules.name.safeParse(name).success) problems.name = name === "" ? "empty" : "tooLong";
  if (isNameTaken(spots, { id, name, activity })) problems.name = "taken";
  if (!rules.facingDeg.safeParse(facingDeg).success) problems.facing = emptyOrInvalid(draft.facing);
  if (activity === "beach" && !rules.maxTideM.unwrap().safeParse(maxTideM).success) {
    problems.maxTide = emptyOrInvalid(draft.maxTide);
  }
  if (spots.filter((spot) => spot.id !== id).length >= MAX_SPOTS) problems.full = true;

  if (!place.ok || !region || facingDeg === null || Object.keys(problems).length > 0) {
    return { problems };
  }
  // As the form will show it, so that saving again does not count as moving the pin.
  const { lat, lon } = typedPosition(place.position);
  const position = { lat: Number(lat), lon: Number(lon) };
  const regionId = region.id;
  return {
    spot: { id, name, activity, ...position, facingDeg, maxTideM, regionId, createdAt },
  };
}
