import type { CallLogRow } from "@/domain/callLog";

/** The phone's calls. Android only. */
export interface CallEvents {
  /** Returns the rows of every type that started at or after `since` (epoch ms), in any order. */
  readCallLog(since: number): Promise<CallLogRow[]>;
  /**
   * Sets whether a phone-state change, a call log change, a reboot or an app update runs the
   * scheduler's task. Idempotent.
   */
  setMonitoringEnabled(isEnabled: boolean): Promise<void>;
}
