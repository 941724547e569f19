import * as v from "valibot";

export const MAX_LOG_ENTRY_COUNT = 5000;

const RADIO_ERROR_CODES = [
  "generic_failure",
  "radio_off",
  "no_service",
  "limit_exceeded",
  "permission_denied",
  "unconfirmed",
] as const;
const SIM_ERROR_CODES = ["sim_inactive", "no_sim", "no_default_sim"] as const;
const CANCELLATION_CODES = [
  "automation_off",
  "number_blocked",
  "list_unreadable",
  "call_returned",
  "sim_disabled",
  "expired",
] as const;

const SKIP_STATUSES = [
  "skipped_no_number",
  "skipped_unsafe_number",
  "skipped_duplicate",
  "skipped_sim",
  "skipped_foreign",
  "skipped_after_hours",
  "skipped_expired",
  "skipped_rate_limit",
] as const;

export const logEntrySchema = v.object({
  id: v.string(),
  callAt: v.string(),
  loggedAt: v.string(),
  /** Empty for a hidden caller. */
  number: v.string(),
  alternateNumber: v.nullable(v.string()),
  name: v.nullable(v.string()),
  isContact: v.boolean(),
  isPrivate: v.boolean(),
  /** The SIM that was called. */
  subscriptionId: v.nullable(v.number()),
  /** How the owner followed the call up: by a connected call, or by marking it as done. */
  followUp: v.nullable(v.picklist(["call", "done"])),

  messageKind: v.picklist(["known", "unknown", "after_hours"]),
  text: v.string(),
  smsStatus: v.picklist(["pending", "sent", "failed", ...SKIP_STATUSES]),
  smsError: v.nullable(
    v.picklist([...RADIO_ERROR_CODES, ...SIM_ERROR_CODES, ...CANCELLATION_CODES]),
  ),
  /** When the call was logged, or the owner last asked to send its text. */
  queuedAt: v.string(),
  attempts: v.number(),
  /** Set from just before an attempt until its result is stored. */
  sendStartedAt: v.nullable(v.string()),
  lastAttemptAt: v.nullable(v.string()),
  /** The due times of the remaining automatic retries, earliest first. */
  retryTimes: v.array(v.string()),
  /** The owner asked for the pending or successful attempt. */
  isManualSend: v.boolean(),

  alertStatus: v.picklist(["none", "pending", "sent", "failed", "withheld_private"]),
  /** The assistant for whom the alert was queued. */
  assistantLabel: v.nullable(v.string()),
  alertReceivedAt: v.nullable(v.string()),
  alertHandledAt: v.nullable(v.string()),
});

export type LogEntry = v.InferOutput<typeof logEntrySchema>;
export type MessageKind = LogEntry["messageKind"];
export type SmsStatus = LogEntry["smsStatus"];
export type SkipStatus = (typeof SKIP_STATUSES)[number];
export type AlertStatus = LogEntry["alertStatus"];
export type RadioErrorCode = (typeof RADIO_ERROR_CODES)[number];
export type SimErrorCode = (typeof SIM_ERROR_CODES)[number];
export type CancellationCode = (typeof CANCELLATION_CODES)[number];
