import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";

import { Glyph } from "./Glyph";
import { RowText, type RowTextProps } from "./RowText";
import { Tappable } from "./Tappable";

type LinkRowProps = RowTextProps & { onPress(): void; icon?: LucideIcon; disabled?: boolean };

/** A row of a `RowGroup` that opens something. */
export function LinkRow({ onPress, icon, disabled, ...text }: LinkRowProps): ReactElement {
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      {icon && <Glyph icon={icon} tone={text.tone} />}
      <RowText {...text} />
      <Glyph icon={ChevronRight} size={18} tone="quiet" />
    </Tappable>
  );
}
