import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Coast } from "@packages/domain/forecast/forecast";
import { typedPosition } from "@packages/domain/geo/parseCoordinates";
import type { Position } from "@packages/domain/geo/position";
import { roundTo } from "@packages/domain/units/units";
import { coastSchema } from "@packages/types/forecast";

import { askServer } from "../../api/askServer";

/** Farther off, the nearest open shore says nothing of the way that the pin's own shore faces. */
const SAME_SHORE_KM = 3;
const TYPING_PAUSE_MS = 400;

type ShoreGuide = {
  facingDeg: number | null;
  /** Why there is no suggestion for a pin. */
  facingNote: string | null;
  tideNote: string | null;
  isInland: boolean;
};

function useCoastAt(pin: Position | null): { coast: Coast | undefined; failed: boolean } {
  const query = pin && typedPosition(pin);
  const key = JSON.stringify(query);
  const [restingKey, setRestingKey] = useState(key);
  useEffect(() => {
    const timer = setTimeout(() => setRestingKey(key), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [key]);

  const { data, isError } = useQuery({
    queryKey: ["shoreGuide", key],
    queryFn: query ? () => askServer((api) => api.coast.$get({ query }), coastSchema) : skipToken,
    enabled: key === restingKey,
    staleTime: Number.POSITIVE_INFINITY,
  });
  return { coast: data, failed: isError };
}

/** What the server knows of the shore at a pin. The form works without it. */
export function useShoreGuide(pin: Position | null): ShoreGuide {
  const { t } = useTranslation("spots");
  const { coast, failed } = useCoastAt(pin);
  if (!coast) {
    const facingNote = pin && t(failed ? "facing.unknown" : "facing.looking");
    return { facingDeg: null, facingNote, tideNote: null, isInland: false };
  }
  const { distanceKm, tideAtPoint: tide } = coast;
  const near = distanceKm <= SAME_SHORE_KM;
  return {
    facingDeg: near ? coast.facingDeg : null,
    facingNote: near ? null : t("facing.far", { km: Math.round(distanceKm) }),
    isInland: tide === null,
    tideNote:
      tide &&
      t("maxTide.range", {
        low: roundTo(tide.meanLowWaterM, 1),
        high: roundTo(tide.meanHighWaterM, 1),
      }),
  };
}
