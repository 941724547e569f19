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
