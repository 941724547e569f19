import { buildLogEntry, START_TIME } from "@test/builders";
import { PERSONAL_SIM } from "@test/fakes/fakeDevice";

import { countUnreceivedAlerts, findBackgroundRisks, type BackgroundState } from "./health";
import type { LogEntry } from "./logEntry";
import { DAY_MS, HOUR_MS, toTimestamp } from "./time";

const TWO_DAYS_AGO = START_TIME - 2 * DAY_MS;

const HEALTHY_STATE: BackgroundState = {
  powerStatus: { batteryUse: "unrestricted", canHibernate: false },
  simCards: [PERSONAL_SIM],
  disabledSubscriptionIds: [],
  automationEnabledAt: TWO_DAYS_AGO,
  lastBackgroundRunAt: START_TIME - HOUR_MS,
};

describe("findBackgroundRisks", () => {
  it.each<[Partial<BackgroundState>, string[]]>([
    [{}, []],
    [{ disabledSubscriptionIds: [1] }, ["sims_disabled"]],
    [{ simCards: [] }, ["no_sim"]],
    [{ powerStatus: { batteryUse: "optimized", canHibernate: false } }, ["battery_optimized"]],
    [
      { powerStatus: { batteryUse: "restricted", canHibernate: true } },
      ["battery_restricted", "hibernation"],
    ],
    [{ lastBackgroundRunAt: null }, ["not_running"]],
    [{ lastBackgroundRunAt: TWO_DAYS_AGO, automationEnabledAt: START_TIME }, []],
    [{ lastBackgroundRunAt: TWO_DAYS_AGO, automationEnabledAt: null }, []],
  ])("for %j finds %j", (changes, expected) => {
    expect(findBackgroundRisks({ ...HEALTHY_STATE, ...changes }, START_TIME)).toEqual(expected);
  });
});

describe("countUnreceivedAlerts", () => {
  it.each<[string, number, Partial<LogEntry>]>([
    ["that is unreceived after a day", 1, {}],
    ["that is less than a day old", 0, { callAt: toTimestamp(START_TIME - 23 * HOUR_MS) }],
    ["that was received", 0, { alertReceivedAt: toTimestamp(START_TIME) }],
    ["for an earlier assistant", 0, { assistantLabel: "Old desk" }],
  ])("counts an alert %s as %i", (_description, expected, changes) => {
    const entry = buildLogEntry({
      callAt: toTimestamp(TWO_DAYS_AGO),
      alertStatus: "sent",
      assistantLabel: "Front desk",
      ...changes,
    });
    expect(countUnreceivedAlerts([entry], "Front desk", START_TIME)).toBe(expected);
  });
});
