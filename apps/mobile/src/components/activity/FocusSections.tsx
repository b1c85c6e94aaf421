import type { ComponentType, ReactElement } from "react";

import type { Activity } from "@packages/domain/activity/activity";

import { SourceNotes } from "../verdict/SourceNotes";
import { BeachSections } from "./BeachSections";
import { HourlyCharts } from "./charts/HourlyCharts";
import type { SiteDayProps } from "./dayText";
import { FishSections } from "./FishSections";
import { SurfSections } from "./SurfSections";

/** Diving's own part is in each site's card. */
const OWN_SECTIONS: Partial<Record<Activity, ComponentType<SiteDayProps>>> = {
  surf: SurfSections,
  beach: BeachSections,
  fish: FishSections,
};

/** The part of a tab that is about one site. */
export function FocusSections({ outlook, day }: SiteDayProps): ReactElement {
  const { activity } = outlook.site;
  const OwnSections = OWN_SECTIONS[activity];
  return (
    <>
      {OwnSections && <OwnSections outlook={outlook} day={day} />}
      <HourlyCharts outlook={outlook} day={day} />
      <SourceNotes outlooks={[outlook]} tideOf={activity === "beach" ? outlook : undefined} />
    </>
  );
}
