import { useState, type ReactElement } from "react";

import { requestPermission } from "@/automation/actions/settingsActions";
import { hasPermission } from "@/automation/deviceState";
import { useApp, useAppValue, useHomeRegion } from "@/components/appContext";
import { NumberField } from "@/components/NumberField";
import { useAction } from "@/components/useAction";
import { useGrantPermission } from "@/components/useGrantPermission";
import { getFullNumbers, type Contact } from "@/domain/contact";
import type { ListCandidate, ListName } from "@/domain/numberList";
import { parseTypedNumber } from "@/domain/phoneNumber";
import { translate } from "@/i18n";
import { Button } from "@/ui/Button";
import { Card, RowGroup } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { LinkRow } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Footnote } from "@/ui/Section";

export interface AddFormProps {
  list: ListName;
  header: ReactElement;
  onAdd: (candidates: ListCandidate[]) => void;
}

interface TypedNumberFormProps extends AddFormProps {
  input: string;
  onChangeInput: (input: string) => void;
  /** Called with a contact whose numbers are full, normalised and not empty. */
  onPickContact: (contact: Contact) => void;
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
    } else if (stores.lists.getMembership(result.number) === list) {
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

function ContactPicker({
  onPickContact,
}: Pick<TypedNumberFormProps, "onPickContact">): ReactElement {
  const app = useApp();
  const homeRegion = useHomeRegion();
  const hasAccess = useAppValue(() => hasPermission(app, "contacts"));
  const [wasAccessDenied, setWasAccessDenied] = useState(false);
  const [contactWithoutNumber, setContactWithoutNumber] = useState<Contact | null>(null);
  const runAction = useAction();
  const grantPermission = useGrantPermission();

  async function pickContact(): Promise<void> {
    if (!hasAccess && (await requestPermission(app, "contacts")) !== "granted") {
      setWasAccessDenied(true);
      return;
    }
    const contact = await app.services.contacts.pickContact();
    if (contact === null) return;
    const numbers = getFullNumbers(contact, homeRegion);
    if (numbers.length === 0) setContactWithoutNumber(contact);
    else onPickContact({ ...contact, numbers });
  }

  return (
    <>
      <RowGroup>
        <LinkRow
          icon="people-outline"
          title={translate("lists.contacts.pick")}
          caption={translate("lists.contacts.pickCaption")}
          onPress={() => runAction(pickContact, "common.openFailed")}
        />
      </RowGroup>
      {wasAccessDenied && !hasAccess && (
        <Notice
          icon="people-outline"
          text={translate("lists.contacts.noAccess")}
          action={{ label: translate("common.grant"), onPress: () => grantPermission("contacts") }}
        />
      )}
      {contactWithoutNumber !== null && (
        <Notice
          icon="call-outline"
          text={translate("lists.contacts.noNumber", {
            name: contactWithoutNumber.name ?? translate("lists.contacts.unnamed"),
          })}
        />
      )}
    </>
  );
}
