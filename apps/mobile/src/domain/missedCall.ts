import { identifyCaller } from "./caller";
import type { CallLogRow } from "./callLog";
import type { Contact } from "./contact";
import type { LogEntry, MessageKind, SkipStatus } from "./logEntry";
import { renderMessage } from "./message";
import { getCallerMembership } from "./numberList";
import { isNumberInRegion, isSafeToText } from "./phoneNumber";
import { decideAlertStatus, type OwnerRules } from "./queuedWork";
import { isDuplicateCall, isRateLimitReached, type ReplyRecord } from "./replyHistory";
import { isAfterHours, isSimDisabled, MESSAGE_SETTINGS, type Settings } from "./settings";
import type { SimCard } from "./simCard";
import { HOUR_MS, toTimestamp } from "./time";

const MAX_REPLY_DELAY_MS = HOUR_MS;

interface CallContext extends OwnerRules {
  now: number;
  homeRegion: string;
  simCards: readonly SimCard[];
  contacts: readonly Contact[];
  recentReplies: readonly ReplyRecord[];
}

/** The entry of a hidden caller, which every other entry extends. */
function createBaseEntry(id: string, call: CallLogRow, now: number): LogEntry {
  return {
    id,
    callAt: toTimestamp(call.startedAt),
    loggedAt: toTimestamp(now),
    number: "",
    alternateNumber: null,
    name: null,
    isContact: false,
    isPrivate: false,
    subscriptionId: call.subscriptionId,
    followUp: null,
    messageKind: "unknown",
    text: "",
    smsStatus: "skipped_no_number",
    smsError: null,
    queuedAt: toTimestamp(now),
    attempts: 0,
    sendStartedAt: null,
    lastAttemptAt: null,
    retryTimes: [],
    isManualSend: false,
    alertStatus: "none",
    assistantLabel: null,
    alertReceivedAt: null,
    alertHandledAt: null,
  };
}

function selectMessageKind(call: CallLogRow, isContact: boolean, settings: Settings): MessageKind {
  if (isAfterHours(settings, call.startedAt) && settings.repliesAfterHours) return "after_hours";
  return isContact ? "known" : "unknown";
}

/** A number is foreign to the SIM that would pay for the reply. */
function isForeignNumber(call: CallLogRow, number: string, context: CallContext): boolean {
  const calledSim = context.simCards.find((sim) => sim.subscriptionId === call.subscriptionId);
  return !isNumberInRegion(number, calledSim?.region ?? context.homeRegion);
}

function findSkipStatus(
  call: CallLogRow,
  number: string,
  isContact: boolean,
  context: CallContext,
): SkipStatus | null {
  const { settings, recentReplies, now } = context;
  if (!isSafeToText(number)) return "skipped_unsafe_number";
  if (isDuplicateCall(recentReplies, { ...call, number }, now)) return "skipped_duplicate";
  if (isSimDisabled(settings, call.subscriptionId)) return "skipped_sim";
  if (!settings.repliesToForeignNumbers && !isContact && isForeignNumber(call, number, context)) {
    return "skipped_foreign";
  }
  if (!settings.repliesAfterHours && isAfterHours(settings, call.startedAt))
    return "skipped_after_hours";
  if (now - call.startedAt > MAX_REPLY_DELAY_MS) return "skipped_expired";
  if (isRateLimitReached(recentReplies, now)) return "skipped_rate_limit";
  return null;
}

/**
 * The order of handling. Returns the call's log entry, whose `pending` statuses queue its text and
 * its alert, or `null` when the call must not be logged.
 */
export function createLogEntry(
  entryId: string,
  call: CallLogRow,
  context: CallContext,
): LogEntry | null {
  const { settings, homeRegion } = context;
  if (!settings.automationOn) return null;

  const { contact, ...caller } = identifyCaller(call, context.contacts, homeRegion);
  const baseEntry = createBaseEntry(entryId, call, context.now);
  if (caller.number === "") return baseEntry;

  const membership = getCallerMembership(caller, context.getMembership);
  if (membership === "blocked") return null;

  const isContact = contact !== null;
  const messageKind = selectMessageKind(call, isContact, settings);
  const text = renderMessage(settings[MESSAGE_SETTINGS[messageKind]], contact?.firstName ?? null);
  const smsStatus = findSkipStatus(call, caller.number, isContact, context) ?? "pending";

  const alertStatus = decideAlertStatus(settings, membership, isContact);

  return {
    ...baseEntry,
    ...caller,
    name: contact?.name ?? null,
    isContact,
    isPrivate: membership === "private",
    messageKind,
    text,
    smsStatus,
    alertStatus,
    assistantLabel: alertStatus === "pending" ? settings.assistantLabel : null,
  };
}
