import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Outlook } from "@packages/domain/outlook/outlook";
import { siteText } from "@packages/i18n/wording/headlineText";

import { AppText } from "../common/AppText";
import { ChoiceChips } from "../common/ChoiceChips";
import { Glyph } from "../common/Glyph";
import { Tappable } from "../common/Tappable";

type FocusPickerProps = {
  focus: Outlook;
  outlooks: readonly Outlook[];
  onPick(siteId: string): void;
};

/** Names the site that the rest of the page is about, and offers the others. */
export function FocusPicker({ focus, outlooks, onPick }: FocusPickerProps): ReactElement {
  const { t } = useTranslation("activity");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="mt-2 gap-2 border-divider border-t px-1 pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText role="heading" aria-level={2} variant="headline" className="max-w-full">
          {siteText(focus.site)}
        </AppText>
        {outlooks.length > 1 && (
          <Tappable
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
            className="flex-row items-center gap-1"
          >
            <AppText weight="semibold" tone="accent">
              {t("sites.change")}
            </AppText>
            <Glyph icon={isOpen ? ChevronUp : ChevronDown} size={18} tone="accent" />
          </Tappable>
        )}
      </View>
      {isOpen && (
        <ChoiceChips
          label={t("sites.choose")}
          choices={outlooks.map(({ site }) => ({ value: site.id, label: siteText(site) }))}
          chosen={focus.site.id}
          onPress={(siteId) => {
            onPick(siteId);
            setIsOpen(false);
          }}
        />
      )}
    </View>
  );
}
