import uuid from "react-native-uuid";

import { findContact } from "@/domain/contact";
import {
  createMembershipLookup,
  type ListCandidate,
  type ListEntry,
  type ListName,
  type MembershipLookup,
} from "@/domain/numberList";
import { toTimestamp } from "@/domain/time";

import { getOwnerRules, type App } from "../app";
import { prepareCancellations } from "../cancelQueuedWork";
import { hasPermission } from "../deviceState";
import { requestRun } from "../processPendingWork";

/** Stores `entries`, and cancels the queued work that they disallow, in one transaction. */
async function putListEntries(app: App, entries: readonly ListEntry[]): Promise<void> {
  const { database, lists } = app.stores;
  const getNewMembership = createMembershipLookup(entries);
  const getMembership: MembershipLookup = (number) =>
    getNewMembership(number) ?? lists.getMembership(number);
  await database.commitWrites(() => [
    lists.preparePut(entries),
    prepareCancellations(app, { ...getOwnerRules(app), getMembership }),
  ]);
  requestRun(app);
}

/** Adds `candidates` to `list`, which moves those that are in another list. */
export async function addToList(
  app: App,
  list: ListName,
  candidates: readonly ListCandidate[],
): Promise<void> {
  const { homeRegion } = app.runtime.device.get();
  const contacts = hasPermission(app, "contacts") ? await app.services.contacts.listContacts() : [];
  const addedAt = toTimestamp(app.services.clock.now());
  const entries = candidates.map(({ number, name }) => ({
    id: uuid.v4(),
    list,
    number,
    name:
      name ??
      findContact(contacts, number, homeRegion)?.name ??
      app.stores.lists.getById(number)?.name ??
      null,
    addedAt,
  }));
  return putListEntries(app, entries);
}

export async function removeListEntry(app: App, entry: ListEntry): Promise<void> {
  await app.stores.lists.removeRecords(() => [entry]);
  requestRun(app);
}

/** Undoes a removal, unless the number has been added to a list since. */
export async function restoreListEntry(app: App, entry: ListEntry): Promise<void> {
  if (app.stores.lists.getById(entry.number) === undefined) await putListEntries(app, [entry]);
}
