export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the UTC form that records store. Such timestamps sort and compare as strings. */
export function toTimestamp(time: number): string {
  return new Date(time).toISOString();
}

/** Orders records from the latest call to the earliest. */
export function compareByLatestCall(first: { callAt: string }, second: { callAt: string }): number {
  if (first.callAt === second.callAt) return 0;
  return first.callAt < second.callAt ? 1 : -1;
}
