import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ACTIVITIES } from "@packages/domain/activity/activity";
import { type AlertSettings, silentKinds } from "@packages/domain/alert/alertSettings";
import { HOME_COAST_ID } from "@packages/domain/spot/site";

import { useProfile } from "../../repositories/profileStore";
import { useSpots } from "../../repositories/spotStore";
import { Notice } from "../common/Notice";
import { RowGroup } from "../common/RowGroup";
import { SwitchRow } from "../common/SwitchRow";

type WatchedSpotsProps = { settings: AlertSettings; onChange(spotIds: string[]): void };

export function WatchedSpots({ settings, onChange }: WatchedSpotsProps): ReactElement {
  const { t } = useTranslation(["alerts", "common"]);
  const { favourites } = useProfile();
  const spots = useSpots();
  const { spotIds } = settings;

  const watched = spotIds.includes(HOME_COAST_ID)
    ? ACTIVITIES
    : spots.filter(({ id }) => spotIds.includes(id)).map(({ activity }) => activity);
  const rows = [
    { id: HOME_COAST_ID, label: t("common:homeCoast"), detail: t("spots.everyActivity") },
    ...ACTIVITIES.flatMap((activity) =>
      spots
        .filter((spot) => spot.activity === activity)
        .map(({ id, name }) => ({ id, label: name, detail: t(`common:activity.${activity}`) })),
    ),
  ];

  return (
    <>
      <RowGroup title={t("spots.title")}>
        {rows.map(({ id, ...text }) => (
          <SwitchRow
            key={id}
            {...text}
            value={spotIds.includes(id)}
            onChange={(on) => onChange(on ? [...spotIds, id] : spotIds.filter((one) => one !== id))}
          />
        ))}
      </RowGroup>
      {silentKinds(settings, watched, favourites).map((kind) => (
        <Notice key={kind} message={t(`spots.needed.${kind}`)} />
      ))}
    </>
  );
}
