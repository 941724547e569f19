import * as v from "valibot";

import type { CallerNumbers } from "./caller";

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

/** Abroad, a caller is on a list if either reading of their number is. */
export function getCallerMembership(
  { number, homeNumber }: CallerNumbers,
  getMembership: MembershipLookup,
): ListMembership {
  if (homeNumber === null) return getMembership(number);
  const memberships = [getMembership(number), getMembership(homeNumber)];
  return MEMBERSHIPS_BY_PRECEDENCE.find((membership) => memberships.includes(membership)) ?? null;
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
