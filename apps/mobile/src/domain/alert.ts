import * as v from "valibot";

import type { LogEntry } from "./logEntry";

export const MAX_RECEIVED_ALERT_COUNT = 5000;
const MAX_RELAY_TEXT_LENGTH = 200;
/** The relay rejects control characters and unpaired surrogates. */
const UNSENDABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;

export interface AlertPayload {
  /** The log entry's id, which makes a retry idempotent. */
  id: string;
  ownerLabel: string;
  /** `null` only in a test alert. */
  number: string | null;
  name: string | null;
  callAt: string;
  isTest: boolean;
}

/** What the assistant has done with an alert. */
export interface AlertReceipt {
  id: string;
  receivedAt: string | null;
  handledAt: string | null;
}

export const receivedAlertSchema = v.object({
  id: v.string(),
  receivedAt: v.string(),
  ownerLabel: v.string(),
  number: v.nullable(v.string()),
  name: v.nullable(v.string()),
  callAt: v.string(),
  isTest: v.boolean(),
  isRead: v.boolean(),
  /** `unreported`: marked as handled on this phone, and the relay does not know yet. */
  handledStatus: v.picklist(["open", "unreported", "reported"]),
});

export type ReceivedAlert = v.InferOutput<typeof receivedAlertSchema>;

/** Makes a name or label acceptable to the relay. Shortens by code point, to keep emoji whole. */
export function sanitizeLabel(text: string): string {
  const singleLine = text.replace(UNSENDABLE_CHARACTERS, " ").replace(/\s+/g, " ").trim();
  return Array.from(singleLine).slice(0, MAX_RELAY_TEXT_LENGTH).join("").trim();
}

export function createAlertPayload(entry: LogEntry, ownerLabel: string): AlertPayload {
  const name = sanitizeLabel(entry.name ?? "");
  return {
    id: entry.id,
    ownerLabel,
    number: entry.number,
    name: name === "" ? null : name,
    callAt: entry.callAt,
    isTest: false,
  };
}
