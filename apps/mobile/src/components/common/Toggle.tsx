import type { ReactElement } from "react";
import { Switch } from "react-native";

import { usePalette } from "../../theme/usePalette";

export function Toggle({ value }: { value: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <Switch
      value={value}
      trackColor={{ true: palette.goodBar, false: palette.edge }}
      thumbColor={palette.onGood}
    />
  );
}
