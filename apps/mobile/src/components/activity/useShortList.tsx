import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";

const SHOWN_AT_FIRST = 5;

/** The head of a long list, and the button that shows the rest until `topic` changes. */
export function useShortList<Item>(
  items: readonly Item[],
  topic: string | number,
): {
  shown: readonly Item[];
  toggle: ReactElement | null;
} {
  const { t } = useTranslation("activity");
  const [openTopic, setOpenTopic] = useState<typeof topic>();
  if (openTopic !== undefined && openTopic !== topic) setOpenTopic(undefined);
  const showsAll = openTopic === topic;
  if (items.length <= SHOWN_AT_FIRST) return { shown: items, toggle: null };
  return {
    shown: showsAll ? items : items.slice(0, SHOWN_AT_FIRST),
    toggle: (
      <Button
        variant="plain"
        label={showsAll ? t("showFewer") : t("showAll", { count: items.length })}
        onPress={() => setOpenTopic(showsAll ? undefined : topic)}
      />
    ),
  };
}
