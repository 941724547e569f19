import { screen } from "@testing-library/react-native";

import { HOUR_MS, MINUTE_MS } from "@/domain/time";
import { DEFAULT_SETTINGS } from "@/state/defaultSettings";

import { buildContact, CALLER, START_TIME } from "../builders";
import { createOwnerPhone, type TestPhone } from "../testPhone";
import { fillField, getLogRows, launchApp, pressControl, simulateEvent } from "./appDriver";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
});

it("greets a known contact by first name, and logs them by name as sent", async () => {
  phone.contacts.savedContacts = [buildContact("Maya Okafor", CALLER)];
  await launchApp(phone);
  await pressControl("Messages");
  await fillField("Known-contact message", "Hi {name}, I'll call back");
  await pressControl("Save");
  await pressControl("Back");
  await simulateEvent(() => phone.missCall(CALLER));
  await pressControl("Log", "tab");

  expect(phone.smsSender.sentTexts).toMatchObject([
    { number: CALLER, text: "Hi Maya, I'll call back" },
  ]);
  expect(getLogRows()[0]).toHaveTextContent(/Maya Okafor.*Known-contact message.*Sent/);
});

it("sends an unknown number the unknown message, and logs it without a name", async () => {
  await launchApp(phone, "/log");
  await simulateEvent(() => phone.missCall(CALLER));

  expect(phone.smsSender.sentTexts).toMatchObject([
    { number: CALLER, text: DEFAULT_SETTINGS.unknownMessage },
  ]);
  expect(getLogRows()[0]).toHaveTextContent(/\(202\) 555-0143.*Unknown-number message/);
});

it("texts once and logs twice for two calls 3 minutes apart", async () => {
  await launchApp(phone, "/log");
  await simulateEvent(async () => {
    await phone.missCall(CALLER);
    await phone.advanceTime(3 * MINUTE_MS);
    await phone.missCall(CALLER);
  });

  expect(phone.getTextedNumbers()).toEqual([CALLER]);
  expect(getLogRows()).toHaveLength(2);
});

it("counts today's texts on Home", async () => {
  await phone.missCall(CALLER);
  await launchApp(phone);

  expect(screen.getByLabelText("Texts today: 1. Last at 9:00 AM")).toBeOnTheScreen();
});

it("sends the text of an expired call with Send now", async () => {
  await phone.advanceTime(2 * HOUR_MS);
  await phone.endCall({ number: CALLER, startedAt: START_TIME });
  await launchApp(phone);
  await pressControl("(202) 555-0143");
  expect(phone.getTextedNumbers()).toEqual([]);
  await pressControl("Send now");

  expect(phone.getTextedNumbers()).toEqual([CALLER]);
});

describe("a call missed in airplane mode", () => {
  beforeEach(async () => {
    phone.setAirplaneMode(true);
    await launchApp(phone, "/log");
    await simulateEvent(() => phone.missCall(CALLER));
  });

  it("shows the time of its next attempt", async () => {
    await pressControl("(202) 555-0143");

    expect(screen.getByText(/next try at 9:01 AM/)).toBeOnTheScreen();
  });

  it("fails after the retries, and is sent by Resend after reconnecting", async () => {
    await simulateEvent(() => phone.advanceTime(5 * MINUTE_MS));
    await simulateEvent(() => phone.setAirplaneMode(false));
    await pressControl("(202) 555-0143");
    expect(screen.getByText("Airplane mode was on · tried 3 times")).toBeOnTheScreen();
    await pressControl("Resend");

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
    expect(screen.getByText("Text sent")).toBeOnTheScreen();
  });

  it("opens from its failure notification", async () => {
    await simulateEvent(() => phone.advanceTime(5 * MINUTE_MS));
    await simulateEvent(() => phone.notifications.taps.emit(phone.notifications.shown[0]!.target));

    expect(screen.getByText("Text failed")).toBeOnTheScreen();
  });
});
