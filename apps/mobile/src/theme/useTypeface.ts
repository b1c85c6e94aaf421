import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_500Medium } from "@expo-google-fonts/outfit/500Medium";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { FontDisplay, useFonts } from "expo-font";
import { Platform } from "react-native";

import { FONT_FAMILIES } from "./look";

const FONT_FILES = {
  [FONT_FAMILIES.regular]: { uri: Outfit_400Regular, display: FontDisplay.SWAP },
  [FONT_FAMILIES.medium]: { uri: Outfit_500Medium, display: FontDisplay.SWAP },
  [FONT_FAMILIES.semibold]: { uri: Outfit_600SemiBold, display: FontDisplay.SWAP },
};

/** Whether text may be drawn. A browser swaps the font in later; a phone reads it from disk first. */
export function useTypeface(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return Platform.OS === "web" || loaded || error !== null;
}
