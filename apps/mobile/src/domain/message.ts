import { split } from "split-sms";

import type { MessageSetting } from "./settings";

export const NAME_PLACEHOLDER = "{name}";
export const MAX_MESSAGE_LENGTH = 480;
/** A message of more segments gets a cost notice. */
export const SEGMENT_WARNING_THRESHOLD = 3;

const BLANK_TEXT = /^[\s\p{Cf}]*$/u;
const PLACEHOLDERS = /\{name\}/gi;
const OTHER_PLACEHOLDER = /\{[\p{L} _-]+\}|\[(first ?)?name\]/iu;
const LEADING_PLACEHOLDER = /^\s*\{name\}[\s,.:;!?–—-]*/i;
const PLACEHOLDERS_BEFORE_PUNCTUATION = /,? *\{name\}(?=[,.:;!?]|\s*$)/gi;
const SPACED_PLACEHOLDERS = / ?\{name\}/gi;

type MessageError = "empty" | "too_long" | "name_not_allowed" | "unknown_placeholder" | "only_name";

export function hasNamePlaceholder(template: string): boolean {
  return template.toLowerCase().includes(NAME_PLACEHOLDER);
}

/** Inserts `firstName` as literal text. Without one, removes the placeholder and its separator. */
export function renderMessage(template: string, firstName: string | null): string {
  const name = firstName?.trim() ?? "";
  if (name !== "") return template.replace(PLACEHOLDERS, () => name).trim();
  return template
    .replace(LEADING_PLACEHOLDER, "")
    .replace(PLACEHOLDERS_BEFORE_PUNCTUATION, "")
    .replace(SPACED_PLACEHOLDERS, "")
    .trim();
}

/** Counts code points, so that a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function countSmsSegments(text: string): number {
  return text === "" ? 0 : split(text).parts.length;
}

function isGsmCharacter(character: string): boolean {
  return split(character).characterSet === "GSM";
}

/** Returns the first character outside the GSM alphabet, if such characters add segments. */
export function findNonGsmCharacter(text: string): string | null {
  const characters = Array.from(text);
  const gsmText = characters.map((character) => (isGsmCharacter(character) ? character : "?"));
  if (countSmsSegments(gsmText.join("")) >= countSmsSegments(text)) return null;
  return characters.find((character) => !isGsmCharacter(character)) ?? null;
}

export function allowsNamePlaceholder(setting: MessageSetting): boolean {
  return setting !== "unknownMessage";
}

export function validateMessage(template: string, setting: MessageSetting): MessageError | null {
  const text = template.trim();
  if (BLANK_TEXT.test(text)) return "empty";
  if (countCharacters(text) > MAX_MESSAGE_LENGTH) return "too_long";
  if (!allowsNamePlaceholder(setting) && hasNamePlaceholder(text)) return "name_not_allowed";
  if (OTHER_PLACEHOLDER.test(renderMessage(text, "A"))) return "unknown_placeholder";
  return BLANK_TEXT.test(renderMessage(text, null)) ? "only_name" : null;
}
