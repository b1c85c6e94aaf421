import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Glyph } from "./Glyph";
import { RowText, type RowTextProps } from "./RowText";

/** A row of a `RowGroup` that is only read. */
export function InfoRow({ icon, ...text }: RowTextProps & { icon?: LucideIcon }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      {icon && <Glyph icon={icon} />}
      <RowText {...text} />
    </View>
  );
}
