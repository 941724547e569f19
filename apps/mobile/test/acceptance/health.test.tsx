import { screen } from "@testing-library/react-native";

import { HOUR_MS } from "@/domain/time";

import { CALLER } from "../builders";
import { PERSONAL_SIM, WORK_SIM } from "../fakes/fakeDevice";
import { createOwnerPhone, type TestPhone } from "../testPhone";
import { fillField, launchApp, pressControl } from "./appDriver";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
});

it("reports no problem on a working phone", async () => {
  await phone.pairNewAssistant();
  await launchApp(phone, "/settings");
  await pressControl("Health check");

  expect(screen.getByText("Everything is in order.")).toBeOnTheScreen();
});

it.each([
  ["Battery use", "battery", { powerStatus: { batteryUse: "restricted", canHibernate: false } }],
  [
    "Pausing when unused",
    "hibernation",
    { powerStatus: { batteryUse: "unrestricted", canHibernate: true } },
  ],
  ["SIM", "sim", { simCards: [] }],
])("leads from Home's notice through %j to the %s settings", async (check, page, deviceState) => {
  Object.assign(phone.device, deviceState);
  await launchApp(phone);
  await pressControl("Fix");
  await pressControl(`Fix: ${check}`);

  expect(phone.device.openedSettingsPages).toEqual([page]);
});

it("grants a missing permission with one tap", async () => {
  phone.permissions.setGranted("callLog", false);
  await launchApp(phone, "/health");
  await pressControl("Grant: Permissions");

  expect(screen.getByText("Everything is in order.")).toBeOnTheScreen();
});

it("reports an unreachable relay", async () => {
  await phone.pairNewAssistant();
  phone.setAirplaneMode(true);
  await launchApp(phone, "/health");

  expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
});

it("reports an alert that the assistant has not received in a day", async () => {
  await phone.pairNewAssistant();
  await phone.missCall(CALLER);
  await phone.advanceTime(25 * HOUR_MS);
  await launchApp(phone, "/health");

  expect(screen.getByText(/Front desk hasn't received 1 alert/)).toBeOnTheScreen();
});

describe("a test text", () => {
  beforeEach(async () => {
    phone.device.simCards = [PERSONAL_SIM, WORK_SIM];
    await launchApp(phone, "/health");
    await pressControl("Send a test text");
  });

  async function sendTestText(input: string) {
    await fillField("Phone number", input);
    await pressControl("Send test text");
  }

  it("goes to the typed number from the chosen SIM", async () => {
    await pressControl("SIM 2 · Work", "radio");
    await sendTestText("202-555-0143");

    expect(phone.smsSender.sentTexts).toMatchObject([{ number: CALLER, subscriptionId: 7 }]);
  });

  it("shows why it failed", async () => {
    phone.smsSender.errorCode = "no_service";
    await sendTestText("202-555-0143");

    expect(screen.getByText(/No signal/)).toBeOnTheScreen();
  });

  it("never goes to a premium-rate number", async () => {
    await sendTestText("1-900-555-0123");

    expect(phone.smsSender.attempts).toEqual([]);
  });
});
