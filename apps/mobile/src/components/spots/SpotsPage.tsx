import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ACTIVITIES } from "@packages/domain/activity/activity";
import { MAX_SPOTS } from "@packages/domain/spot/spot";

import type { ScreenProps } from "../../navigation/routes";
import { useSpots } from "../../repositories/spotStore";
import { AppText } from "../common/AppText";
import { BackHeader } from "../common/BackHeader";
import { Button } from "../common/Button";
import { Glyph } from "../common/Glyph";
import { Notice } from "../common/Notice";
import { PageFrame } from "../common/PageFrame";
import { RowGroup } from "../common/RowGroup";
import { SpotListRow } from "./SpotListRow";

export function SpotsPage({ navigation }: ScreenProps<"Spots">): ReactElement {
  const { t } = useTranslation(["spots", "common", "shell"]);
  const spots = useSpots();
  const header = <BackHeader title={t("shell:screen.Spots")} />;
  const add = (): void => navigation.navigate("SpotForm");

  if (spots.length === 0) {
    return (
      <PageFrame header={header}>
        <View className="grow items-center justify-center gap-4 px-6 pb-16">
          <Glyph icon={MapPin} size={44} tone="quiet" />
          <AppText tone="quiet" className="text-center">
            {t("firstLead")}
          </AppText>
          <Button label={t("first")} icon={Plus} onPress={add} />
        </View>
      </PageFrame>
    );
  }

  return (
    <PageFrame
      header={header}
      footer={
        spots.length < MAX_SPOTS ? (
          <Button label={t("add")} icon={Plus} onPress={add} />
        ) : (
          <Notice message={t("full", { max: MAX_SPOTS })} />
        )
      }
    >
      {ACTIVITIES.map((activity) => {
        const group = spots.filter((spot) => spot.activity === activity);
        return (
          group.length > 0 && (
            <RowGroup key={activity} title={t(`common:activity.${activity}`)}>
              {group.map((spot) => (
                <SpotListRow key={spot.id} spot={spot} />
              ))}
            </RowGroup>
          )
        );
      })}
    </PageFrame>
  );
}
