import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";

import type { Activity } from "@packages/domain/activity/activity";

import { navigationRef } from "../navigation/routes";
import { entitlementStore } from "../repositories/entitlementStore";
import { useObserved } from "../repositories/observable";
import { profileStore } from "../repositories/profileStore";
import { spotStore } from "../repositories/spotStore";
import { alertStore } from "./alertStore";
import { syncAlerts } from "./alertSync";
import { localPush } from "./localPush";
import { notify, onNotificationTap } from "./notifier";

function openTab(activity: Activity): void {
  if (navigationRef.isReady()) {
    navigationRef.navigate("Tabs", { screen: activity }, { pop: true });
    return;
  }
  const stopWaiting = navigationRef.addListener("ready", () => {
    stopWaiting();
    openTab(activity);
  });
}

/** Restores and syncs the alert settings, shows pushes, and follows a tap on one. */
export function useAlertUpkeep(): void {
  useEffect(() => {
    const stops = [
      ...[profileStore, spotStore, entitlementStore].map((store) => store.subscribe(syncAlerts)),
      // The time zone and the permission change outside the app.
      focusManager.subscribe((isInFront) => isInFront && syncAlerts()),
      localPush.onReceive(notify),
      onNotificationTap(openTab),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, []);

  const isLinked = useObserved(alertStore).install?.link === "linked";
  // biome-ignore lint/correctness/useExhaustiveDependencies: runs at launch, and when the link is lost.
  useEffect(() => {
    void syncAlerts();
  }, [isLinked]);
}
