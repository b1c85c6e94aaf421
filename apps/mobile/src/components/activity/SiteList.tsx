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
  const { shown, more } = useShortList(rankSitesOn(outlooks, day), day);
  return (
    <View className="gap-2 pt-2">
      <AppText role="heading" aria-level={2} variant="heading" className="px-1">
        {title}
      </AppText>
      {shown.map(({ outlook, score }, rank) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: another day refills the cards, which is quicker than new ones.
        <SiteCard key={rank} outlook={outlook} score={score} />
      ))}
      {more}
    </View>
  );
}
