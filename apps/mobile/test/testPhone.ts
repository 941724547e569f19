import { setImmediate } from "node:timers/promises";

import { addToList } from "@/automation/actions/listActions";
import { pairAssistant } from "@/automation/actions/pairingActions";
import { enableAutomation, updateSettings } from "@/automation/actions/settingsActions";
import type { App } from "@/automation/app";
import { processPendingWork } from "@/automation/processPendingWork";
import { startApp } from "@/automation/startApp";
import type { ListName } from "@/domain/numberList";
import { PERMISSION_NAMES } from "@/domain/permissions";
import type { Settings } from "@/domain/settings";

import { FakePushGateway, type FakeRelay } from "../dev/fakePushGateway";
import { START_TIME } from "./builders";
import { FakeClock } from "./fakes/fakeClock";
import { FakePhone } from "./fakes/fakePhone";

/** The fakes resolve without timers, so every unblocked run ends within one turn of the event loop. */
export function waitForRuns(): Promise<void> {
  return setImmediate();
}

/** Returns a promise that never settles, for a call that hangs or a process that has died. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/** A fake phone with the app freshly installed. */
export class TestPhone extends FakePhone<FakePushGateway> {
  app: App;

  constructor(clock = new FakeClock(() => START_TIME), relay?: FakeRelay) {
    super(clock, new FakePushGateway(clock, relay));
    this.app = startApp(this);
  }

  override setAirplaneMode(isOn: boolean) {
    this.pushGateway.isOffline = isOn;
    super.setAirplaneMode(isOn);
  }

  /** Replaces the app's process with one that has loaded nothing. */
  restartApp() {
    this.app = startApp(this);
  }

  async rebootPhone() {
    this.scheduler.alarmTime = null;
    this.restartApp();
    if (this.callEvents.isMonitoring) await this.scheduler.runTask();
  }

  openApp() {
    return processPendingWork(this.app);
  }

  async changeSettings(changes: Partial<Settings>) {
    await updateSettings(this.app, changes);
    await waitForRuns();
  }

  async switchAutomationOn() {
    await enableAutomation(this.app);
    await waitForRuns();
  }

  async addToList(list: ListName, number: string) {
    await addToList(this.app, list, [{ number, name: null }]);
    await waitForRuns();
  }

  /** Returns the loaded entries, from the earliest call. */
  getEntries() {
    return [...this.app.stores.log.getAll()].reverse();
  }

  getSmsStatuses() {
    return this.getEntries().map((entry) => entry.smsStatus);
  }

  getTextedNumbers() {
    return this.smsSender.sentTexts.map((sms) => sms.number);
  }

  getPairingCode() {
    return this.app.stores.registration.get().pairingCode!;
  }

  /** Syncs an assistant's phone, and returns the numbers of its missed-call alerts. */
  async fetchAlertedNumbers() {
    await this.openApp();
    return this.app.stores.receivedAlerts.getAll().flatMap((alert) => alert.number ?? []);
  }

  /** Pairs this phone with a new assistant's phone, and returns that phone. */
  async pairNewAssistant() {
    const assistant = await createAssistantPhone(new TestPhone(this.clock, this.pushGateway.relay));
    await pairAssistant(this.app, {
      assistantToken: assistant.getPairingCode(),
      assistantLabel: "Front desk",
      ownerLabel: "Dr. Alvarez",
      alertScope: "all",
    });
    await waitForRuns();
    return assistant;
  }
}

/** Returns an owner's phone with every permission granted and automation on. */
export async function createOwnerPhone(phone = new TestPhone()) {
  phone.permissions.granted = [...PERMISSION_NAMES];
  await phone.openApp();
  await phone.changeSettings({ mode: "owner" });
  await phone.switchAutomationOn();
  return phone;
}

export async function createAssistantPhone(phone = new TestPhone()) {
  phone.permissions.granted = ["notifications"];
  await phone.openApp();
  await phone.changeSettings({ mode: "assistant" });
  return phone;
}
