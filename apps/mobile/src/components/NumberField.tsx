import type { ReactElement } from "react";

import { translate } from "@/i18n";
import { TextField, type TextFieldProps } from "@/ui/TextField";

type NumberFieldProps = Pick<
  TextFieldProps,
  "value" | "error" | "onChangeText" | "onSubmitEditing"
>;

export function NumberField(props: NumberFieldProps): ReactElement {
  return (
    <TextField
      label={translate("common.numberField.label")}
      placeholder={translate("common.numberField.placeholder")}
      autoFocus
      inputMode="tel"
      autoComplete="off"
      enterKeyHint="done"
      {...props}
    />
  );
}
