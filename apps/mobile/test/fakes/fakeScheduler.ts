import type { Scheduler } from "@/services/scheduler";

export class FakeScheduler implements Scheduler {
  alarmTime: number | null = null;
  networkTriggerTime: number | null = null;
  isPeriodicRunEnabled = false;
  private task: (() => Promise<void>) | null = null;

  defineTask(task: () => Promise<void>): void {
    this.task = task;
  }

  async setPeriodicRunEnabled(isEnabled: boolean): Promise<void> {
    this.isPeriodicRunEnabled = isEnabled;
  }

  async setAlarm(time: number | null): Promise<void> {
    this.alarmTime = time;
  }

  async setNetworkTrigger(earliestTime: number | null): Promise<void> {
    this.networkTriggerTime = earliestTime;
  }

  runTask(): Promise<void> {
    if (this.task === null) throw new Error("runTask was called before defineTask");
    return this.task();
  }

  /** Removes the earliest trigger that is due by `endTime` and returns its time, if there is one. */
  takeDueTrigger(endTime: number, isOnline: boolean): number | null {
    const alarmTime = this.alarmTime ?? Infinity;
    const networkTime = isOnline ? (this.networkTriggerTime ?? Infinity) : Infinity;
    const triggerTime = Math.min(alarmTime, networkTime);
    if (triggerTime > endTime) return null;
    if (triggerTime === alarmTime) this.alarmTime = null;
    else this.networkTriggerTime = null;
    return triggerTime;
  }
}
