import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Home } from "@packages/domain/profile/profile";
import { REGION_REACH_KM } from "@packages/domain/region/region";

import { Button } from "../common/Button";
import { Notice } from "../common/Notice";
import { PlacePicker } from "./PlacePicker";
import type { HomeDraft } from "./useHomeDraft";

type HomeFieldsProps = { draft: HomeDraft; startWithRegions?: boolean };

export function HomeFields({ draft, startWithRegions }: HomeFieldsProps): ReactElement {
  const { t } = useTranslation("place");
  return (
    <>
      {draft.locationFailure ? (
        <Notice
          message={t(draft.locationFailure)}
          action={{ label: t("retry"), onPress: draft.locate }}
        />
      ) : (
        <Button
          label={t("useLocation")}
          variant="secondary"
          icon={LocateFixed}
          busy={draft.locating}
          onPress={draft.locate}
        />
      )}
      <PlacePicker
        value={draft.typed}
        onChange={draft.setTyped}
        errors={draft.errors}
        startWithRegions={startWithRegions}
      />
    </>
  );
}

type HomeSubmitProps = { draft: HomeDraft; label: string; onSubmit(home: Home): void };

/** For the page's footer, where what blocks the button is in sight even with the keyboard open. */
export function HomeSubmit({ draft, label, onSubmit }: HomeSubmitProps): ReactElement {
  const { t } = useTranslation("place");
  return (
    <>
      {draft.outside && <Notice kind="error" message={t("homeOutside", { km: REGION_REACH_KM })} />}
      {draft.incomplete && <Notice kind="error" message={t("homeMissing")} />}
      <Button
        label={label}
        disabled={draft.outside}
        onPress={() => (draft.home ? onSubmit(draft.home) : draft.showErrors())}
      />
    </>
  );
}
