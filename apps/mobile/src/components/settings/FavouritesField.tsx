import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Activity } from "@packages/domain/activity/activity";
import { toggleFavourite } from "@packages/domain/profile/profile";

import { ChoiceChips } from "../common/ChoiceChips";
import { useActivityChoices } from "../common/useActivityChoices";

type FavouritesFieldProps = {
  favourites: Activity[];
  onChange(favourites: Activity[]): void;
  /** Says that at least one is needed. */
  flagged: boolean;
};

export function FavouritesField({
  favourites,
  onChange,
  flagged,
}: FavouritesFieldProps): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <ChoiceChips
      label={t("favourites.label")}
      choices={useActivityChoices()}
      chosen={favourites}
      onPress={(activity) => onChange(toggleFavourite(favourites, activity))}
      error={flagged ? t("favourites.none") : undefined}
    />
  );
}
