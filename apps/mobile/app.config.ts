import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APP_ID = process.env.APP_ID || "app.oceanconditions.mobile";
const ICON_GROUND = "#1c1917";
const buildNumber = process.env.BUILD_NUMBER || "1";
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

// Without an address a store build would look for the server on the phone itself.
if (process.env.APP_ID && !process.env.EXPO_PUBLIC_API_URL?.startsWith("https://")) {
  throw new Error("A store build (APP_ID is set) needs an https address in EXPO_PUBLIC_API_URL.");
}

const config: ExpoConfig = {
  name: "Ocean Conditions",
  slug: "ocean-conditions",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-foreground.png",
      backgroundColor: ICON_GROUND,
    },
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your approximate location finds the nearest coast. You can set it by hand instead.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/icon-foreground.png",
        imageWidth: 200,
        backgroundColor: ICON_GROUND,
      },
    ],
    ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/icon-notification.png" }],
    ["react-native-maps", { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    "./plugins/withKeyBackup.js",
  ],
  extra: {
    googleMaps: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
  },
};

export default config;
