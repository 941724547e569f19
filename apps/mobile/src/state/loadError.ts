export type LoadErrorReason = "unreadable" | "newer_format";

/** Stored data that this release cannot open. Repeating the read does not help. */
export class LoadError extends Error {
  readonly reason: LoadErrorReason;

  constructor(reason: LoadErrorReason, message: string) {
    super(message);
    this.name = "LoadError";
    this.reason = reason;
  }
}
