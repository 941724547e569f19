import { normalizePhoneNumber } from "@/domain/phoneNumber";
import type { ScreeningRules, SystemCallFilter } from "@/domain/screening";
import { HOUR_MS } from "@/domain/time";
import type { CallScreening } from "@/services/callScreening";

export class FakeCallScreening implements CallScreening {
  rules: ScreeningRules | null = null;
  silencingSuspendedUntil: number | null = null;
  systemCallFilter: SystemCallFilter = "everyone";

  async setRules(rules: ScreeningRules | null): Promise<void> {
    this.rules = rules;
    if (rules === null) this.silencingSuspendedUntil = null;
  }

  async getSilencingSuspendedUntil(): Promise<number | null> {
    return this.silencingSuspendedUntil;
  }

  async getSystemCallFilter(): Promise<SystemCallFilter> {
    return this.systemCallFilter;
  }

  recordEmergencyCall(now: number): void {
    this.silencingSuspendedUntil = now + 2 * HOUR_MS;
  }

  /** Decides from the stored rules alone, as the native service does. */
  shouldSilenceCall(callerId: string, now: number): boolean {
    if (!this.rules?.isEnabled || now < (this.silencingSuspendedUntil ?? 0)) return false;
    const number = normalizePhoneNumber(callerId, this.rules.region);
    return number === null || !this.rules.allowedNumbers.includes(number);
  }
}
