import { I18n } from "i18n-js";

import { en } from "./en";

type PluralForms = { one: string; other: string };

/** The dotted path of every text in `Texts`. */
type KeyPath<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Texts[Key]>}`;
}[keyof Texts & string];

export type TranslationKey = KeyPath<typeof en>;

const i18n = new I18n({ en });

/** Returns the text for `key`, with `%{placeholders}` filled. `values.count` selects the plural. */
export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.translate(key, values);
}
