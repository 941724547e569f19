import { PRESENTATION_ALLOWED, type CallLogRow } from "./callLog";
import { findContact, type Contact } from "./contact";
import { extractDialString, hasLetters } from "./dialString";
import { normalizePhoneNumber } from "./phoneNumber";

/** The numbers that the relay accepts. */
const STORABLE_NUMBER = /^\+?\d{2,20}$/;

export interface CallerNumbers {
  /** Empty for a hidden caller. */
  number: string;
  /** The other reading of a caller ID that differs between the visited and the home region. */
  alternateNumber: string | null;
}

/** Keeps the digits of a malformed caller ID, so that it can be shown and blocked. */
function normalizeCallerId(callerId: string, region: string): string | null {
  const number = normalizePhoneNumber(callerId, region);
  if (number !== null || hasLetters(callerId)) return number;
  const dialString = extractDialString(callerId);
  return dialString !== null && STORABLE_NUMBER.test(dialString) ? dialString : null;
}

export function getCallerNumbers(row: CallLogRow, homeRegion: string): CallerNumbers {
  const callRegion = row.region ?? homeRegion;
  const number =
    row.presentation === PRESENTATION_ALLOWED ? normalizeCallerId(row.number, callRegion) : null;
  if (number === null) return { number: "", alternateNumber: null };
  const alternateNumber =
    callRegion === homeRegion ? number : normalizePhoneNumber(row.number, homeRegion);
  return { number, alternateNumber: alternateNumber === number ? null : alternateNumber };
}

/** Abroad, the home reading becomes the caller's number if only that reading is a contact's. */
export function identifyCaller(
  row: CallLogRow,
  contacts: readonly Contact[],
  homeRegion: string,
): CallerNumbers & { contact: Contact | null } {
  const { number, alternateNumber } = getCallerNumbers(row, homeRegion);
  const contact = number === "" ? null : findContact(contacts, number, homeRegion);
  if (contact === null && alternateNumber !== null) {
    const homeContact = findContact(contacts, alternateNumber, homeRegion);
    if (homeContact !== null)
      return { number: alternateNumber, alternateNumber: number, contact: homeContact };
  }
  return { number, alternateNumber, contact };
}
