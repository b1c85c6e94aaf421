// Stand-ins for the native modules that the whole app needs. A test may mock any of them again.
import { configure } from "@testing-library/react-native";
import { NativeModules } from "react-native";

configure({ asyncUtilTimeout: 10_000 });

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
}));
jest.mock("expo-crypto", () => {
  const { randomBytes, randomUUID } = require("node:crypto");
  return { randomUUID, getRandomBytesAsync: async (count) => new Uint8Array(randomBytes(count)) };
});
jest.mock("react-native-maps", () => require("./mapsStandIn"));
jest.mock("expo-secure-store", () => require("../alerts/test/fakePhone").secureStore);
jest.mock("expo-file-system", () => require("../alerts/test/fakePhone").fileSystem);
jest.mock("expo-notifications", () => require("../alerts/test/fakePhone").notifications);
beforeEach(() => require("../alerts/test/fakePhone").resetPhone());
for (const dialog of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  NativeModules[`RNC${dialog}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}
