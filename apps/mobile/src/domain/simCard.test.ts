import { PERSONAL_SIM, WORK_SIM } from "@test/fakes/fakeDevice";

import { getHomeRegion, selectSimCard } from "./simCard";

describe("selectSimCard for a call that names no SIM", () => {
  it.each([
    ["the default of two SIMs", [WORK_SIM, PERSONAL_SIM], PERSONAL_SIM],
    ["the only SIM", [WORK_SIM], WORK_SIM],
    [
      "none of two SIMs without a default",
      [WORK_SIM, { ...PERSONAL_SIM, isDefaultForSms: false }],
      { errorCode: "no_default_sim" },
    ],
    ["none on a phone without a SIM", [], { errorCode: "no_sim" }],
  ])("selects %s", (_description, simCards, expected) => {
    expect(selectSimCard(simCards, null)).toEqual(expected);
  });
});

describe("getHomeRegion", () => {
  it("prefers the SIM's region to the locale's", () => {
    expect(getHomeRegion([PERSONAL_SIM], "BE")).toBe("US");
  });

  it("uses the locale's region without a SIM", () => {
    expect(getHomeRegion([], "BE")).toBe("BE");
  });
});
