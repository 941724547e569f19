import { copyMondayTimes, DEFAULT_WEEKLY_HOURS, isWithinHours } from "./replyHours";

function buildSaturdayHours(startHour: number, endHour: number) {
  return DEFAULT_WEEKLY_HOURS.map((_, weekday) => ({
    isOpen: weekday === 6,
    startMinute: startHour * 60,
    endMinute: endHour * 60,
  }));
}

describe("isWithinHours", () => {
  it.each([
    ["2027-01-07T08:59", false],
    ["2027-01-07T09:00", true],
    ["2027-01-07T16:59", true],
    ["2027-01-07T17:00", false],
    ["2027-01-09T12:00", false],
  ])("with weekdays from 09:00 to 17:00, at %s is %s", (time, expected) => {
    expect(isWithinHours(DEFAULT_WEEKLY_HOURS, Date.parse(time))).toBe(expected);
  });

  it.each([
    ["2027-01-09T01:00", false],
    ["2027-01-09T23:00", true],
    ["2027-01-10T05:59", true],
    ["2027-01-10T06:00", false],
  ])("with Saturday from 22:00 past midnight, at %s is %s", (time, expected) => {
    expect(isWithinHours(buildSaturdayHours(22, 6), Date.parse(time))).toBe(expected);
  });

  it.each([
    ["2027-03-14T05:59-04:00", true],
    ["2027-03-14T06:00-04:00", false],
    ["2027-11-07T05:59-05:00", true],
    ["2027-11-07T06:00-05:00", false],
  ])("across a daylight-saving change, at %s is %s", (time, expected) => {
    expect(isWithinHours(buildSaturdayHours(22, 6), Date.parse(time))).toBe(expected);
  });

  it("treats equal start and end times as 24 hours", () => {
    expect(isWithinHours(buildSaturdayHours(0, 0), Date.parse("2027-01-09T23:59"))).toBe(true);
  });
});

describe("copyMondayTimes", () => {
  it("changes a closed day's times without opening it", () => {
    const weeklyHours = DEFAULT_WEEKLY_HOURS.with(1, {
      isOpen: true,
      startMinute: 60,
      endMinute: 120,
    });
    expect(copyMondayTimes(weeklyHours)[0]).toEqual({
      isOpen: false,
      startMinute: 60,
      endMinute: 120,
    });
  });
});
