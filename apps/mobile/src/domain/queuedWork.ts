import type { AlertStatus, CancellationCode, LogEntry } from "./logEntry";
import { getCallerMembership, type ListMembership, type MembershipLookup } from "./numberList";
import { isTextQueued } from "./replyAttempt";
import { isSimDisabled, type Settings } from "./settings";
import { DAY_MS } from "./time";

const MAX_QUEUE_DURATION_MS = DAY_MS;

export interface OwnerRules {
  settings: Settings;
  getMembership: MembershipLookup;
}

/** Returns `pending` if the settings and `membership` allow an alert. */
export function decideAlertStatus(
  settings: Settings,
  membership: ListMembership,
  isContact: boolean,
): AlertStatus {
  const { automationOn, assistantToken, alertScope } = settings;
  const isInScope = alertScope === "all" || alertScope === (isContact ? "known" : "unknown");
  if (!automationOn || assistantToken === null || !isInScope) return "none";
  if (membership === "blocked" || membership === "unreadable") return "none";
  return membership === "private" ? "withheld_private" : "pending";
}

function isExpired(queuedAt: string, now: number): boolean {
  return now - Date.parse(queuedAt) >= MAX_QUEUE_DURATION_MS;
}

function findCancellationCode(
  entry: LogEntry,
  settings: Settings,
  membership: ListMembership,
  now: number,
): CancellationCode | null {
  if (membership === "blocked") return "number_blocked";
  if (isExpired(entry.queuedAt, now)) return "expired";
  if (entry.isManualSend) return null;
  if (membership === "unreadable") return "list_unreadable";
  if (!settings.automationOn) return "automation_off";
  if (isSimDisabled(settings, entry.subscriptionId)) return "sim_disabled";
  return entry.followUp === "call" && entry.attempts > 0 ? "call_returned" : null;
}

function applyTextRules(
  entry: LogEntry,
  { settings, getMembership }: OwnerRules,
  now: number,
): LogEntry {
  if (!isTextQueued(entry)) return entry;
  const smsError = findCancellationCode(
    entry,
    settings,
    getCallerMembership(entry, getMembership),
    now,
  );
  if (smsError === null) return entry;
  return { ...entry, smsStatus: "failed", smsError, retryTimes: [], isManualSend: false };
}

function applyAlertRules(entry: LogEntry, rules: OwnerRules, now: number): LogEntry {
  if (entry.alertStatus !== "pending") return entry;
  const membership = getCallerMembership(entry, rules.getMembership);
  const alertStatus = decideAlertStatus(rules.settings, membership, entry.isContact);
  if (alertStatus !== "pending") {
    return { ...entry, alertStatus, isPrivate: membership === "private" };
  }
  return isExpired(entry.loggedAt, now) ? { ...entry, alertStatus: "failed" } : entry;
}

/** Cancels the entry's queued text and alert if `rules` no longer allow them, else returns `entry`. */
export function applyCancellationRules(entry: LogEntry, rules: OwnerRules, now: number): LogEntry {
  return applyAlertRules(applyTextRules(entry, rules, now), rules, now);
}

/** Returns the entries that `applyCancellationRules` changes. */
export function findCancelledEntries(
  entries: readonly LogEntry[],
  rules: OwnerRules,
  now: number,
): LogEntry[] {
  return entries.flatMap((entry) => {
    const checkedEntry = applyCancellationRules(entry, rules, now);
    return checkedEntry === entry ? [] : checkedEntry;
  });
}
