import { getTelephony } from "../../../modules/telephony";
import { callScreening } from "./callScreening";

jest.mock("../../../modules/telephony");

it.each([{ isEnabled: true, region: "US", allowedNumbers: ["+12025550143"] }, null])(
  "passes the rules %j to the native store",
  async (rules) => {
    const setScreeningRules = jest.fn();
    getTelephony.mockReturnValue({ setScreeningRules });

    await callScreening.setRules(rules);

    expect(setScreeningRules).toHaveBeenCalledWith(rules);
  },
);

it("rejects when the rules cannot be stored", async () => {
  const error = new Error("commit() returned false");
  getTelephony.mockReturnValue({ setScreeningRules: jest.fn().mockRejectedValue(error) });

  await expect(callScreening.setRules(null)).rejects.toBe(error);
});

it("returns the end of the emergency suspension", async () => {
  getTelephony.mockReturnValue({ getSilencingSuspendedUntil: async () => 7_200_000 });

  expect(await callScreening.getSilencingSuspendedUntil()).toBe(7_200_000);
});

it("returns the system's call filter", async () => {
  getTelephony.mockReturnValue({ getSystemCallFilter: async () => "starred" });

  expect(await callScreening.getSystemCallFilter()).toBe("starred");
});
