import * as Linking from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";

import { getTelephony } from "../../../modules/telephony";
import { device } from "./device";

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock("../../../modules/telephony");

beforeEach(() => jest.clearAllMocks());

it("supports owner mode on Android", () => {
  expect(device.supportsOwnerMode).toBe(true);
});

it.each([
  ["BE", "BE"],
  ["419", null],
  [null, null],
])("converts the locale region %s to %s", (regionCode, expectedRegion) => {
  getLocales.mockReturnValue([{ regionCode }]);

  expect(device.getLocaleRegion()).toBe(expectedRegion);
});

it.each([
  [true, true],
  [false, false],
  [null, false],
])("converts the 24-hour setting %s to %s", (uses24hourClock, expectedValue) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(device.uses24HourClock()).toBe(expectedValue);
});

it("opens App info without the Android-only module", async () => {
  await device.openSettings("appInfo");

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(getTelephony).not.toHaveBeenCalled();
});

it("opens an Android settings page through the native module", async () => {
  const openSettings = jest.fn();
  getTelephony.mockReturnValue({ openSettings });

  await device.openSettings("hibernation");

  expect(openSettings).toHaveBeenCalledWith("hibernation");
});
