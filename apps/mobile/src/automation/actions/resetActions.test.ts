import { buildAlert, CALLER, OTHER_CALLER } from "@test/builders";
import {
  createAssistantPhone,
  createOwnerPhone,
  waitForRuns,
  type TestPhone,
} from "@test/testPhone";

import { HOUR_MS } from "@/domain/time";

import type { App } from "../app";
import { resetData, switchMode } from "./resetActions";

let phone: TestPhone;

describe.each([
  ["a reset", resetData],
  ["a switch to assistant mode", (app: App) => switchMode(app, "assistant")],
])("an owner's phone after %s", (_description, eraseData) => {
  beforeEach(async () => {
    phone = await createOwnerPhone();
    await phone.changeSettings({ dndOn: true });
    await phone.addToList("whitelist", OTHER_CALLER);
    phone.smsSender.errorCode = "no_service";
    await phone.missCall(CALLER);
    phone.smsSender.errorCode = null;
    await phone.externalApps.shareCsvFile("log.csv", CALLER);
    await eraseData(phone.app);
    await waitForRuns();
  });

  it("silences no call", () => {
    expect(phone.isCallSilenced(CALLER)).toBe(false);
  });

  it("fires no retry", async () => {
    expect(phone.scheduler.alarmTime).toBeNull();
    await phone.advanceTime(HOUR_MS);
    await phone.openApp();

    expect(phone.getTextedNumbers()).toEqual([]);
  });

  it("is not woken by calls", () => {
    expect(phone.callEvents.isMonitoring).toBe(false);
  });

  it("has no exported log", () => {
    expect(phone.externalApps.sharedFile).toBeNull();
  });

  it("stores no phone number", () => {
    expect(JSON.stringify([...phone.storage.items, phone.callScreening.rules])).not.toContain("+1");
  });
});

describe.each([
  ["a reset", resetData],
  ["a switch to owner mode", (app: App) => switchMode(app, "owner")],
])("an assistant's code after %s", (_description, eraseData) => {
  let code: string;

  beforeEach(async () => {
    phone = await createAssistantPhone();
    code = phone.getPairingCode();
  });

  it("is refused", async () => {
    await eraseData(phone.app);
    await waitForRuns();

    await expect(phone.pushGateway.send(code, buildAlert())).rejects.toMatchObject({
      kind: "rejected",
    });
  });

  it("is refused once an offline phone has reconnected", async () => {
    phone.setAirplaneMode(true);
    await eraseData(phone.app);
    await waitForRuns();
    phone.restartApp();
    phone.setAirplaneMode(false);
    await phone.scheduler.runTask();

    await expect(phone.pushGateway.send(code, buildAlert())).rejects.toMatchObject({
      kind: "rejected",
    });
  });
});
