import { buildAlert, CALLER, OTHER_CALLER, START_TIME } from "@test/builders";
import { createAssistantPhone, waitForRuns, type TestPhone } from "@test/testPhone";

import type { AlertPayload } from "@/domain/alert";
import { toTimestamp } from "@/domain/time";

import { markAlertHandled, markAlertRead, renewPairingCode } from "./actions/assistantActions";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createAssistantPhone();
});

function getRelayAlerts() {
  return phone.pushGateway.relay.getRegistration(phone.getPairingCode()).alerts;
}

function getStoredAlerts() {
  return phone.app.stores.receivedAlerts.getAll();
}

async function receiveAlert(overrides?: Partial<AlertPayload>) {
  const alert = buildAlert(overrides);
  phone.pushGateway.relay.queueAlert(phone.getPairingCode(), alert);
  await phone.scheduler.runTask();
  return phone.app.stores.receivedAlerts.getById(alert.id)!;
}

it("asks for periodic background runs", () => {
  expect(phone.scheduler.isPeriodicRunEnabled).toBe(true);
});

it("keeps its pairing code across a restart", async () => {
  const code = phone.getPairingCode();
  phone.restartApp();
  await phone.openApp();

  expect(phone.getPairingCode()).toBe(code);
});

it("repeats the request for a new code until it has one", async () => {
  const oldCode = phone.getPairingCode();
  phone.setAirplaneMode(true);
  await renewPairingCode(phone.app);
  await waitForRuns();
  phone.restartApp();
  phone.setAirplaneMode(false);
  await phone.scheduler.runTask();

  expect([null, oldCode]).not.toContain(phone.getPairingCode());
});

it("fetches an alert again when storing it failed", async () => {
  phone.storage.failsWrites = true;
  await receiveAlert();
  phone.storage.failsWrites = false;

  expect(await phone.fetchAlertedNumbers()).toEqual([CALLER]);
});

it("keeps the state of an alert that arrives again", async () => {
  await markAlertRead(phone.app, (await receiveAlert()).id);
  getRelayAlerts()[0]!.receivedAt = null;
  await phone.openApp();

  expect(getStoredAlerts()).toMatchObject([{ isRead: true }]);
});

it("reports an alert that was handled offline when the network returns", async () => {
  const alert = await receiveAlert();
  phone.setAirplaneMode(true);
  await markAlertHandled(phone.app, alert);
  await waitForRuns();
  phone.restartApp();
  phone.setAirplaneMode(false);
  await phone.scheduler.runTask();

  expect(getRelayAlerts()).toMatchObject([{ handledAt: toTimestamp(START_TIME) }]);
});

it("handles the caller's earlier calls to the same owner with an alert", async () => {
  await receiveAlert({ callAt: toTimestamp(START_TIME - 1) });
  await receiveAlert({ callAt: toTimestamp(START_TIME - 2), ownerLabel: "Dr. Chen" });
  await receiveAlert({ callAt: toTimestamp(START_TIME - 3), number: OTHER_CALLER });
  await markAlertHandled(phone.app, await receiveAlert());
  await waitForRuns();

  expect(getStoredAlerts().map((alert) => alert.handledStatus)).toEqual([
    "reported",
    "reported",
    "open",
    "open",
  ]);
});

it("drops the oldest of 5,000 alerts for a new one", async () => {
  const firstAlert = await receiveAlert({ callAt: toTimestamp(START_TIME - 1) });
  await phone.app.stores.receivedAlerts.putRecords(() =>
    Array.from({ length: 4999 }, () => ({ ...firstAlert, ...buildAlert() })),
  );
  await receiveAlert();

  expect(getStoredAlerts()).toHaveLength(5000);
  expect(getStoredAlerts()).not.toContain(firstAlert);
});
