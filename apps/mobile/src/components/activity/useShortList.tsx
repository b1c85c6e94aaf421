import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";

const SHOWN_AT_FIRST = 5;

/** The head of a long list, and the button that shows the rest. */
export function useShortList<Item>(items: readonly Item[]): {
  shown: readonly Item[];
  toggle: ReactElement | null;
} {
  const { t } = useTranslation("activity");
  const [showsAll, setShowsAll] = useState(false);
  if (items.length <= SHOWN_AT_FIRST) return { shown: items, toggle: null };
  return {
    shown: showsAll ? items : items.slice(0, SHOWN_AT_FIRST),
    toggle: (
      <Button
        variant="plain"
        label={showsAll ? t("showFewer") : t("showAll", { count: items.length })}
        onPress={() => setShowsAll(!showsAll)}
      />
    ),
  };
}
