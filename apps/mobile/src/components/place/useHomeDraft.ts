import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  type Axis,
  parsePosition,
  type TypedPosition,
  typedPosition,
} from "@packages/domain/geo/parseCoordinates";
import type { Home } from "@packages/domain/profile/profile";
import { regionNear } from "@packages/domain/region/region";

import { approximateLocation, type LocationFailure } from "../../platform/approximateLocation";

/** About a kilometre, which is all that a home needs. */
const LOCATED_DECIMALS = 2;

export type HomeDraft = {
  typed: TypedPosition;
  setTyped(typed: TypedPosition): void;
  /** Null while the text cannot be read, or lies outside. */
  home: Home | null;
  outside: boolean;
  changed: boolean;
  /** The user tried to go on without a readable position. */
  incomplete: boolean;
  errors: Partial<Record<Axis, string>>;
  /** Errors are held back until the user tries to go on. */
  showErrors(): void;
  locate(): Promise<unknown>;
  locating: boolean;
  locationFailure: LocationFailure | null;
};

export function useHomeDraft(saved?: Home): HomeDraft {
  const { t } = useTranslation("place");
  const before = saved
    ? typedPosition({ lat: saved.homeLat, lon: saved.homeLon })
    : { lat: "", lon: "" };
  const [{ typed, locationSource }, setEntry] = useState({
    typed: before,
    locationSource: saved?.locationSource ?? "manual",
  });
  const [errorsShown, setErrorsShown] = useState(false);
  // A fix can take many seconds, and must not replace a home that was set by hand meanwhile.
  const wantsFix = useRef(false);
  const location = useMutation({
    mutationFn: approximateLocation,
    onSuccess(found) {
      if (typeof found === "string" || !wantsFix.current) return;
      setEntry({ typed: typedPosition(found, LOCATED_DECIMALS), locationSource: "gps" });
    },
  });

  const parsed = parsePosition(typed);
  const pin = parsed.ok ? parsed.position : null;
  const region = pin && regionNear(pin);
  const problems = !parsed.ok && errorsShown ? parsed.problems : {};

  return {
    typed,
    setTyped(text) {
      wantsFix.current = false;
      setEntry({ typed: text, locationSource: "manual" });
    },
    home: pin &&
      region && { homeLat: pin.lat, homeLon: pin.lon, regionId: region.id, locationSource },
    outside: pin !== null && region === null,
    incomplete: errorsShown && pin === null,
    changed: typed.lat !== before.lat || typed.lon !== before.lon,
    errors: {
      lat: problems.lat && t(`problem.lat.${problems.lat}`),
      lon: problems.lon && t(`problem.lon.${problems.lon}`),
    },
    showErrors: () => setErrorsShown(true),
    locate() {
      wantsFix.current = true;
      return location.mutateAsync();
    },
    locating: location.isPending,
    locationFailure: typeof location.data === "string" ? location.data : null,
  };
}
