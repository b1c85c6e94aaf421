import Constants from "expo-constants";
import { Platform } from "react-native";

const DEVELOPMENT_PORT = 8787;

export function serverAddress(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  if (Platform.OS === "web" && !__DEV__) return window.location.origin;
  // In development the API runs on the computer that serves the bundle.
  const metro = Platform.OS === "web" ? window.location.host : Constants.expoConfig?.hostUri;
  return `http://${metro?.replace(/:\d+$/, "") ?? "localhost"}:${DEVELOPMENT_PORT}`;
}
