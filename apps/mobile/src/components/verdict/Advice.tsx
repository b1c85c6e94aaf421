import type { ReactElement } from "react";

import type { Phrase } from "@packages/i18n/wording/answerText";

import { AppText } from "../common/AppText";

const TONES = { later: "accent", key: "ink", hazard: "danger" } as const;

/** An answer's advice: why, until when, and when it gets better. */
export function Advice({ phrases }: { phrases: readonly Phrase[] }): ReactElement {
  return (
    <AppText className="flex-1">
      {phrases.map(({ text, stress }, index) =>
        stress ? (
          // biome-ignore lint/suspicious/noArrayIndexKey: phrases have no identity but their place.
          <AppText key={index} weight="semibold" tone={TONES[stress]}>
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
