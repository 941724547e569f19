import dayjs from "dayjs";
import * as v from "valibot";

import type { LogEntry } from "./logEntry";
import { getCallerKey } from "./numberComparison";
import { isTextQueued } from "./replyAttempt";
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
  /** The time of the last attempt, or the current time while the text is queued. */
  repliedAt: v.string(),
  isManualSend: v.boolean(),
});

export type ReplyRecord = v.InferOutput<typeof replyRecordSchema>;

/** Returns the earliest `repliedAt` that can still affect a new call. */
export function getHistoryStart(now: number): string {
  return toTimestamp(now - HISTORY_DURATION_MS);
}

function isSentOrQueued(entry: LogEntry): boolean {
  return (
    entry.smsStatus === "sent" ||
    entry.smsStatus === "pending" ||
    entry.smsError === "unconfirmed" ||
    entry.retryTimes.length > 0
  );
}

/** The upper bound ignores replies that a clock correction has left in the future. */
function isRepliedBetween(reply: ReplyRecord, startTime: number, endTime: number): boolean {
  const replyTime = Date.parse(reply.repliedAt);
  return replyTime >= startTime && replyTime <= endTime;
}

export function getRecentReplies(entries: readonly LogEntry[], now: number): ReplyRecord[] {
  const historyStart = getHistoryStart(now);
  return entries.flatMap((entry) => {
    const repliedAt = isTextQueued(entry) ? toTimestamp(now) : entry.lastAttemptAt;
    if (repliedAt === null || repliedAt < historyStart || !isSentOrQueued(entry)) return [];
    const { id, number, callAt, isManualSend } = entry;
    return { id, number, callAt, repliedAt, isManualSend };
  });
}

/**
 * True within the duplicate window of a replied call. Also true if a reply left after this call
 * began or is still queued, so that a backlog of calls gets one text.
 */
export function isDuplicateCall(
  replies: readonly ReplyRecord[],
  { number, startedAt }: { number: string; startedAt: number },
  now: number,
): boolean {
  return replies.some((reply) => {
    if (getCallerKey(reply.number) !== getCallerKey(number)) return false;
    const intervalMinutes = Math.abs(dayjs(startedAt).diff(reply.callAt, "minute", true));
    return intervalMinutes <= DUPLICATE_WINDOW_MINUTES || isRepliedBetween(reply, startedAt, now);
  });
}

export function isRateLimitReached(replies: readonly ReplyRecord[], now: number): boolean {
  const countedReplies = replies.filter(
    (reply) => !reply.isManualSend && isRepliedBetween(reply, now - HOUR_MS, now),
  );
  return countedReplies.length >= MAX_AUTOMATIC_TEXTS_PER_HOUR;
}
