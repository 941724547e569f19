import type { Contact } from "@/domain/contact";
import type { ContactsLookup } from "@/services/contactsLookup";

export class FakeContactsLookup implements ContactsLookup {
  savedContacts: Contact[] = [];
  pickedContact: Contact | null = null;

  async listContacts(): Promise<Contact[]> {
    return [...this.savedContacts];
  }

  async pickContact(): Promise<Contact | null> {
    return this.pickedContact;
  }
}
