import {
  createMembershipLookup,
  listEntrySchema,
  type ListEntry,
  type MembershipLookup,
} from "@/domain/numberList";

import { CollectionStore } from "./collectionStore";
import type { Database } from "./database";

const KEY_PREFIX = "list/";

/** Entries are keyed by number, so a number cannot be in two lists. */
export class ListStore extends CollectionStore<ListEntry> {
  private index = { entries: this.getAll(), getMembership: createMembershipLookup([]) };

  constructor(database: Database) {
    super(database, {
      keyPrefix: KEY_PREFIX,
      schema: listEntrySchema,
      getId: (entry) => entry.number,
    });
  }

  readonly getMembership: MembershipLookup = (number) => {
    const entries = this.getAll();
    if (entries !== this.index.entries) {
      this.index = { entries, getMembership: createMembershipLookup(entries) };
    }
    const isUnreadable =
      this.database.hasKey(KEY_PREFIX + number) && this.getById(number) === undefined;
    return isUnreadable ? "unreadable" : this.index.getMembership(number);
  };
}
