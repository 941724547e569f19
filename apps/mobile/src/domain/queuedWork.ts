import type { AlertStatus, CancellationCode, LogEntry } from "./logEntry";
import { getCallerMembership, type ListMembership, type MembershipLookup } from "./numberList";
import { getNextAttemptTime } from "./replyAttempt";
import type { Settings } from "./settings";
import { DAY_MS } from "./time";

const ALERT_LIFETIME_MS = DAY_MS;

export interface OwnerRules {
  settings: Settings;
  getMembership: MembershipLookup;
}

export function isSimDisabled(settings: Settings, subscriptionId: number | null): boolean {
  return subscriptionId !== null && settings.disabledSubscriptionIds.includes(subscriptionId);
}

/** Returns `pending` if the assistant may hear of this caller. */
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

function findCancellationCode(
  entry: LogEntry,
  settings: Settings,
  membership: ListMembership,
): CancellationCode | null {
  if (membership === "blocked") return "number_blocked";
  if (entry.isManualSend) return null;
  if (membership === "unreadable") return "list_unreadable";
  if (!settings.automationOn) return "automation_off";
  if (isSimDisabled(settings, entry.subscriptionId)) return "sim_disabled";
  return entry.followUp === "call" && entry.attempts > 0 ? "call_returned" : null;
}

function reviseText(entry: LogEntry, { settings, getMembership }: OwnerRules): LogEntry {
  if (getNextAttemptTime(entry) === null) return entry;
  const smsError = findCancellationCode(entry, settings, getCallerMembership(entry, getMembership));
  if (smsError === null) return entry;
  return { ...entry, smsStatus: "failed", smsError, retryTimes: [], isManualSend: false };
}

function reviseAlert(entry: LogEntry, rules: OwnerRules, now: number): LogEntry {
  if (entry.alertStatus !== "pending") return entry;
  const membership = getCallerMembership(entry, rules.getMembership);
  const alertStatus = decideAlertStatus(rules.settings, membership, entry.isContact);
  if (alertStatus !== "pending") {
    return { ...entry, alertStatus, isPrivate: membership === "private" };
  }
  const isExpired = now - Date.parse(entry.loggedAt) >= ALERT_LIFETIME_MS;
  return isExpired ? { ...entry, alertStatus: "failed" } : entry;
}

/** Cancels the entry's queued text and alert if `rules` no longer allow them, else returns `entry`. */
export function reviseEntry(entry: LogEntry, rules: OwnerRules, now: number): LogEntry {
  return reviseAlert(reviseText(entry, rules), rules, now);
}

/** Returns the entries that `reviseEntry` changes. */
export function reviseQueuedWork(
  entries: readonly LogEntry[],
  rules: OwnerRules,
  now: number,
): LogEntry[] {
  return entries.flatMap((entry) => {
    const revisedEntry = reviseEntry(entry, rules, now);
    return revisedEntry === entry ? [] : revisedEntry;
  });
}
