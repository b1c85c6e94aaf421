import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HOME_COAST_ID, type Site } from "@packages/domain/spot/site";
import { siteText } from "@packages/i18n/wording/headlineText";

import { useOutlooks } from "../../forecast/useOutlooks";
import type { ScreenProps } from "../../navigation/routes";
import { useSpots } from "../../repositories/spotStore";
import { useHomeSites } from "../activity/useHomeSites";
import { AppText } from "../common/AppText";
import { BackHeader } from "../common/BackHeader";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { PageFrame } from "../common/PageFrame";
import { DeleteSpotButton } from "../spots/DeleteSpotButton";
import { ForecastFrame } from "../verdict/ForecastFrame";
import { SiteForecast } from "./SiteForecast";
import { VerdictCard } from "./VerdictCard";

type SiteFrameProps = {
  sites: readonly Site[];
  day: number | undefined;
  header: ReactNode;
  children?: ReactNode;
};

function SiteFrame({ sites, day, header, children }: SiteFrameProps): ReactElement {
  const { outlooks, status } = useOutlooks(sites);
  const [outlook] = outlooks;
  return (
    <ForecastFrame status={status} header={header}>
      {outlook && <VerdictCard outlook={outlook} />}
      {outlook && <SiteForecast outlook={outlook} openOn={day} />}
      {children}
    </ForecastFrame>
  );
}

export function SpotDetailPage({ route, navigation }: ScreenProps<"SpotDetail">): ReactElement {
  const { t } = useTranslation(["activity", "common"]);
  const { siteId, activity, day } = route.params;
  const home = useHomeSites(activity);
  const spot = useSpots().find(({ id }) => id === siteId);

  if (siteId === HOME_COAST_ID) {
    return (
      <SiteFrame sites={home} day={day} header={<BackHeader title={t("common:homeCoast")} />} />
    );
  }
  if (!spot) {
    const name = t(`common:activity.${activity}`);
    return (
      <PageFrame header={<BackHeader title={name} />}>
        <AppText>{t("detail.gone")}</AppText>
        <Button
          label={t("detail.toTab", { activity: name })}
          onPress={() => navigation.popTo("Tabs", { screen: activity })}
        />
      </PageFrame>
    );
  }
  return (
    <SiteFrame
      sites={[spot]}
      day={day}
      header={
        <BackHeader title={siteText(spot)}>
          <IconButton
            label={t("detail.edit")}
            icon={Pencil}
            onPress={() => navigation.navigate("SpotForm", { spotId: spot.id })}
          />
        </BackHeader>
      }
    >
      <DeleteSpotButton spot={spot} onDeleted={navigation.goBack} />
    </SiteFrame>
  );
}
