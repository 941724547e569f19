import type { ScreeningRules, SystemCallFilter } from "@/domain/screening";

/** The native call-screening service, which decides from its own copy of the rules. Android only. */
export interface CallScreening {
  /** Durably replaces the stored rules. `null` erases them and the emergency suspension. */
  setRules(rules: ScreeningRules | null): Promise<void>;
  /** Returns when the last emergency call's suspension ends or ended (epoch ms), if there was one. */
  getSilencingSuspendedUntil(): Promise<number | null>;
  /** Returns whose calls the phone's own Do Not Disturb lets ring now. Needs `dndAccess`. */
  getSystemCallFilter(): Promise<SystemCallFilter>;
}
