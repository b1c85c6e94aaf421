import type { ReactElement } from "react";
import { View } from "react-native";

import { rankSitesOn } from "@packages/domain/outlook/dayPicks";
import type { Outlook } from "@packages/domain/outlook/outlook";

import { AppText } from "../common/AppText";
import { SiteCard } from "./SiteCard";
import { useShortList } from "./useShortList";

type SiteListProps = { title: string; outlooks: readonly Outlook[]; day: number };

/** The sites' cards for a day, best first. */
export function SiteList({ title, outlooks, day }: SiteListProps): ReactElement {
  const { shown, toggle } = useShortList(rankSitesOn(outlooks, day), day);
  return (
    <View className="gap-2 pt-2">
      <AppText role="heading" aria-level={2} variant="heading" className="px-1">
        {title}
      </AppText>
      {shown.map(({ outlook, score }) => (
        <SiteCard key={outlook.site.id} outlook={outlook} score={score} />
      ))}
      {toggle}
    </View>
  );
}
