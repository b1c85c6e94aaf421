import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { CoastMap } from "./CoastMap";
import { GoogleMap } from "./GoogleMap";
import type { PinMapProps } from "./pinMapProps";

/** Google's map crashes without a key, so a build that has none draws the coastline itself. */
export function PinMap(props: PinMapProps): ReactElement {
  const hasKey = Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] === true;
  return hasKey ? <GoogleMap {...props} /> : <CoastMap {...props} />;
}
