import type { Clock } from "@/services/services";

/** Reads `offsetMs` ahead of a base time, which tests fix and the preview leaves running. */
export class FakeClock implements Clock {
  offsetMs = 0;
  private readonly getBaseTime: () => number;

  constructor(getBaseTime: () => number) {
    this.getBaseTime = getBaseTime;
  }

  now(): number {
    return this.getBaseTime() + this.offsetMs;
  }

  setTime(time: number): void {
    this.offsetMs = time - this.getBaseTime();
  }
}
