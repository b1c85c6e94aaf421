import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColourName } from "../../theme/look";
import { AppText } from "./AppText";

export type RowTextProps = { label: string; detail?: string; tone?: ColourName };

export function RowText({ label, detail, tone }: RowTextProps): ReactElement {
  return (
    <View className="flex-1">
      <AppText weight="medium" tone={tone}>
        {label}
      </AppText>
      {detail ? (
        <AppText variant="caption" tone="quiet">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}
