import type { ReactElement } from "react";

import { AppText } from "./AppText";

export type FieldNoteProps = { hint?: string; error?: string };

/** What goes under a field: its error, and its hint, which often says how to put the error right. */
export function FieldNote({ hint, error }: FieldNoteProps): ReactElement {
  return (
    <>
      {error ? (
        <AppText role="alert" aria-live="polite" variant="caption" weight="medium" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint ? (
        <AppText variant="caption" tone="quiet">
          {hint}
        </AppText>
      ) : null}
    </>
  );
}
