import { groupByDay } from "./dayGroups";

describe("groupByDay", () => {
  it("starts a group at each local midnight", () => {
    const times = ["2027-01-07T09:00", "2027-01-07T00:00", "2027-01-06T23:59"];
    const records = times.map((time) => ({ id: time, callAt: new Date(time).toISOString() }));

    expect(groupByDay(records)).toMatchObject([
      { isFirst: true, isLast: false },
      { isFirst: false, isLast: true },
      { isFirst: true, isLast: true },
    ]);
  });
});
