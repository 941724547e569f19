import { useState, type ReactElement } from "react";

import { useApp, useHomeRegion } from "@/components/appContext";
import { NumberField } from "@/components/NumberField";
import type { ListCandidate, ListName } from "@/domain/numberList";
import { parseTypedNumber } from "@/domain/phoneNumber";
import { translate } from "@/i18n";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Screen } from "@/ui/Screen";
import { Footnote } from "@/ui/Section";

import { ContactPicker, type ContactPickerProps } from "./ContactPicker";

export interface AddFormProps {
  list: ListName;
  header: ReactElement;
  onAdd: (candidates: ListCandidate[]) => void;
}

interface TypedNumberFormProps extends AddFormProps, ContactPickerProps {
  input: string;
  onChangeInput: (input: string) => void;
}

export function TypedNumberForm(props: TypedNumberFormProps): ReactElement {
  const { list, header, input, onChangeInput, onAdd, onPickContact } = props;
  const { stores } = useApp();
  const homeRegion = useHomeRegion();
  const [error, setError] = useState<string | null>(null);

  function submitNumber(): void {
    const result = parseTypedNumber(input, homeRegion);
    if ("error" in result) {
      setError(translate(`common.numberField.errors.${result.error}`));
    } else if (stores.lists.getById(result.number)?.list === list) {
      setError(translate("lists.alreadyListed", { list: translate(`lists.names.${list}`) }));
    } else {
      onAdd([{ number: result.number, name: null }]);
    }
  }

  function changeInput(text: string): void {
    setError(null);
    onChangeInput(text);
  }

  return (
    <Screen
      header={header}
      footer={<Button label={translate("lists.add")} onPress={submitNumber} />}
    >
      <Card>
        <NumberField
          value={input}
          error={error}
          onChangeText={changeInput}
          onSubmitEditing={submitNumber}
        />
      </Card>
      <ContactPicker onPickContact={onPickContact} />
      <Footnote>{translate(`lists.descriptions.${list}`)}</Footnote>
    </Screen>
  );
}
