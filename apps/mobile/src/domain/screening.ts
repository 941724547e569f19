import type { ListEntry } from "./numberList";
import type { Settings } from "./settings";

/** The copy of the Do Not Disturb settings that the call-screening service stores. */
export interface ScreeningRules {
  isEnabled: boolean;
  region: string;
  /** E.164 numbers and the digits of short codes. */
  allowedNumbers: string[];
}

/** Whose calls the phone's own Do Not Disturb lets ring. */
export type SystemCallFilter = "everyone" | "contacts" | "starred" | "nobody";

/** Returns the numbers that ring while Do Not Disturb is on. */
export function getAllowedNumbers(settings: Settings, entries: readonly ListEntry[]): string[] {
  return entries
    .filter(
      ({ list }) => list === "whitelist" || (list === "private" && settings.privateNumbersRing),
    )
    .map((entry) => entry.number);
}
