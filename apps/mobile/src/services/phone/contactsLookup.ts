import { Contact as SystemContact, ContactField, type PartialContactDetails } from "expo-contacts";

import type { Contact } from "@/domain/contact";

import type { ContactsLookup } from "../contactsLookup";

const FIELDS = [ContactField.FULL_NAME, ContactField.GIVEN_NAME, ContactField.PHONES] as const;

function convertContact(details: PartialContactDetails<typeof FIELDS>): Contact {
  return {
    name: details.fullName || null,
    firstName: details.givenName || null,
    numbers: details.phones.flatMap(({ number, label }) =>
      number ? [{ number, label: label || null }] : [],
    ),
  };
}

async function listContacts(): Promise<Contact[]> {
  const contacts = await SystemContact.getAllDetails(FIELDS);
  return contacts.map(convertContact);
}

async function pickContact(): Promise<Contact | null> {
  const contact = await SystemContact.presentPicker();
  return contact ? convertContact(await contact.getDetails(FIELDS)) : null;
}

export const contactsLookup: ContactsLookup = { listContacts, pickContact };
