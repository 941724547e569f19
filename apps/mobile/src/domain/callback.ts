import { getCallerNumbers } from "./caller";
import { isConnectedCall, type CallLogRow } from "./callLog";
import type { LogEntry } from "./logEntry";
import { getCallerKey, getNumberSuffix } from "./numberComparison";
import { getCallerMembership, type MembershipLookup } from "./numberList";
import { DAY_MS, toTimestamp } from "./time";

const CALLBACK_WINDOW_MS = 7 * DAY_MS;

/** A caller who still waits to be called back. */
export interface Callback {
  latestEntry: LogEntry;
  callCount: number;
  firstCallAt: string;
}

/** Returns the entries that have a number and are recent enough to need a callback. */
export function getCallbackWindowEntries(entries: readonly LogEntry[], now: number): LogEntry[] {
  const windowStart = toTimestamp(now - CALLBACK_WINDOW_MS);
  return entries.filter((entry) => entry.callAt >= windowStart && entry.number !== "");
}

/**
 * Returns one callback per number. A followed-up call closes the earlier calls of its number too.
 * `entries` and the result are ordered from the latest call.
 */
export function listCallbacks(
  entries: readonly LogEntry[],
  getMembership: MembershipLookup,
  now: number,
): Callback[] {
  const callbacks = new Map<string, Callback>();
  const closedKeys = new Set<string>();
  for (const entry of getCallbackWindowEntries(entries, now)) {
    const callerKey = getCallerKey(entry.number);
    const isFollowedUp = entry.followUp !== null || entry.alertHandledAt !== null;
    if (isFollowedUp || getCallerMembership(entry, getMembership) === "blocked") {
      closedKeys.add(callerKey);
    }
    if (closedKeys.has(callerKey)) continue;
    const callback = callbacks.get(callerKey) ?? { latestEntry: entry, callCount: 0 };
    callbacks.set(callerKey, {
      ...callback,
      callCount: callback.callCount + 1,
      firstCallAt: entry.callAt,
    });
  }
  return [...callbacks.values()];
}

/** Returns the entries for which `rows` hold a later connected call with the same number. */
export function findReturnedCalls(
  entries: readonly LogEntry[],
  rows: readonly CallLogRow[],
  homeRegion: string,
): LogEntry[] {
  const suffixes = new Set(entries.map((entry) => getNumberSuffix(entry.number)));
  const lastConnectedTimes = new Map<string, number>();
  for (const row of rows.filter(isConnectedCall)) {
    if (!suffixes.has(getNumberSuffix(row.number))) continue;
    const { number, alternateNumber } = getCallerNumbers(row, homeRegion);
    for (const reading of [number, alternateNumber ?? number].map(getCallerKey)) {
      const previousTime = lastConnectedTimes.get(reading) ?? 0;
      lastConnectedTimes.set(reading, Math.max(previousTime, row.startedAt));
    }
  }
  return entries.filter(
    (entry) => (lastConnectedTimes.get(getCallerKey(entry.number)) ?? 0) > Date.parse(entry.callAt),
  );
}
