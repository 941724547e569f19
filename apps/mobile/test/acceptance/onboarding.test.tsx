import { screen } from "@testing-library/react-native";

import { CALLER } from "../builders";
import { createOwnerPhone, TestPhone } from "../testPhone";
import { launchApp, pressControl, simulateEvent } from "./appDriver";

describe("a fresh install", () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = new TestPhone();
    await launchApp(phone);
    await pressControl("I take the calls");
    await pressControl("Grant Phone state");
    await pressControl("Grant Call log");
  });

  it("keeps automation off and names the missing SMS permission", async () => {
    phone.permissions.requestResult = "denied";
    await pressControl("Grant Send SMS");
    await pressControl("Continue");
    await pressControl("Automation", "switch");

    expect(screen.getByRole("switch", { name: "Automation" })).not.toBeChecked();
    expect(screen.getByText("Missing permission: Send SMS")).toBeOnTheScreen();
  });

  it("texts a missed caller once the three required permissions are granted", async () => {
    await pressControl("Grant Send SMS");
    await pressControl("Continue");
    await pressControl("Automation", "switch");
    await simulateEvent(() => phone.missCall(CALLER));

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
  });

  it("explains the App info steps for a permission that Android will not ask for", async () => {
    phone.permissions.requestResult = "blocked";
    await pressControl("Grant Send SMS");

    expect(screen.getByText(/Allow restricted settings/)).toBeOnTheScreen();
  });

  it("opens App info for a permission that Android will not ask for", async () => {
    phone.permissions.requestResult = "blocked";
    await pressControl("Grant Send SMS");
    await pressControl("Open settings");

    expect(phone.device.openedSettingsPages).toEqual(["appInfo"]);
  });
});

describe("Home", () => {
  it("lets the owner switch automation off while a revoked permission pauses it", async () => {
    const phone = await createOwnerPhone();
    phone.permissions.setGranted("callLog", false);
    await launchApp(phone);
    expect(screen.getByRole("switch", { name: "Automation" })).toBeChecked();
    await pressControl("Automation", "switch");

    expect(screen.getByRole("switch", { name: "Automation" })).not.toBeChecked();
  });

  it("opens from a problem's notification while another tab is shown", async () => {
    const phone = await createOwnerPhone();
    await launchApp(phone, "/log");
    await simulateEvent(() => phone.notifications.taps.emit({ kind: "home" }));

    expect(screen.getByText("Active")).toBeOnTheScreen();
  });

  it("says that every caller is unknown without contacts access", async () => {
    const phone = await createOwnerPhone();
    phone.permissions.setGranted("contacts", false);
    await launchApp(phone);

    expect(screen.getByText(/every caller gets the unknown-number message/)).toBeOnTheScreen();
  });
});

describe("an iPhone", () => {
  const callAndroidOnlyMethod = jest.fn();

  beforeEach(async () => {
    const phone = new TestPhone();
    phone.device.supportsOwnerMode = false;
    phone.device.getSimCards = callAndroidOnlyMethod;
    phone.device.getPowerStatus = callAndroidOnlyMethod;
    phone.callEvents.setMonitoringEnabled = callAndroidOnlyMethod;
    phone.callScreening.setRules = callAndroidOnlyMethod;
    phone.scheduler.setAlarm = callAndroidOnlyMethod;
    phone.scheduler.setNetworkTrigger = callAndroidOnlyMethod;
    await launchApp(phone);
  });

  it("disables the owner option and says why", () => {
    expect(screen.getByRole("button", { name: /Needs Android/ })).toBeDisabled();
  });

  it("runs assistant mode without an Android-only service", async () => {
    await pressControl("I'm the assistant");

    expect(screen.getByText("No alerts yet.")).toBeOnTheScreen();
    expect(callAndroidOnlyMethod).not.toHaveBeenCalled();
  });
});

it("leads from an unknown link to Home", async () => {
  await launchApp(await createOwnerPhone(), "/unknown");
  await pressControl("Go to Ringback");

  expect(screen.getByText("Active")).toBeOnTheScreen();
});
