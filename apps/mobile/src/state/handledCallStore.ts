import type { CallLogRow } from "@/domain/callLog";
import { toTimestamp } from "@/domain/time";

import type { Database, Write } from "./database";

const KEY_PREFIX = "handledCall/";

/** A call's identity is its start time and number, because row ids change on restore. */
function getMarkerKey(call: CallLogRow): string {
  return `${KEY_PREFIX}${toTimestamp(call.startedAt)}/${call.number}`;
}

/** Markers of the calls that have been handled. A marker is only its key. */
export class HandledCallStore {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  /** Returns the distinct calls that have no marker, earliest first. */
  filterUnhandledCalls(calls: readonly CallLogRow[]): CallLogRow[] {
    const callsByKey = new Map(calls.map((call) => [getMarkerKey(call), call]));
    return [...callsByKey]
      .flatMap(([key, call]) => (this.database.hasKey(key) ? [] : call))
      .sort((first, second) => first.startedAt - second.startedAt);
  }

  prepareMarkers(calls: readonly CallLogRow[]): Write {
    return { pairs: calls.map((call) => [getMarkerKey(call), "1"]) };
  }

  removeMarkersBefore(time: number): Promise<void> {
    const firstKeptKey = KEY_PREFIX + toTimestamp(time);
    return this.database.removeKeys(() =>
      this.database.listKeys(KEY_PREFIX).filter((key) => key < firstKeptKey),
    );
  }
}
