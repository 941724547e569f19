import { screen } from "@testing-library/react-native";

import { CALLER } from "../builders";
import { createOwnerPhone, type TestPhone } from "../testPhone";
import { launchApp, pressControl, simulateEvent } from "./appDriver";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
});

it("opens with the stored data when Retry follows a failed read", async () => {
  phone.storage.failsReads = true;
  await launchApp(phone);
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
  phone.storage.failsReads = false;
  await pressControl("Retry");

  expect(screen.getByText("Active")).toBeOnTheScreen();
});

it("keeps the log when damaged settings are reset", async () => {
  await phone.missCall(CALLER);
  phone.storage.items.set("settings", "{");
  await launchApp(phone);
  await pressControl("Reset damaged settings");
  await pressControl("I take the calls");
  await pressControl("Continue");

  expect(screen.getByText("(202) 555-0143")).toBeOnTheScreen();
});

it("reports a damaged record on Home", async () => {
  phone.storage.items.set("log/2026-01-01T00:00:00.000Z/1", "{");
  await launchApp(phone);

  expect(screen.getByText(/1 saved item is damaged/)).toBeOnTheScreen();
});

it("reports on Home that a missed call could not be stored", async () => {
  await launchApp(phone);
  phone.storage.failsWrites = true;
  await simulateEvent(() => phone.missCall(CALLER));

  expect(screen.getByText(/couldn't check for missed calls/)).toBeOnTheScreen();
});
