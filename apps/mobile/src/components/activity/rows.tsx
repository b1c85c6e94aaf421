import type { ReactElement } from "react";
import { View } from "react-native";

import { gradeOf } from "@packages/domain/verdict/grade";

import { AppText } from "../common/AppText";
import { RowText, type RowTextProps } from "../common/RowText";
import { ScoredTitle } from "./ScoredTitle";

// Rows for a `RowGroup`.

export function FactRow({ value, ...text }: RowTextProps & { value?: string }): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-3">
      <RowText {...text} />
      {value ? <AppText className="max-w-[50%] text-right">{value}</AppText> : null}
    </View>
  );
}

type WindowRowProps = { title: string; detail?: string; score: number };

/** No window holds an unsafe hour, so its score says it all. */
export function WindowRow({ title, detail, score }: WindowRowProps): ReactElement {
  return (
    <View accessible className="px-4 py-3">
      <ScoredTitle
        title={title}
        rating={{ value: score, verdict: gradeOf(score), unsafe: false }}
      />
      {detail ? <AppText tone="quiet">{detail}</AppText> : null}
    </View>
  );
}

export function EmptyRow({ message }: { message: string }): ReactElement {
  return (
    <AppText tone="quiet" className="px-4 py-3">
      {message}
    </AppText>
  );
}
