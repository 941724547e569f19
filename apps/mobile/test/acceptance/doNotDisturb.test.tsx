import { screen } from "@testing-library/react-native";

import { CALLER, OTHER_CALLER, START_TIME } from "../builders";
import { createOwnerPhone, type TestPhone } from "../testPhone";
import { fillField, launchApp, pressControl, simulateEvent } from "./appDriver";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
});

async function switchDndOn() {
  await launchApp(phone);
  await pressControl("Do Not Disturb");
  await pressControl("Do Not Disturb", "switch");
}

it("rings for a whitelisted number, and silences and then texts another", async () => {
  await switchDndOn();
  await pressControl("Whitelist");
  await pressControl("Add");
  await fillField("Phone number", OTHER_CALLER);
  await pressControl("Add");

  expect(phone.isCallSilenced(OTHER_CALLER)).toBe(false);
  expect(phone.isCallSilenced(CALLER)).toBe(true);
  await simulateEvent(() => phone.missCall(CALLER));
  expect(phone.getTextedNumbers()).toEqual([CALLER]);
});

it("lets a private number ring when the owner chooses so", async () => {
  await phone.addToList("private", CALLER);
  await switchDndOn();
  await pressControl("Private numbers ring too", "switch");

  expect(phone.isCallSilenced(CALLER)).toBe(false);
});

it.each(["callScreening", "contacts"] as const)("stays off without %s", async (name) => {
  phone.permissions.setGranted(name, false);
  await switchDndOn();

  expect(screen.getByRole("switch", { name: "Do Not Disturb" })).not.toBeChecked();
});

it("shows on Home while it is on", async () => {
  await switchDndOn();
  await pressControl("Back");

  expect(screen.getByText("Do Not Disturb is on.")).toBeOnTheScreen();
});

it("warns when the phone's own mode would mute the whitelist", async () => {
  phone.callScreening.systemCallFilter = "starred";
  await switchDndOn();

  expect(screen.getByText(/who aren't starred contacts/)).toBeOnTheScreen();
});

it("says until when everyone rings after an emergency call", async () => {
  phone.callScreening.recordEmergencyCall(START_TIME);
  await switchDndOn();

  expect(screen.getByText(/everyone rings until 11:00 AM/)).toBeOnTheScreen();
});
