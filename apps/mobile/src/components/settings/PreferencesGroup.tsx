import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Activity } from "@packages/domain/activity/activity";

import { changeProfile, useProfile } from "../../repositories/profileStore";
import { RowGroup } from "../common/RowGroup";
import { FavouritesField } from "./FavouritesField";
import { UnitsFields } from "./UnitsFields";

export function PreferencesGroup(): ReactElement {
  const { t } = useTranslation("settings");
  const profile = useProfile();
  const [keptLast, setKeptLast] = useState(false);

  function changeFavourites(favourites: Activity[]): void {
    setKeptLast(favourites.length === 0);
    if (favourites.length > 0) changeProfile({ favourites });
  }

  return (
    <RowGroup title={t("preferences")}>
      <View className="p-4">
        <FavouritesField
          favourites={profile.favourites}
          onChange={changeFavourites}
          flagged={keptLast}
        />
      </View>
      <View className="gap-3 p-4">
        <UnitsFields units={profile.units} onChange={(units) => changeProfile({ units })} />
      </View>
    </RowGroup>
  );
}
