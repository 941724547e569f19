import type { RadioErrorCode } from "@/domain/logEntry";

export class SmsSendError extends Error {
  /** The string that is stored in the log entry's `smsError`. */
  readonly code: RadioErrorCode;

  constructor(code: RadioErrorCode, options?: ErrorOptions) {
    super(`SMS send failed with code "${code}"`, options);
    this.name = "SmsSendError";
    this.code = code;
  }
}

/** Android only. */
export interface SmsSender {
  /**
   * Resolves when the radio has confirmed every part, else rejects with an `SmsSendError`. Its code
   * is `unconfirmed` whenever a part may have left the phone; every other code is safe to retry.
   */
  send(number: string, text: string, subscriptionId: number): Promise<"sent">;
}
