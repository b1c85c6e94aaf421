// Stand-ins for the native modules that the whole app needs. A test may mock any of them again.
import { configure } from "@testing-library/react-native";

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
  return { randomUUID, getRandomBytes: (count) => new Uint8Array(randomBytes(count)) };
});
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "GoogleMapView",
  Marker: "GoogleMapMarker",
  Polygon: "GoogleMapPolygon",
  PROVIDER_GOOGLE: "google",
}));
