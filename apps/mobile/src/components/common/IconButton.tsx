import type { ReactElement } from "react";

import { Glyph, type GlyphProps } from "./Glyph";
import { Tappable } from "./Tappable";

type IconButtonProps = GlyphProps & { label: string; onPress(): void; disabled?: boolean };

export function IconButton({ label, onPress, disabled, ...glyph }: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      className="items-center justify-center"
    >
      <Glyph size={22} {...glyph} />
    </Tappable>
  );
}
