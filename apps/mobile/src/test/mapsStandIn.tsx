import { useImperativeHandle } from "react";
import { View } from "react-native";

export const PROVIDER_GOOGLE = "google";
export const Marker = View;
export const Polygon = View;

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateCamera() {} }));
  return <View {...props} />;
}
