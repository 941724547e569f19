const DIGIT = /\p{Nd}/u;
const NON_ASCII_CHARACTERS = /[^ -~]/gu;
const LETTER = /\p{L}/u;
const EXTENSION_SEPARATOR = /[,;#]|ext|x/i;
const MIN_SUBSCRIBER_DIGITS = 7;

/** Unicode encodes every script's digits as consecutive runs from zero to nine. */
function toLatinDigit(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

function toLatinDigits(text: string): string {
  return text.replace(NON_ASCII_CHARACTERS, (character) =>
    DIGIT.test(character) ? toLatinDigit(character) : character.normalize("NFKC"),
  );
}

/** Returns the digits of `text`, of any script, as Latin digits. */
export function extractDigits(text: string): string {
  return toLatinDigits(text).replace(/\D/g, "");
}

export function hasLetters(text: string): boolean {
  return LETTER.test(text);
}

/** Removes "ext. 12" or a dialling pause, but not a comma between digit groups or a second number. */
function removeExtension(text: string): string {
  const separatorIndex = text.search(EXTENSION_SEPARATOR);
  if (separatorIndex === -1) return text;
  const number = text.slice(0, separatorIndex);
  const isExtension =
    extractDigits(number).length >= MIN_SUBSCRIBER_DIGITS &&
    extractDigits(text.slice(separatorIndex)).length < MIN_SUBSCRIBER_DIGITS;
  return isExtension ? number : text;
}

/**
 * Reduces `input` to its digits and leading plus sign. Words around the number are ignored.
 * Returns `null` when there is no digit, or a letter stands between the digits.
 */
export function extractDialString(input: string): string | null {
  const text = toLatinDigits(input);
  const digitSpan = /\d([\s\S]*\d)?/.exec(text);
  if (digitSpan === null) return null;
  const number = removeExtension(digitSpan[0]);
  if (hasLetters(number)) return null;
  const hasPlusSign = text.slice(0, digitSpan.index).includes("+");
  return (hasPlusSign ? "+" : "") + extractDigits(number);
}
