import { createInstance } from "i18next";

import { activity } from "./locales/en/activity";
import { alerts } from "./locales/en/alerts";
import { common } from "./locales/en/common";
import { onboarding } from "./locales/en/onboarding";
import { place } from "./locales/en/place";
import { push } from "./locales/en/push";
import { settings } from "./locales/en/settings";
import { shell } from "./locales/en/shell";
import { spots } from "./locales/en/spots";
import { today } from "./locales/en/today";
import { upgrade } from "./locales/en/upgrade";
import { verdict } from "./locales/en/verdict";

const en = {
  activity,
  alerts,
  common,
  onboarding,
  place,
  push,
  settings,
  shell,
  spots,
  today,
  upgrade,
  verdict,
};

declare module "i18next" {
  // biome-ignore lint/style/useConsistentTypeDefinitions: only an interface can extend i18next's.
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

/** The one source of words for the app, the pushes and the command line. */
export const translator = createInstance();

translator.init({
  lng: "en",
  defaultNS: "common",
  resources: { en },
  initAsync: false,
  // Nothing here becomes HTML, and users' text must come out as they typed it.
  interpolation: { escapeValue: false },
});
