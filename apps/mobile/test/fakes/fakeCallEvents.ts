import type { CallLogRow } from "@/domain/callLog";
import type { CallEvents } from "@/services/callEvents";

export class FakeCallEvents implements CallEvents {
  rows: CallLogRow[] = [];
  isMonitoring = false;

  async readCallLog(since: number): Promise<CallLogRow[]> {
    return this.rows.filter((row) => row.startedAt >= since);
  }

  async setMonitoringEnabled(isEnabled: boolean): Promise<void> {
    this.isMonitoring = isEnabled;
  }
}
