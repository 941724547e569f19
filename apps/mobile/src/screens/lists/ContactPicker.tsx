import { useState, type ReactElement } from "react";

import { requestPermission } from "@/automation/actions/permissionActions";
import { hasPermission } from "@/automation/deviceState";
import { useApp, useAppValue, useHomeRegion } from "@/components/appContext";
import { ContactsAccessNotice } from "@/components/ContactsAccessNotice";
import { useAction } from "@/components/useAction";
import { getFullNumbers, type Contact } from "@/domain/contact";
import { translate } from "@/i18n";
import { RowGroup } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { LinkRow } from "@/ui/Row";

export interface ContactPickerProps {
  /** Called with a contact whose numbers are full, normalised and not empty. */
  onPickContact: (contact: Contact) => void;
}

export function ContactPicker({ onPickContact }: ContactPickerProps): ReactElement {
  const app = useApp();
  const homeRegion = useHomeRegion();
  const hasAccess = useAppValue(() => hasPermission(app, "contacts"));
  const [wasAccessDenied, setWasAccessDenied] = useState(false);
  const [contactWithoutNumber, setContactWithoutNumber] = useState<Contact | null>(null);
  const runAction = useAction();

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
      {wasAccessDenied && <ContactsAccessNotice text={translate("lists.contacts.noAccess")} />}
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
