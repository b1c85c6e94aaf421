import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

/** The page's margins, and a card's borders and padding. */
const AROUND_CHART = 2 * (16 + 1 + 16);

/** The width of a chart in a card. On a phone the first guess is right, which saves a second draw. */
export function useChartWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(useWindowDimensions().width - AROUND_CHART);
  // A hidden screen measures 0.
  return [width, ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)];
}
