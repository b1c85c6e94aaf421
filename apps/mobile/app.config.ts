import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Ocean Conditions",
  slug: "ocean-conditions",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
};

export default config;
