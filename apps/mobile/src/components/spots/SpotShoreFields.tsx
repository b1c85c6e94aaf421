import { type ReactElement, useEffect, useRef } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { parsePosition, type TypedPosition } from "@packages/domain/geo/parseCoordinates";
import { regionNear } from "@packages/domain/region/region";
import { parseTypedNumber } from "@packages/domain/units/parseNumber";

import { useProfile } from "../../repositories/profileStore";
import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { SIGNED_KEYPAD } from "../common/TextField";
import { PlacePicker } from "../place/PlacePicker";
import { SpotTextField } from "./SpotTextField";
import { useShoreGuide } from "./useShoreGuide";
import type { SpotForm } from "./useSpotForm";

/** The pin, and the two fields that the coast at the pin helps to fill. */
export function SpotShoreFields({ form }: { form: SpotForm }): ReactElement {
  const { t } = useTranslation(["spots", "verdict"]);
  const { homeLat, homeLon } = useProfile();
  const { control, getValues, setValue } = form;
  const lat = useController({ control, name: "lat" });
  const lon = useController({ control, name: "lon" });
  const [activity, facing] = useWatch({ control, name: ["activity", "facing"] });

  const typed = { lat: lat.field.value, lon: lon.field.value };
  const parsed = parsePosition(typed);
  const guide = useShoreGuide(parsed.ok && regionNear(parsed.position, 0) ? parsed.position : null);
  const suggested = String(guide.facingDeg ?? "");

  // The field follows the pin until the user types in it, so a suggestion never outlives its pin.
  const lastSuggested = useRef("");
  useEffect(() => {
    const current = getValues("facing");
    if (current !== "" && current !== lastSuggested.current) return;
    lastSuggested.current = suggested;
    setValue("facing", suggested, { shouldValidate: suggested !== "" });
  }, [suggested, getValues, setValue]);

  function movePin(to: TypedPosition): void {
    setValue("lat", to.lat, { shouldDirty: true });
    setValue("lon", to.lon, { shouldDirty: true });
    if (lat.formState.isSubmitted) form.trigger(["lat", "lon"]);
  }

  return (
    <>
      <PlacePicker
        value={typed}
        onChange={movePin}
        errors={{ lat: lat.fieldState.error?.message, lon: lon.fieldState.error?.message }}
        inputRefs={{ lat: lat.field.ref, lon: lon.field.ref }}
        start={{ lat: homeLat, lon: homeLon }}
        facingDeg={parseTypedNumber(facing, "°")}
      />
      {guide.isInland && <Notice message={t("verdict:noTide")} />}
      <SpotTextField
        form={form}
        name="facing"
        inputMode="numeric"
        hints={[
          suggested !== "" && facing === suggested ? t("facing.suggested") : guide.facingNote,
          t("facing.meaning"),
        ]}
      />
      {suggested !== "" && facing !== suggested && (
        <Button
          label={t("facing.use", { degrees: suggested })}
          variant="secondary"
          onPress={() => {
            lastSuggested.current = suggested;
            setValue("facing", suggested, { shouldDirty: true, shouldValidate: true });
          }}
        />
      )}
      {activity === "beach" && (
        <SpotTextField
          form={form}
          name="maxTide"
          keyboardType={SIGNED_KEYPAD}
          hints={[t("maxTide.meaning"), guide.tideNote]}
        />
      )}
    </>
  );
}
