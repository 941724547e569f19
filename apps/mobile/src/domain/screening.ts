/** The copy of the Do Not Disturb settings that the call-screening service stores. */
export interface ScreeningRules {
  isEnabled: boolean;
  region: string;
  /** E.164 numbers and the digits of short codes. */
  allowedNumbers: string[];
}

/** Whose calls the phone's own Do Not Disturb lets ring. */
export type SystemCallFilter = "everyone" | "contacts" | "starred" | "nobody";
