import type { ReactElement } from "react";
import { View } from "react-native";

import type { Phrase } from "@packages/i18n/wording/answerText";

import { AppText } from "../common/AppText";

const TONES = { later: "accent", key: "ink", hazard: "danger" } as const;

function Sentence({ phrases }: { phrases: readonly Phrase[] }): ReactElement {
  return (
    <AppText className="max-w-full">
      {phrases.map(({ text, stress }) =>
        stress ? (
          <AppText key={text} weight="semibold" tone={TONES[stress]}>
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

/** An answer's advice. A sentence that does not fit on the line moves to the next one whole. */
export function Advice({ phrases }: { phrases: readonly Phrase[][] }): ReactElement {
  return (
    <View className="flex-1 flex-row flex-wrap gap-x-1">
      {phrases.map((sentence) => (
        <Sentence key={sentence[0]?.text} phrases={sentence} />
      ))}
    </View>
  );
}
