import { PRESENTATION_ALLOWED, type CallLogRow } from "./callLog";
import { extractDialString, hasLetters } from "./dialString";
import { normalizePhoneNumber } from "./phoneNumber";

/** The numbers that the relay accepts. */
const STORABLE_NUMBER = /^\+?\d{2,20}$/;

export interface CallerNumbers {
  /** Normalised with the region of the call. Empty for a hidden caller. */
  number: string;
  /** The reading in the home region, when the phone is abroad and that reading differs. */
  homeNumber: string | null;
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
  if (number === null) return { number: "", homeNumber: null };
  const homeNumber =
    callRegion === homeRegion ? number : normalizePhoneNumber(row.number, homeRegion);
  return { number, homeNumber: homeNumber === number ? null : homeNumber };
}
