import { CoastMap } from "./CoastMap";

// react-native-maps fails in a browser as soon as it is imported.
export const PinMap = CoastMap;
