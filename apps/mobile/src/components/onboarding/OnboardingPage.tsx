import { randomUUID } from "expo-crypto";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinHouse from "lucide-react-native/icons/map-pin-house";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Activity } from "@packages/domain/activity/activity";
import { type Home, usualUnitsIn } from "@packages/domain/profile/profile";
import { REGIONS } from "@packages/domain/region/region";
import type { Units } from "@packages/domain/units/units";

import { profileStore } from "../../repositories/profileStore";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Glyph } from "../common/Glyph";
import { InfoRow } from "../common/InfoRow";
import { RowGroup } from "../common/RowGroup";
import { useActivityChoices } from "../common/useActivityChoices";
import { HomeFields, HomeSubmit } from "../place/HomeFields";
import { useHomeDraft } from "../place/useHomeDraft";
import { FavouritesField } from "../settings/FavouritesField";
import { UnitsFields } from "../settings/UnitsFields";
import { type Step, StepFrame } from "./StepFrame";

function finish(home: Home, favourites: Activity[], units: Units): Promise<boolean> {
  return profileStore.update(() => ({
    id: randomUUID(),
    ...home,
    favourites,
    units,
    onboarded: true,
    usageReporting: true,
    crashReporting: true,
  }));
}

/** Every answer is held here, so that going back a step loses none. */
export function OnboardingPage(): ReactElement {
  const { t } = useTranslation(["onboarding", "place"]);
  const activities = useActivityChoices();
  const draft = useHomeDraft();
  const [step, setStep] = useState<Step>("welcome");
  const [mapShown, setMapShown] = useState(false);
  const [favourites, setFavourites] = useState<Activity[]>([]);
  const [needsFavourite, setNeedsFavourite] = useState(false);
  const [chosenUnits, setUnits] = useState<Units>();
  const { home } = draft;

  if (step === "welcome") {
    const start = <Button label={t("welcome.start")} onPress={() => setStep("home")} />;
    return (
      <StepFrame step={step} onStep={setStep} footer={start}>
        <RowGroup footnote={t("welcome.caution")}>
          {activities.map(({ value, label, icon }) => (
            <InfoRow key={value} icon={icon} label={label} detail={t(`welcome.${value}`)} />
          ))}
        </RowGroup>
      </StepFrame>
    );
  }

  if (!mapShown) {
    const ways = (
      <>
        <Button
          label={t("place:useLocation")}
          icon={LocateFixed}
          busy={draft.locating}
          onPress={() => draft.locate().then(() => setMapShown(true))}
        />
        <Button
          label={t("place:setManually")}
          variant="secondary"
          onPress={() => setMapShown(true)}
        />
      </>
    );
    return (
      <StepFrame step="home" onStep={setStep} footer={ways}>
        <View className="grow items-center justify-center gap-4 p-6">
          <Glyph icon={MapPinHouse} size={64} tone="accent" />
          <AppText tone="quiet" className="text-center">
            {t("home.coverage", { regions: REGIONS.length })}
          </AppText>
        </View>
      </StepFrame>
    );
  }

  if (step === "home" || !home) {
    const next = (
      <HomeSubmit draft={draft} label={t("continue")} onSubmit={() => setStep("favourites")} />
    );
    return (
      <StepFrame step="home" onStep={setStep} footer={next}>
        <HomeFields draft={draft} />
      </StepFrame>
    );
  }

  if (step === "favourites") {
    const none = favourites.length === 0;
    const next = (
      <Button
        label={t("continue")}
        onPress={() => (none ? setNeedsFavourite(true) : setStep("units"))}
      />
    );
    return (
      <StepFrame step={step} onStep={setStep} footer={next}>
        <FavouritesField
          favourites={favourites}
          onChange={setFavourites}
          flagged={needsFavourite && none}
        />
      </StepFrame>
    );
  }

  const units = chosenUnits ?? usualUnitsIn(home.regionId);
  const done = <Button label={t("units.finish")} onPress={() => finish(home, favourites, units)} />;
  return (
    <StepFrame step={step} onStep={setStep} footer={done}>
      <UnitsFields units={units} onChange={setUnits} />
    </StepFrame>
  );
}
