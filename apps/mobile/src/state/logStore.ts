import { splitIntoBatches } from "@/domain/batches";
import { logEntrySchema, MAX_LOG_ENTRY_COUNT, type LogEntry } from "@/domain/logEntry";
import { compareByLatestCall, toTimestamp } from "@/domain/time";

import { CollectionStore } from "./collectionStore";
import type { Database } from "./database";

const KEY_PREFIX = "log/";
const READ_BATCH_SIZE = 500;

/** Keys sort by `loggedAt`, so that a background run can read only the recent entries. */
export class LogStore extends CollectionStore<LogEntry> {
  constructor(database: Database) {
    super(database, {
      keyPrefix: KEY_PREFIX,
      schema: logEntrySchema,
      getId: (entry) => entry.id,
      getKeySuffix: (entry) => `${entry.loggedAt}/${entry.id}`,
      compareRecords: compareByLatestCall,
    });
  }

  loadEntriesSince(time: number): Promise<void> {
    const firstKey = KEY_PREFIX + toTimestamp(time);
    return this.load(this.listKeys().filter((key) => key >= firstKey));
  }

  /** Reads in batches, so that a missed call's writes never wait for the whole log. */
  async loadAllEntries(): Promise<void> {
    const keys = this.listKeys().sort().reverse();
    for (const batch of splitIntoBatches(keys, READ_BATCH_SIZE)) await this.load(batch);
  }

  removeExcessEntries(): Promise<void> {
    return this.database.removeKeys(() => {
      const keys = this.listKeys();
      return keys.length > MAX_LOG_ENTRY_COUNT ? keys.sort().slice(0, -MAX_LOG_ENTRY_COUNT) : [];
    });
  }
}
