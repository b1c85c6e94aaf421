export const MAP_TEST_IDS = { google: "map.google", pin: "map.pin" } as const;
