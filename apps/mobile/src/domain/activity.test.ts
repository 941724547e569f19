import { buildLogEntry } from "@test/builders";

import { countCallsByDay, countTextsToday } from "./activity";

const NOW = Date.parse("2027-03-15T10:00");

function buildEntryAt(localTime: string, overrides = {}) {
  return buildLogEntry({ callAt: new Date(localTime).toISOString(), ...overrides });
}

describe("countTextsToday", () => {
  it("counts from local midnight", () => {
    const entries = [buildEntryAt("2027-03-15T00:00"), buildEntryAt("2027-03-14T23:59")];
    expect(countTextsToday(entries, NOW).count).toBe(1);
  });

  it("leaves out a failed text", () => {
    expect(
      countTextsToday([buildEntryAt("2027-03-15T09:00", { smsStatus: "failed" })], NOW).count,
    ).toBe(0);
  });

  it("counts a text resent today for an earlier call", () => {
    const entry = buildEntryAt("2027-03-10T09:00", { lastAttemptAt: new Date(NOW).toISOString() });
    expect(countTextsToday([entry], NOW).count).toBe(1);
  });
});

describe("countCallsByDay", () => {
  it("counts 14 local days, across a daylight-saving change", () => {
    const times = [
      "2027-03-15T00:10",
      "2027-03-14T23:50",
      "2027-03-14T00:10",
      "2027-03-02T00:00",
      "2027-03-01T23:59",
    ];
    const days = countCallsByDay(
      times.map((time) => buildEntryAt(time)),
      NOW,
    );
    expect(days.map((day) => day.callCount)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2, 1]);
  });
});
