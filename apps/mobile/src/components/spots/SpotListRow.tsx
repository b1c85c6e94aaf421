import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { compassPoint } from "@packages/domain/geo/angles";
import { regionById } from "@packages/domain/region/region";
import type { Spot } from "@packages/domain/spot/spot";

import { IconButton } from "../common/IconButton";
import { RowText } from "../common/RowText";
import { Tappable } from "../common/Tappable";
import { DeleteSpotButton } from "./DeleteSpotButton";

export function SpotListRow({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation("spots");
  const navigation = useNavigation();
  const region = regionById(spot.regionId)?.name ?? spot.regionId;
  return (
    <View className="flex-row items-center pr-1">
      <Tappable
        onPress={() =>
          navigation.navigate("SpotDetail", { siteId: spot.id, activity: spot.activity })
        }
        className="flex-1 flex-row py-3 pl-4"
      >
        <RowText
          label={spot.name}
          detail={t("summary", { region, point: compassPoint(spot.facingDeg) })}
        />
      </Tappable>
      <IconButton
        label={t("editNamed", { name: spot.name })}
        icon={Pencil}
        size={20}
        tone="quiet"
        onPress={() => navigation.navigate("SpotForm", { spotId: spot.id })}
      />
      <DeleteSpotButton spot={spot} iconOnly />
    </View>
  );
}
