import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Card } from "./Card";

type RowGroupProps = { title?: string; footnote?: string; children: ReactNode };

/** A card of rows with hairlines between them. Each row brings its own padding. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2 pt-2">
      {title ? (
        <AppText role="heading" aria-level={2} variant="heading" className="px-1">
          {title}
        </AppText>
      ) : null}
      <Card flush>
        {rows.map((row, index) => (
          <View key={row.key} className={index > 0 ? "border-divider border-t" : ""}>
            {row}
          </View>
        ))}
      </Card>
      {footnote ? (
        <AppText variant="caption" tone="quiet" className="px-1">
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}
