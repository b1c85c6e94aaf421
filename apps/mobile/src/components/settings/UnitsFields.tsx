import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Units, unitsSchema } from "@packages/domain/units/units";

import { ChoiceChips } from "../common/ChoiceChips";

type UnitsFieldsProps = { units: Units; onChange(units: Units): void };

export function UnitsFields({ units, onChange }: UnitsFieldsProps): ReactElement[] {
  const { t } = useTranslation("settings");
  return unitsSchema.keyof().options.map((measure) => (
    <ChoiceChips
      key={measure}
      label={t(`units.${measure}`)}
      choices={unitsSchema.shape[measure].options.map((value) => ({
        value,
        label: t(`units.name.${value}`),
      }))}
      chosen={units[measure]}
      onPress={(unit) => onChange({ ...units, [measure]: unit })}
    />
  ));
}
