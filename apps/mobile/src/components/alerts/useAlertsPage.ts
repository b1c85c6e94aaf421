import { useRef, useState } from "react";

import { ALERTS_OFF, type AlertSettings, wantsPushes } from "@packages/domain/alert/alertSettings";
import { HOME_COAST_ID } from "@packages/domain/spot/site";

import { alertStore } from "../../alerts/alertStore";
import { askPermissionOnce, causeOf, changeAlerts } from "../../alerts/alertSync";
import { useObserved } from "../../repositories/observable";
import { spotStore } from "../../repositories/spotStore";

type AlertsForm = {
  /** With the changes that are on their way to the server. */
  settings: AlertSettings;
  change(changes: Partial<AlertSettings>): void;
  /** Why the last change was undone. */
  failure: string | null;
};

/** The first alert to be switched on watches everything, so that it works with one tap. */
function applied(stored: AlertSettings | null, changes: Partial<AlertSettings>): AlertSettings {
  const before = stored ?? ALERTS_OFF;
  const after = { ...before, ...changes };
  if (wantsPushes(before) || !wantsPushes(after) || after.spotIds.length > 0) return after;
  return { ...after, spotIds: [HOME_COAST_ID, ...spotStore.read().map(({ id }) => id)] };
}

export function useAlertsPage(): AlertsForm {
  const stored = useObserved(alertStore).settings;
  const [unsent, setUnsent] = useState<Partial<AlertSettings> | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const latest = useRef(unsent);

  async function change(changes: Partial<AlertSettings>): Promise<void> {
    const mine = { ...latest.current, ...changes };
    latest.current = mine;
    setUnsent(mine);
    setFailure(null);
    askPermissionOnce(applied(stored, mine));
    try {
      // Taps made while one is on its way go together in the next.
      await changeAlerts((current) =>
        latest.current ? applied(current, latest.current) : current,
      );
    } catch (error) {
      if (latest.current === mine) setFailure(causeOf(error));
    }
    if (latest.current !== mine) return;
    latest.current = null;
    setUnsent(null);
  }

  return { settings: applied(stored, unsent ?? {}), change, failure };
}
