import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";

import { TextField } from "../common/TextField";
import type { SpotForm } from "./useSpotForm";

type SpotTextFieldProps = TextInputProps & {
  form: SpotForm;
  name: "name" | "facing" | "maxTide";
  hints?: (string | null)[];
};

export function SpotTextField({
  form,
  name,
  hints = [],
  ...input
}: SpotTextFieldProps): ReactElement {
  const { t } = useTranslation("spots");
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      ref={field.ref}
      label={t(`field.${name}`)}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      hint={hints.filter(Boolean).join(" ")}
      {...input}
    />
  );
}
