import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Spot } from "@packages/domain/spot/spot";

import { watchNewSpot } from "../../alerts/alertSync";
import type { ScreenProps } from "../../navigation/routes";
import { useProfile } from "../../repositories/profileStore";
import { saveSpot, useSpots } from "../../repositories/spotStore";
import { BackHeader } from "../common/BackHeader";
import { Button } from "../common/Button";
import { ChoiceChips } from "../common/ChoiceChips";
import { Notice } from "../common/Notice";
import { PageFrame } from "../common/PageFrame";
import { useActivityChoices } from "../common/useActivityChoices";
import { useLeaveGuard } from "../common/useLeaveGuard";
import { SpotShoreFields } from "./SpotShoreFields";
import { SpotTextField } from "./SpotTextField";
import { useSpotForm } from "./useSpotForm";

export function SpotFormPage({ route }: ScreenProps<"SpotForm">): ReactElement {
  const { t } = useTranslation(["spots", "shell"]);
  const { spotId, activity: askedFor } = route.params ?? {};
  const saved = useSpots().find(({ id }) => id === spotId);
  const [favourite = "surf"] = useProfile().favourites;
  const choices = useActivityChoices();
  const form = useSpotForm(saved, askedFor ?? favourite);
  const activity = useController({ control: form.control, name: "activity" });
  const { isDirty, isSubmitted, isSubmitting } = form.formState;
  const guard = useLeaveGuard(isDirty);
  const header = <BackHeader title={t(spotId ? "edit" : "add")} />;

  async function save(spot: Spot): Promise<void> {
    if (!(await saveSpot(spot))) return;
    if (!spotId) void watchNewSpot(spot.id);
    guard.leave();
  }

  if (spotId && !saved) {
    return (
      <PageFrame header={header}>
        <Notice message={t("gone")} />
      </PageFrame>
    );
  }

  return (
    <PageFrame
      header={header}
      footer={
        <Button label={t("shell:save")} busy={isSubmitting} onPress={form.handleSubmit(save)} />
      }
    >
      <SpotTextField form={form} name="name" autoCapitalize="words" />
      <ChoiceChips
        label={t("field.activity")}
        choices={choices}
        chosen={activity.field.value}
        error={activity.fieldState.error?.message}
        onPress={(value) => {
          activity.field.onChange(value);
          // A name may be taken under one activity and free under another.
          if (isSubmitted) form.trigger();
        }}
      />
      <SpotShoreFields form={form} />
      {guard.question}
    </PageFrame>
  );
}
