import type { AlertPayload } from "@/domain/alert";
import type { Contact } from "@/domain/contact";
import type { LogEntry } from "@/domain/logEntry";

/** A Thursday, in the tests' time zone. */
export const START_TIME = Date.parse("2027-01-07T09:00:00");

export const CALLER = "+12025550143";
export const OTHER_CALLER = "+14155550188";

/** Returns a valid US number that differs for each `index`. */
export function createCallerNumber(index: number): string {
  return `+1312${2_000_000 + index}`;
}

export function buildContact(name = "Maya Okafor", ...numbers: string[]): Contact {
  return {
    name,
    firstName: name.split(" ")[0] ?? null,
    numbers: numbers.map((number) => ({ number, label: null })),
  };
}

export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  const callAt = overrides.callAt ?? new Date(START_TIME).toISOString();
  return {
    id: crypto.randomUUID(),
    callAt,
    loggedAt: callAt,
    number: CALLER,
    alternateNumber: null,
    name: null,
    isContact: false,
    isPrivate: false,
    subscriptionId: 1,
    followUp: null,
    messageKind: "unknown",
    text: "Sorry I missed your call. Text me what it's about and I'll get back to you.",
    smsStatus: "sent",
    smsError: null,
    queuedAt: callAt,
    attempts: 1,
    sendStartedAt: null,
    lastAttemptAt: callAt,
    retryTimes: [],
    isManualSend: false,
    alertStatus: "none",
    assistantLabel: null,
    alertReceivedAt: null,
    alertHandledAt: null,
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<AlertPayload> = {}): AlertPayload {
  return {
    id: crypto.randomUUID(),
    ownerLabel: "Dr. Alvarez",
    number: CALLER,
    name: null,
    callAt: new Date(START_TIME).toISOString(),
    isTest: false,
    ...overrides,
  };
}
