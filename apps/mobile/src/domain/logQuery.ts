import { extractDigits, hasLetters } from "./dialString";
import type { LogEntry, SmsStatus } from "./logEntry";

export const LOG_FILTERS = ["all", "sent", "failed", "pending", "skipped"] as const;

export type LogFilter = (typeof LOG_FILTERS)[number];

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

function matchesFilter(status: SmsStatus, filter: LogFilter): boolean {
  return filter === "all" || status.startsWith(filter);
}

function foldText(text: string): string {
  return text.normalize("NFKD").replace(COMBINING_ACCENTS, "").replace(/’/g, "'").toLowerCase();
}

/** Matches names that contain every word of `query`, ignoring case and accents. */
function createNameMatcher(query: string): (name: string) => boolean {
  const words = foldText(query).split(/\s+/);
  // Folding is the costly step of a search, and callers repeat.
  const results = new Map<string, boolean>();
  return (name) => {
    let isMatch = results.get(name);
    if (isMatch === undefined) {
      const foldedName = foldText(name);
      isMatch = words.every((word) => foldedName.includes(word));
      results.set(name, isMatch);
    }
    return isMatch;
  };
}

/** Returns the entries that have the status `filter` and whose name or number contains `query`. */
export function queryLog(
  entries: readonly LogEntry[],
  filter: LogFilter,
  query: string,
): LogEntry[] {
  const filteredEntries = entries.filter((entry) => matchesFilter(entry.smsStatus, filter));
  if (query.trim() === "") return filteredEntries;

  const matchesName = createNameMatcher(query);
  // E.164 has neither the national prefix "0" nor the international prefix "00".
  const digits = hasLetters(query) ? "" : extractDigits(query).replace(/^0{1,2}(?=\d{3})/, "");
  return filteredEntries.filter(
    ({ name, number }) =>
      (digits !== "" && number.includes(digits)) || (name !== null && matchesName(name)),
  );
}
