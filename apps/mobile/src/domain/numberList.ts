import * as v from "valibot";

import type { CallerNumbers } from "./caller";
import { MIN_SUBSCRIBER_DIGITS } from "./dialString";
import { isPartialFormOf } from "./phoneNumber";

export const LIST_NAMES = ["whitelist", "private", "blocked"] as const;

export const listEntrySchema = v.object({
  id: v.string(),
  list: v.picklist(LIST_NAMES),
  number: v.string(),
  name: v.nullable(v.string()),
  addedAt: v.string(),
});

export type ListEntry = v.InferOutput<typeof listEntrySchema>;
export type ListName = ListEntry["list"];
export type ListCandidate = Pick<ListEntry, "number" | "name">;

/** `unreadable`: the number has a damaged list record, so it may be blocked or private. */
export type ListMembership = ListName | "unreadable" | null;
export type MembershipLookup = (normalizedNumber: string) => ListMembership;

const MEMBERSHIPS_BY_PRECEDENCE = ["blocked", "unreadable", "private", "whitelist"] as const;

function selectMembership(memberships: readonly ListMembership[]): ListMembership {
  return MEMBERSHIPS_BY_PRECEDENCE.find((membership) => memberships.includes(membership)) ?? null;
}

/** Without an exact match, the lookup tries partial forms, which some networks send as caller ID. */
export function createMembershipLookup(entries: readonly ListEntry[]): MembershipLookup {
  const entriesBySuffix = new Map<string, ListEntry[]>();
  for (const entry of entries) {
    const suffix = entry.number.slice(-MIN_SUBSCRIBER_DIGITS);
    entriesBySuffix.set(suffix, [...(entriesBySuffix.get(suffix) ?? []), entry]);
  }

  return (number) => {
    const candidates = entriesBySuffix.get(number.slice(-MIN_SUBSCRIBER_DIGITS));
    if (candidates === undefined) return null;
    const matches = candidates.filter(
      (entry) => isPartialFormOf(entry.number, number) || isPartialFormOf(number, entry.number),
    );
    const exactMatch = matches.find((entry) => entry.number === number);
    return exactMatch?.list ?? selectMembership(matches.map((entry) => entry.list));
  };
}

/** Abroad, a caller is on a list if either reading of their number is. */
export function getCallerMembership(
  { number, alternateNumber }: CallerNumbers,
  getMembership: MembershipLookup,
): ListMembership {
  if (alternateNumber === null) return getMembership(number);
  return selectMembership([getMembership(number), getMembership(alternateNumber)]);
}

/** Reads a route parameter. Anything but a list's name selects the first list. */
export function parseListName(value: unknown): ListName {
  return LIST_NAMES.find((name) => name === value) ?? LIST_NAMES[0];
}

/** Returns the entries of `list`: those with a name alphabetically, then the others by number. */
export function getListEntries(entries: readonly ListEntry[], list: ListName): ListEntry[] {
  const collator = new Intl.Collator();
  return entries
    .filter((entry) => entry.list === list)
    .sort(
      (first, second) =>
        Number(first.name === null) - Number(second.name === null) ||
        collator.compare(first.name ?? first.number, second.name ?? second.number),
    );
}
