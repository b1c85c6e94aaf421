import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { bearingDeg } from "@packages/domain/geo/position";
import { compassText } from "@packages/i18n/wording/measures";

import { useHomeCoast } from "../../forecast/useHomeCoast";
import { useProfile } from "../../repositories/profileStore";
import { Notice } from "../common/Notice";

/** Beyond this, the nearest open shore may not be the sea that the user has in mind. */
const FAR_KM = 15;

export function FarCoastNotice(): ReactElement | null {
  const { t } = useTranslation("today");
  const navigation = useNavigation();
  const { homeLat: lat, homeLon: lon } = useProfile();
  const coast = useHomeCoast();
  if (!coast || coast.distanceKm <= FAR_KM) return null;
  const direction = compassText(bearingDeg({ lat, lon }, coast));
  return (
    <Notice
      message={t("farCoast.message", { km: Math.round(coast.distanceKm), direction })}
      action={{ label: t("farCoast.add"), onPress: () => navigation.navigate("SpotForm") }}
    />
  );
}
