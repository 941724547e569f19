/** Runs the app's one background task, also while the app is closed. Every setter is idempotent. */
export interface Scheduler {
  /** Must be called while the entry file loads. Runs of `task` may overlap. */
  defineTask(task: () => Promise<void>): void;
  /** Sets whether the task runs about every 15 minutes, as a fallback for the other triggers. */
  setPeriodicRunEnabled(isEnabled: boolean): Promise<void>;
  /** Runs the task at `time` (epoch ms), replacing the previous alarm. `null` cancels. Android only. */
  setAlarm(time: number | null): Promise<void>;
  /**
   * Runs the task when the phone is online, no earlier than `earliestTime` (epoch ms), replacing
   * the previous request. `null` cancels. It never stops a run in progress. Android only.
   */
  setNetworkTrigger(earliestTime: number | null): Promise<void>;
}
