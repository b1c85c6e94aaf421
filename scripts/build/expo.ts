/** Run with Node, which needs no shell on any system. */
export const EXPO_CLI = "node_modules/expo/bin/cli";

/** Expo then needs no account, and calls no service. */
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
