import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_PRESS = 10;

/** The head of a long list, and the button that shows more of it until `topic` changes. */
export function useShortList<Item>(
  items: readonly Item[],
  topic: string | number,
): { shown: readonly Item[]; more: ReactElement | false } {
  const { t } = useTranslation("activity");
  const [opened, setOpened] = useState({ topic, count: SHOWN_AT_FIRST });
  if (opened.topic !== topic) setOpened({ topic, count: SHOWN_AT_FIRST });
  const { count } = opened;
  return {
    shown: items.slice(0, count),
    more: items.length > count && (
      <Button
        variant="plain"
        label={t("showMore", { left: items.length - count })}
        onPress={() => setOpened({ topic, count: count + SHOWN_PER_PRESS })}
      />
    ),
  };
}
