import dayjs from "dayjs";
import * as v from "valibot";

import type { LogEntry } from "./logEntry";
import { HOUR_MS, toTimestamp } from "./time";

export const DUPLICATE_WINDOW_MINUTES = 10;
export const MAX_AUTOMATIC_TEXTS_PER_HOUR = 30;
/** Covers the rate limit's hour, and the duplicate window of a call that is seen an hour late. */
const HISTORY_DURATION_MS = 2 * HOUR_MS;

/** A text that was sent or may still be. The duplicate window and the rate limit count these. */
export const replyRecordSchema = v.object({
  id: v.string(),
  number: v.string(),
  callAt: v.string(),
  repliedAt: v.string(),
  isManualSend: v.boolean(),
});

export type ReplyRecord = v.InferOutput<typeof replyRecordSchema>;

/** Returns the earliest `repliedAt` that can still affect a new call. */
export function getHistoryStart(now: number): string {
  return toTimestamp(now - HISTORY_DURATION_MS);
}

function mayReachCaller(entry: LogEntry): boolean {
  return (
    entry.smsStatus === "sent" ||
    entry.smsStatus === "pending" ||
    entry.smsError === "unconfirmed" ||
    entry.retryTimes.length > 0
  );
}

export function getRecentReplies(entries: readonly LogEntry[], now: number): ReplyRecord[] {
  const historyStart = getHistoryStart(now);
  return entries.flatMap((entry) => {
    const repliedAt = entry.lastAttemptAt ?? entry.loggedAt;
    if (repliedAt < historyStart || !mayReachCaller(entry)) return [];
    const { id, number, callAt, isManualSend } = entry;
    return { id, number, callAt, repliedAt, isManualSend };
  });
}

export function isDuplicateCall(
  replies: readonly ReplyRecord[],
  number: string,
  startedAt: number,
): boolean {
  return replies.some(
    (reply) =>
      reply.number === number &&
      Math.abs(dayjs(startedAt).diff(reply.callAt, "minute", true)) <= DUPLICATE_WINDOW_MINUTES,
  );
}

export function isRateLimitReached(replies: readonly ReplyRecord[], now: number): boolean {
  const windowStart = toTimestamp(now - HOUR_MS);
  const countedReplies = replies.filter(
    (reply) => !reply.isManualSend && reply.repliedAt > windowStart,
  );
  return countedReplies.length >= MAX_AUTOMATIC_TEXTS_PER_HOUR;
}
