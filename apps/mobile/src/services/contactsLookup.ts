import type { Contact } from "@/domain/contact";

/** The phone's address book. Both methods need the `contacts` permission. */
export interface ContactsLookup {
  /** Returns the current contacts, never a cached copy. */
  listContacts(): Promise<Contact[]>;
  /** Opens the system picker. Resolves with `null` when the user cancels. */
  pickContact(): Promise<Contact | null>;
}
