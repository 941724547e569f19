import { listEntrySchema, type ListEntry, type MembershipLookup } from "@/domain/numberList";

import { CollectionStore } from "./collectionStore";
import type { Database } from "./database";

const KEY_PREFIX = "list/";

/** Entries are keyed by number, so a number cannot be in two lists. */
export class ListStore extends CollectionStore<ListEntry> {
  constructor(database: Database) {
    super(database, {
      keyPrefix: KEY_PREFIX,
      schema: listEntrySchema,
      getId: (entry) => entry.number,
    });
  }

  readonly getMembership: MembershipLookup = (number) =>
    this.getById(number)?.list ?? (this.database.hasKey(KEY_PREFIX + number) ? "unreadable" : null);
}
