import type { LogEntry, RadioErrorCode, SimErrorCode, SmsStatus } from "./logEntry";
import { MINUTE_MS, toTimestamp } from "./time";

/** Counted from the first failure. */
const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS];

const MANUALLY_SENDABLE_STATUSES: readonly SmsStatus[] = [
  "failed",
  "skipped_expired",
  "skipped_rate_limit",
  "skipped_after_hours",
  "skipped_sim",
  "skipped_foreign",
];

export type AttemptResult = "sent" | RadioErrorCode | SimErrorCode;

export function isAttemptInProgress(entry: LogEntry): boolean {
  return entry.sendStartedAt !== null;
}

/** Returns when the next attempt is due (epoch ms), or `null` if none is queued. */
export function getNextAttemptTime(entry: LogEntry): number | null {
  if (isAttemptInProgress(entry)) return null;
  if (entry.smsStatus === "pending") return 0;
  const retryTime = entry.retryTimes[0];
  return retryTime === undefined ? null : Date.parse(retryTime);
}

export function isTextQueued(entry: LogEntry): boolean {
  return getNextAttemptTime(entry) !== null;
}

export function canSendManually(entry: LogEntry): boolean {
  return MANUALLY_SENDABLE_STATUSES.includes(entry.smsStatus);
}

export function queueManualAttempt(entry: LogEntry, now: number): LogEntry {
  return {
    ...entry,
    smsStatus: "pending",
    smsError: null,
    queuedAt: toTimestamp(now),
    isManualSend: true,
  };
}

export function startAttempt(entry: LogEntry, now: number): LogEntry {
  const isRetry = entry.smsStatus === "failed";
  return {
    ...entry,
    smsStatus: "pending",
    smsError: null,
    attempts: entry.attempts + 1,
    sendStartedAt: toTimestamp(now),
    lastAttemptAt: toTimestamp(now),
    retryTimes: isRetry ? entry.retryTimes.slice(1) : entry.retryTimes,
  };
}

function getRemainingRetryTimes(entry: LogEntry, result: AttemptResult, now: number): string[] {
  // An unconfirmed text may have arrived, so only the owner may repeat it.
  if (result === "sent" || result === "unconfirmed") return [];
  if (entry.attempts === 1 && !entry.isManualSend) {
    return RETRY_DELAYS_MS.map((delay) => toTimestamp(now + delay));
  }
  // After a late wake-up both retries are overdue, and would otherwise run in the same instant.
  return entry.retryTimes.map((time) => toTimestamp(Math.max(Date.parse(time), now + MINUTE_MS)));
}

export function finishAttempt(entry: LogEntry, result: AttemptResult, now: number): LogEntry {
  const retryTimes = getRemainingRetryTimes(entry, result, now);
  const finishedEntry = { ...entry, sendStartedAt: null, retryTimes };
  return result === "sent"
    ? { ...finishedEntry, smsStatus: "sent" }
    : { ...finishedEntry, smsStatus: "failed", smsError: result, isManualSend: false };
}
