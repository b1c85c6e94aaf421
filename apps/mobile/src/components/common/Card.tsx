import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { CARD_SHADOW } from "../../theme/look";

type CardProps = ViewProps & {
  /** No padding, for content that reaches the card's edge. */
  flush?: boolean;
};

export function Card({ flush = false, className = "", style, ...rest }: CardProps): ReactElement {
  return (
    <View
      className={`rounded-2xl border border-divider bg-card ${flush ? "overflow-hidden" : "p-4"} ${className}`}
      style={[{ boxShadow: CARD_SHADOW }, style]}
      {...rest}
    />
  );
}
