import { screen } from "@testing-library/react-native";
import { UnistylesRuntime } from "react-native-unistyles";

import { CALLER } from "../builders";
import { createOwnerPhone, type TestPhone } from "../testPhone";
import { launchApp, pressControl } from "./appDriver";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
  await phone.missCall(CALLER);
  await launchApp(phone, "/settings");
});

it("applies the chosen appearance", async () => {
  const setTheme = jest.spyOn(UnistylesRuntime, "setTheme");
  await pressControl("Dark", "radio");

  expect(setTheme).toHaveBeenLastCalledWith("dark");
});

it("shows the assistant's Home after a confirmed mode switch", async () => {
  await pressControl("Switch mode");
  await pressControl("Erase and switch");

  expect(screen.getByText("Your pairing code")).toBeOnTheScreen();
});

it("returns to Welcome after a confirmed reset", async () => {
  await pressControl("Reset all data");
  await pressControl("Erase everything");

  expect(screen.getByText("I take the calls")).toBeOnTheScreen();
});

it("keeps the data when a reset is cancelled", async () => {
  await pressControl("Reset all data");
  await pressControl("Cancel");

  expect(phone.getEntries()).toHaveLength(1);
});
