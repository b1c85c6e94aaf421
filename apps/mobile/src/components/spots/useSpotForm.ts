import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { type FieldErrors, type UseFormReturn, useForm } from "react-hook-form";

import type { Activity } from "@packages/domain/activity/activity";
import {
  MAX_SPOT_NAME_LENGTH,
  MAX_SPOTS,
  MAX_TIDE_RANGE_M,
  type Spot,
} from "@packages/domain/spot/spot";
import {
  draftOf,
  readSpotDraft,
  type SpotDraft,
  type SpotProblems,
} from "@packages/domain/spot/spotDraft";
import { isoTime } from "@packages/domain/time/durations";
import { translator } from "@packages/i18n/translator";

import { spotStore } from "../../repositories/spotStore";

export type SpotForm = UseFormReturn<SpotDraft, unknown, Spot>;

const BLANK = { name: "", lat: "", lon: "", facing: "", maxTide: "" };

function fieldErrorsOf({
  name,
  lat,
  lon,
  facing,
  maxTide,
  outside,
  full,
}: SpotProblems): FieldErrors<SpotDraft> {
  const { t } = translator;
  const messages = {
    name: name && t(`spots:problem.name.${name}`, { maxLength: MAX_SPOT_NAME_LENGTH }),
    activity: full && t("spots:full", { max: MAX_SPOTS }),
    lat: outside ? t("place:spotOutside") : lat && t(`place:problem.lat.${lat}`),
    lon: lon && t(`place:problem.lon.${lon}`),
    facing: facing && t(`spots:problem.facing.${facing}`),
    maxTide: maxTide && t(`spots:problem.maxTide.${maxTide}`, MAX_TIDE_RANGE_M),
  };
  return Object.fromEntries(
    Object.entries(messages).flatMap(([field, message]) =>
      message ? [[field, { type: "validate", message }]] : [],
    ),
  );
}

/** The form for a saved spot, or for a new one of `activity`. Submitting it yields a `Spot`. */
export function useSpotForm(saved: Spot | undefined, activity: Activity): SpotForm {
  const [identity] = useState(() => saved ?? { id: randomUUID(), createdAt: isoTime(Date.now()) });
  return useForm<SpotDraft, unknown, Spot>({
    defaultValues: saved ? draftOf(saved) : { ...BLANK, activity },
    resolver(draft) {
      const read = readSpotDraft(draft, identity, spotStore.read());
      return "spot" in read
        ? { values: read.spot, errors: {} }
        : { values: {}, errors: fieldErrorsOf(read.problems) };
    },
  });
}
