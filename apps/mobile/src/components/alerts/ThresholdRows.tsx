import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AlertSettings } from "@packages/domain/alert/alertSettings";
import {
  firstThresholdM,
  steppedThresholdM,
  type Threshold,
} from "@packages/domain/alert/thresholds";
import { heightIn, roundTo } from "@packages/domain/units/units";

import { useProfile } from "../../repositories/profileStore";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { SwitchRow } from "../common/SwitchRow";

type ThresholdRowsProps = {
  threshold: Threshold;
  settings: AlertSettings;
  onChange(changes: Partial<AlertSettings>): void;
};

/** An alert's switch, and while it is on, its threshold. */
export function ThresholdRows({ threshold, settings, onChange }: ThresholdRowsProps): ReactElement {
  const { t } = useTranslation(["alerts", "verdict"]);
  const unit = useProfile().units.height;
  const metres = settings[threshold];

  function stepButton(from: number, direction: 1 | -1): ReactElement {
    const next = steppedThresholdM(threshold, unit, from, direction);
    return (
      <IconButton
        label={t(`${threshold}.${direction > 0 ? "raise" : "lower"}`)}
        icon={direction > 0 ? Plus : Minus}
        disabled={next === null}
        onPress={() => onChange({ [threshold]: next })}
      />
    );
  }

  return (
    <>
      <SwitchRow
        label={t(`${threshold}.label`)}
        detail={t(`${threshold}.detail`)}
        value={metres !== null}
        onChange={(on) => onChange({ [threshold]: on ? firstThresholdM(threshold, unit) : null })}
      />
      {metres !== null && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 pb-3">
          <AppText tone="quiet">{t(`${threshold}.value`)}</AppText>
          <View className="flex-row items-center rounded-xl border border-edge">
            {stepButton(metres, -1)}
            <AppText aria-live="polite" weight="semibold" className="min-w-14 text-center">
              {`${roundTo(heightIn(unit, metres), 1)} ${t(`verdict:unit.${unit}`)}`}
            </AppText>
            {stepButton(metres, 1)}
          </View>
        </View>
      )}
    </>
  );
}
