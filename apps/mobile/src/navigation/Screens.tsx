import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer, useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ACTIVITIES } from "@packages/domain/activity/activity";

import { useAlertUpkeep } from "../alerts/useAlertUpkeep";
import { ActivityPage } from "../components/activity/ActivityPage";
import { AlertsPage } from "../components/alerts/AlertsPage";
import { EventLogPage } from "../components/settings/EventLogPage";
import { HomeLocationPage } from "../components/settings/HomeLocationPage";
import { SettingsScreen } from "../components/settings/SettingsScreen";
import { SpotDetailPage } from "../components/spotDetail/SpotDetailPage";
import { SpotFormPage } from "../components/spots/SpotFormPage";
import { SpotsPage } from "../components/spots/SpotsPage";
import { TodayPage } from "../components/today/TodayPage";
import { UpgradePage } from "../components/upgrade/UpgradePage";
import { useForecastUpkeep } from "../forecast/useForecastUpkeep";
import { recordScreen } from "../reporting/eventLog";
import { usePalette } from "../theme/usePalette";
import { browserPaths } from "./browserPaths";
import { navigationRef, type StackRoutes, type TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

/** A browser would go on laying out and painting the tabs behind, and let a keyboard reach them. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const skipped = useIsFocused() ? "" : "web:[content-visibility:hidden]";
  return <View className={`flex-1 ${skipped}`}>{children}</View>;
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(bar) => <TabBar {...bar} />}
    >
      <Tab.Screen name="today" component={TodayPage} />
      {ACTIVITIES.map((activity) => (
        <Tab.Screen key={activity} name={activity}>
          {() => <ActivityPage activity={activity} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

/** Draws nothing, so that what these hooks watch does not redraw the screens. */
function Upkeep(): null {
  useForecastUpkeep();
  useAlertUpkeep();
  return null;
}

/** Everything behind onboarding. */
export function Screens(): ReactElement {
  const palette = usePalette();
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={recordScreen}
      onStateChange={recordScreen}
      linking={browserPaths}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="SpotDetail" component={SpotDetailPage} />
        <Stack.Screen name="Alerts" component={AlertsPage} />
        <Stack.Screen name="Spots" component={SpotsPage} />
        <Stack.Screen name="SpotForm" component={SpotFormPage} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="HomeLocation" component={HomeLocationPage} />
        <Stack.Screen name="EventLog" component={EventLogPage} />
        <Stack.Screen name="Upgrade" component={UpgradePage} />
      </Stack.Navigator>
      <Upkeep />
    </NavigationContainer>
  );
}
