import * as ExpoNotifications from "expo-notifications";

import { getTelephony } from "../../../modules/telephony";
import { permissions } from "./permissions";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock("../../../modules/telephony");
jest.useFakeTimers();

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const DENIED = { status: "denied", granted: false, canAskAgain: true };
const BLOCKED = { status: "denied", granted: false, canAskAgain: false };
const DISABLED_IN_SETTINGS = { status: "denied", granted: true, canAskAgain: true };

describe("a runtime permission", () => {
  it.each(["phoneState", "callLog", "sendSms", "contacts"])(
    "reads the state of %s",
    async (name) => {
      getTelephony.mockReturnValue({
        isPermissionGranted: async (permission) => permission === name,
      });

      expect(await permissions.isGranted(name)).toBe(true);
    },
  );

  it.each([
    ["granted", GRANTED],
    ["denied", DENIED],
    ["blocked", BLOCKED],
  ])("is %s after the response %j", async (expectedResult, response) => {
    getTelephony.mockReturnValue({ requestPermission: async () => response });

    expect(await permissions.requestPermission("sendSms")).toBe(expectedResult);
  });
});

describe("the notification permission", () => {
  it.each([
    [true, GRANTED],
    [false, DENIED],
    [false, DISABLED_IN_SETTINGS],
  ])("reads as %s from the response %j", async (expectedValue, response) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await permissions.isGranted("notifications")).toBe(expectedValue);
  });

  it.each([
    ["granted", GRANTED],
    ["denied", DENIED],
    ["blocked", DISABLED_IN_SETTINGS],
  ])("is %s after the response %j", async (expectedResult, response) => {
    ExpoNotifications.requestPermissionsAsync.mockResolvedValue(response);

    expect(await permissions.requestPermission("notifications")).toBe(expectedResult);
  });
});

describe("a special access", () => {
  function mockSystemActivity({ isAccepted, durationMs }) {
    const grantedAccesses = new Set();
    getTelephony.mockReturnValue({
      isSpecialAccessGranted: async (access) => grantedAccesses.has(access),
      requestSpecialAccess: async (access) => {
        await jest.advanceTimersByTimeAsync(durationMs);
        if (isAccepted) grantedAccesses.add(access);
      },
    });
  }

  it.each(["callScreening", "dndAccess"])("is granted when the user accepts %s", async (name) => {
    mockSystemActivity({ isAccepted: true, durationMs: 3_000 });

    expect(await permissions.requestPermission(name)).toBe("granted");
  });

  it.each(["callScreening", "dndAccess"])("is denied when the user refuses %s", async (name) => {
    mockSystemActivity({ isAccepted: false, durationMs: 3_000 });

    expect(await permissions.requestPermission(name)).toBe("denied");
  });

  it("is blocked when the system refuses the role without a dialog", async () => {
    mockSystemActivity({ isAccepted: false, durationMs: 100 });

    expect(await permissions.requestPermission("callScreening")).toBe("blocked");
  });
});
