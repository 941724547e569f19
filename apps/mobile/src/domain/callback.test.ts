import { buildLogEntry, OTHER_CALLER, START_TIME } from "@test/builders";

import { listCallbacks } from "./callback";
import type { LogEntry } from "./logEntry";
import { HOUR_MS, toTimestamp } from "./time";

function buildCall(ageHours: number, overrides: Partial<LogEntry> = {}) {
  return buildLogEntry({ callAt: toTimestamp(START_TIME - ageHours * HOUR_MS), ...overrides });
}

function getCallCounts(entries: LogEntry[]) {
  return listCallbacks(entries, () => null, START_TIME).map((callback) => callback.callCount);
}

describe("listCallbacks", () => {
  it("has one callback per number, with its count of calls", () => {
    expect(
      getCallCounts([buildCall(1), buildCall(2, { number: OTHER_CALLER }), buildCall(3)]),
    ).toEqual([2, 1]);
  });

  it("leaves out calls older than 7 days", () => {
    expect(getCallCounts([buildCall(167), buildCall(169)])).toEqual([1]);
  });

  it("leaves out hidden callers", () => {
    expect(getCallCounts([buildCall(1, { number: "" })])).toEqual([]);
  });

  it("leaves out a caller who has since been blocked", () => {
    expect(listCallbacks([buildCall(1)], () => "blocked", START_TIME)).toEqual([]);
  });

  it("counts only the calls after the last one that was followed up", () => {
    expect(getCallCounts([buildCall(1), buildCall(2, { followUp: "done" }), buildCall(3)])).toEqual(
      [1],
    );
  });
});
