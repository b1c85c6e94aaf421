import { createNavigationContainerRef, type NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Activity } from "@packages/domain/activity/activity";

/** An activity's tab is named by the activity: `navigate("Tabs", { screen: "surf" })`. */
export type TabRoutes = Record<"today" | Activity, undefined>;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `day` is the local day to open on. */
  SpotDetail: { siteId: string; activity: Activity; day?: number };
  Spots: undefined;
  SpotForm: { spotId?: string; activity?: Activity } | undefined;
  Alerts: undefined;
  Settings: undefined;
  HomeLocation: { start: "regions" } | undefined;
  EventLog: undefined;
  Upgrade: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // Only an interface can give `useNavigation` these routes.
    interface RootParamList extends StackRoutes {}
  }
}

/** For navigating from outside a screen, as when a push is tapped. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();

export function goBack(): void {
  navigationRef.goBack();
}
