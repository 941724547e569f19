import { extractDigits } from "./dialString";
import { getCallerKey, getNumberSuffix } from "./numberComparison";
import { normalizePhoneNumber } from "./phoneNumber";

interface ContactNumber {
  /** The number as the user saved it. */
  number: string;
  label: string | null;
}

export interface Contact {
  name: string | null;
  firstName: string | null;
  numbers: readonly ContactNumber[];
}

export function findContact(
  contacts: readonly Contact[],
  normalizedNumber: string,
  homeRegion: string,
): Contact | null {
  // Parsing is slow, so only the numbers that contain the suffix are parsed.
  const suffix = getNumberSuffix(normalizedNumber);
  const isMatch = ({ number }: ContactNumber): boolean =>
    extractDigits(number).includes(suffix) &&
    getCallerKey(normalizePhoneNumber(number, homeRegion) ?? "") === getCallerKey(normalizedNumber);
  return contacts.find((contact) => contact.numbers.some(isMatch)) ?? null;
}

/** Returns the contact's distinct full numbers in E.164 form. */
export function getFullNumbers(contact: Contact, homeRegion: string): ContactNumber[] {
  const numbers = new Map<string, ContactNumber>();
  for (const { number: savedNumber, label } of contact.numbers) {
    const number = normalizePhoneNumber(savedNumber, homeRegion);
    if (number?.startsWith("+") && !numbers.has(number)) numbers.set(number, { number, label });
  }
  return [...numbers.values()];
}
