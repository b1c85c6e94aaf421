import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowText } from "../common/RowText";
import { TimePicker } from "./TimePicker";

type DigestTimeRowProps = { time: string; onChange(time: string): void };

export function DigestTimeRow(picker: DigestTimeRowProps): ReactElement {
  const { t } = useTranslation("alerts");
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <RowText label={t("digest.time")} />
      <TimePicker label={t("digest.time")} {...picker} />
    </View>
  );
}
