import { createMembershipLookup, getCallerMembership, type ListName } from "./numberList";

function buildLookup(listsByNumber: Record<string, ListName>) {
  return createMembershipLookup(
    Object.entries(listsByNumber).map(([number, list]) => ({
      id: number,
      list,
      number,
      name: null,
      addedAt: "",
    })),
  );
}

describe("createMembershipLookup", () => {
  it.each([
    ["without its area code", "+12025550143", "5550143"],
    ["without its plus sign", "+447400123456", "447400123456"],
    ["whose calling code was read as an area code", "+33612345678", "+4933612345678"],
    ["with Argentina's mobile prefix", "+541123456789", "+5491123456789"],
  ])("finds a listed number %s", (_description, listedNumber, callerNumber) => {
    expect(buildLookup({ [listedNumber]: "private" })(callerNumber)).toBe("private");
  });

  it.each([
    ["area code", "+14155550143"],
    ["country code", "+912025550143"],
  ])("does not match a number with another %s", (_description, callerNumber) => {
    expect(buildLookup({ "+12025550143": "blocked" })(callerNumber)).toBeNull();
  });

  it("does not match a valid number that only ends with the listed one", () => {
    expect(buildLookup({ "+49891234567": "blocked" })("+4917891234567")).toBeNull();
  });

  it("keeps a number private when another form of it is whitelisted", () => {
    const getMembership = buildLookup({
      "+541123456789": "private",
      "+5491123456789": "whitelist",
    });
    expect(getMembership("+5491123456789")).toBe("private");
  });
});

describe("getCallerMembership", () => {
  it("treats a caller as private if either reading of their number is", () => {
    const caller = { number: "+912025550143", alternateNumber: "+12025550143" };
    const lookup = buildLookup({
      [caller.number]: "whitelist",
      [caller.alternateNumber]: "private",
    });
    expect(getCallerMembership(caller, lookup)).toBe("private");
  });
});
