import * as v from "valibot";

import type { CallerNumbers } from "./caller";
import { getCallerKey, isPartialFormOf } from "./numberComparison";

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

const MIN_MATCHING_DIGITS = 6;
const MEMBERSHIPS_BY_PRECEDENCE = ["blocked", "unreadable", "private", "whitelist"] as const;

function selectMembership(memberships: readonly ListMembership[]): ListMembership {
  return MEMBERSHIPS_BY_PRECEDENCE.find((membership) => memberships.includes(membership)) ?? null;
}

/** Some networks send a partial caller ID. A listed short code matches only itself. */
function isSameCaller(listedNumber: string, callerNumber: string): boolean {
  if (getCallerKey(listedNumber) === getCallerKey(callerNumber)) return true;
  if (!listedNumber.startsWith("+")) return false;
  return isPartialFormOf(callerNumber, listedNumber) || isPartialFormOf(listedNumber, callerNumber);
}

/** If two forms of one number are listed, the stricter list applies. */
export function createMembershipLookup(entries: readonly ListEntry[]): MembershipLookup {
  const entriesBySuffix = new Map<string, ListEntry[]>();
  for (const entry of entries) {
    const suffix = entry.number.slice(-MIN_MATCHING_DIGITS);
    entriesBySuffix.set(suffix, [...(entriesBySuffix.get(suffix) ?? []), entry]);
  }

  return (number) => {
    const candidates = entriesBySuffix.get(number.slice(-MIN_MATCHING_DIGITS));
    if (candidates === undefined) return null;
    const matches = candidates.filter((entry) => isSameCaller(entry.number, number));
    return selectMembership(matches.map((entry) => entry.list));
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
