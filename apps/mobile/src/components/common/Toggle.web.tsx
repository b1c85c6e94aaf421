import type { ReactElement } from "react";
import { View } from "react-native";

/** Only a picture: the browser's Switch is an input, which may not sit inside the row's own. */
export function Toggle({ value }: { value: boolean }): ReactElement {
  return (
    <View className={`w-12 rounded-full p-0.5 ${value ? "items-end bg-goodBar" : "bg-edge"}`}>
      <View className="size-6 rounded-full bg-onGood" />
    </View>
  );
}
