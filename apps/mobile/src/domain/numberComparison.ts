import { parsePhoneNumberFromString } from "libphonenumber-js/max";

import { extractDigits } from "./dialString";

const SUFFIX_LENGTH = 4;
/** Argentina's mobile numbers are written both with and without this 9. */
const ARGENTINE_MOBILE_PREFIX = "+549";

/** Returns the last digits, which are the same in every format of a number. */
export function getNumberSuffix(number: string): string {
  return extractDigits(number).slice(-SUFFIX_LENGTH);
}

/** Two normalised numbers belong to one caller if their keys are equal. */
export function getCallerKey(normalizedNumber: string): string {
  return normalizedNumber.replace(ARGENTINE_MOBILE_PREFIX, "+54");
}

/** True if `partialNumber` is `number` without its plus sign or area code. Both are normalised. */
export function isPartialFormOf(partialNumber: string, number: string): boolean {
  const parsed = parsePhoneNumberFromString(partialNumber);
  if (parsed === undefined) return number.endsWith(partialNumber);
  const { countryCallingCode, nationalNumber } = parsed;
  if (number === `+${nationalNumber}`) return true;
  return (
    !parsed.isValid() &&
    number.startsWith(`+${countryCallingCode}`) &&
    number.endsWith(nationalNumber)
  );
}
