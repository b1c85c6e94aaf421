import type { ReactElement } from "react";
import { View } from "react-native";

import type { Outlook } from "@packages/domain/outlook/outlook";
import { vantageOf } from "@packages/i18n/wording/reasonText";
import { tideSourceText, weatherSourceTexts } from "@packages/i18n/wording/sourceText";

import { AppText } from "../common/AppText";

type SourceNotesProps = {
  outlooks: readonly Outlook[];
  /** The site whose tide heights are on the page. */
  tideOf?: Outlook;
};

/** Where the numbers on a page come from, and how old they are. */
export function SourceNotes({ outlooks, tideOf }: SourceNotesProps): ReactElement {
  const lines = new Set(
    outlooks.flatMap((outlook) => weatherSourceTexts(outlook.timeline.sources, vantageOf(outlook))),
  );
  const station = tideOf?.timeline.sources.tide;
  if (station) lines.add(tideSourceText(station));
  return (
    <View className="px-1">
      {[...lines].map((line) => (
        <AppText key={line} variant="caption" tone="quiet">
          {line}
        </AppText>
      ))}
    </View>
  );
}
