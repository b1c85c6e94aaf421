import { focusManager } from "@tanstack/react-query";
import { z } from "zod";

import { HOUR_MS } from "@packages/domain/time/durations";
import { translator } from "@packages/i18n/translator";
import { ageText } from "@packages/i18n/wording/times";
import { type SentPush, waitingPushesSchema } from "@packages/types/alert";

import { askServer } from "../api/askServer";
import { alertStore } from "./alertStore";
import { loadIdentity, signedBy } from "./identity";
import { askToNotify, mayNotify } from "./notifier";
import type { Push } from "./push";
import { isStranger, unlink } from "./serverLink";

/** The server checks a device as soon as its settings arrive. */
const AFTER_SAVE_MS = 3000;

/** The system dates a notification from when it is shown, which can be a day after its forecast. */
function withAge(push: SentPush): SentPush {
  const sentMs = Date.parse(push.sentAt);
  if (Date.now() - sentMs < HOUR_MS) return push;
  const sent = translator.t("alerts:sent", { age: ageText(sentMs, Date.now()) });
  return { ...push, body: `${sent}\n${push.body}` };
}

/** A push leaves the server only once it is shown, so a lost reply loses nothing. */
async function collect(listener: (push: SentPush) => Promise<void>): Promise<void> {
  const { install, settings } = alertStore.read();
  if (install?.link !== "linked" || settings === null || !(await mayNotify())) return;
  const signed = signedBy(await loadIdentity());
  const { pushes } = await askServer((api) => api.pushes.$get({}, signed), waitingPushesSchema);
  for (const push of pushes) {
    await listener(withAge(push));
    const param = { id: String(push.id) };
    await askServer((api) => api.pushes[":id"].$delete({ param }, signed), z.void());
  }
}

/** The local version: a made-up token, and pushes fetched from our server while the app is open. */
export const localPush: Push = {
  requestPermission: askToNotify,

  async getToken() {
    const { install } = alertStore.read();
    return install && (await mayNotify()) ? `local-${install.id}` : null;
  },

  onReceive(listener) {
    let collecting = Promise.resolve();
    let afterSave: ReturnType<typeof setTimeout> | undefined;
    function collectInTurn(): void {
      collecting = collecting
        .then(() => collect(listener))
        .catch((error) => (isStranger(error) ? unlink() : undefined))
        // What could not be fetched stays on the server for the next time.
        .catch(() => {});
    }

    collectInTurn();
    const stops = [
      focusManager.subscribe((isInFront) => isInFront && collectInTurn()),
      alertStore.subscribe(() => {
        clearTimeout(afterSave);
        afterSave = setTimeout(collectInTurn, AFTER_SAVE_MS);
      }),
    ];
    return () => {
      clearTimeout(afterSave);
      for (const stop of stops) stop();
    };
  },
};
