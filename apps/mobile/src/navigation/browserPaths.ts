import type { LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import { z } from "zod";

import { ACTIVITIES } from "@packages/domain/activity/activity";

import type { StackRoutes } from "./routes";

const parse = { activity: z.enum(ACTIVITIES).catch("surf").parse, day: Number };

/** Gives each screen an address, so that a browser's Back and Reload work. None is an API route. */
export const browserPaths: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: { today: "", surf: "surf", beach: "beach", dive: "dive", fish: "fish" } },
      SpotDetail: { path: "spot/:activity/:siteId", parse },
      Spots: "spots",
      SpotForm: { path: "spots/edit", parse },
      Alerts: "settings/alerts",
      Settings: "settings",
      HomeLocation: "settings/home",
      EventLog: "settings/log",
      Upgrade: "upgrade",
    },
  },
};
