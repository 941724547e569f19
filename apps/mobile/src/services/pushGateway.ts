import type { AlertPayload, AlertReceipt } from "@/domain/alert";

/**
 * - `unavailable`: no network, a timeout, 408, 429 or 5xx. The request can be repeated.
 * - `rejected`: any other 4xx. For an owner, the pairing code is not recognised.
 * - `unauthorized`: the relay does not know this assistant device.
 */
export type RelayErrorKind = "unavailable" | "rejected" | "unauthorized";

export class RelayError extends Error {
  readonly kind: RelayErrorKind;

  constructor(kind: RelayErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "RelayError";
    this.kind = kind;
  }
}

export function isRelayError(error: unknown, kind: RelayErrorKind): boolean {
  return error instanceof RelayError && error.kind === kind;
}

export type AlertHandler = (alert: AlertPayload) => Promise<void>;

/** The relay between an owner and an assistant. A failed request rejects with a `RelayError`. */
export interface PushGateway {
  /** Owner: resolves when the relay has stored the alert for the pairing code `token`. */
  send(token: string, payload: AlertPayload): Promise<void>;
  /** Owner: returns a receipt for each known id. With no `ids`, it only verifies `token`. */
  getReceipts(token: string, ids: readonly string[]): Promise<AlertReceipt[]>;

  /**
   * Assistant: registers this device if needed and returns a new pairing code, which revokes the
   * previous one. The relay stores only a hash, so the caller must store the code.
   */
  getToken(): Promise<string>;
  /** Assistant: gives the relay this phone's push token. Also rejects when the phone has none. */
  syncPushToken(): Promise<void>;
  /** Assistant: sets the one handler that `fetchAlerts` calls. */
  onAlert(handler: AlertHandler): void;
  /** Assistant: passes each waiting alert to the handler, and acknowledges it after it resolves. */
  fetchAlerts(): Promise<void>;
  /** Assistant: tells the owners that these alerts are handled. */
  markHandled(ids: readonly string[]): Promise<void>;
  /** Assistant: deletes the registration, if any, and then the device secret. */
  unregisterDevice(): Promise<void>;
}
