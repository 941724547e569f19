import { buildContact, CALLER, OTHER_CALLER } from "@test/builders";
import { HIDDEN_CALLER } from "@test/fakes/fakePhone";
import {
  createOwnerPhone,
  createPendingPromise,
  waitForRuns,
  type TestPhone,
} from "@test/testPhone";

import { HOUR_MS, MINUTE_MS } from "@/domain/time";
import { RelayError } from "@/services/pushGateway";

import { unpairAssistant } from "./actions/pairingActions";

let owner: TestPhone;
let assistant: TestPhone;

beforeEach(async () => {
  owner = await createOwnerPhone();
  assistant = await owner.pairNewAssistant();
});

it.each([
  ["known", [OTHER_CALLER]],
  ["unknown", [CALLER]],
  ["all", [CALLER, OTHER_CALLER]],
  ["off", []],
] as const)("with the scope %s, alerts about %j", async (alertScope, expected) => {
  owner.contacts.savedContacts = [buildContact("Maya Okafor", OTHER_CALLER)];
  await owner.changeSettings({ alertScope });
  await owner.missCall(CALLER);
  await owner.missCall(OTHER_CALLER);

  expect(await assistant.fetchAlertedNumbers()).toEqual(expected);
});

it("sends no alert for a hidden caller", async () => {
  await owner.endCall(HIDDEN_CALLER);

  expect(owner.getEntries()).toMatchObject([{ alertStatus: "none" }]);
});

it("sends texts while the relay does not respond", async () => {
  jest.spyOn(owner.pushGateway, "send").mockImplementation(createPendingPromise);
  void owner.missCall(CALLER);
  await waitForRuns();
  void owner.missCall(OTHER_CALLER);
  await waitForRuns();

  expect(owner.getTextedNumbers()).toEqual([CALLER, OTHER_CALLER]);
});

it("shows an alert once when its response was lost and it is retried", async () => {
  jest.spyOn(owner.pushGateway, "send").mockImplementationOnce(async (token, payload) => {
    owner.pushGateway.relay.queueAlert(token, payload);
    throw new RelayError("unavailable", "The response was lost");
  });
  await owner.missCall(CALLER);
  await owner.advanceTime(MINUTE_MS);

  expect(owner.getEntries()).toMatchObject([{ alertStatus: "sent" }]);
  expect(await assistant.fetchAlertedNumbers()).toEqual([CALLER]);
});

describe("an alert that is queued offline", () => {
  beforeEach(async () => {
    owner.pushGateway.isOffline = true;
    await owner.missCall(CALLER);
  });

  async function restoreNetwork() {
    owner.pushGateway.isOffline = false;
    await owner.advanceTime(5 * MINUTE_MS);
  }

  it("is delivered when the network returns within 24 hours, with the app closed", async () => {
    await owner.advanceTime(23 * HOUR_MS);
    owner.restartApp();
    await restoreNetwork();

    expect(await assistant.fetchAlertedNumbers()).toEqual([CALLER]);
  });

  it.each([
    ["24 hours pass", "failed", () => owner.advanceTime(24 * HOUR_MS)],
    ["its number is made private", "withheld_private", () => owner.addToList("private", CALLER)],
    ["its number is blocked", "none", () => owner.addToList("blocked", CALLER)],
    ["the scope excludes it", "none", () => owner.changeSettings({ alertScope: "known" })],
    ["automation is switched off", "none", () => owner.changeSettings({ automationOn: false })],
    ["the owner unpairs", "none", () => unpairAssistant(owner.app)],
  ])("is never sent after %s", async (_description, alertStatus, cancelAlert) => {
    await cancelAlert();
    await restoreNetwork();

    expect(owner.getEntries()).toMatchObject([{ alertStatus }]);
    expect(await assistant.fetchAlertedNumbers()).toEqual([]);
  });

  it("waits while a required permission is missing", async () => {
    owner.permissions.setGranted("sendSms", false);
    await restoreNetwork();

    expect(owner.getEntries()).toMatchObject([{ alertStatus: "pending" }]);
  });

  it("never goes to a later assistant", async () => {
    owner.pushGateway.isOffline = false;
    const laterAssistant = await owner.pairNewAssistant();
    await restoreNetwork();

    expect(await laterAssistant.fetchAlertedNumbers()).toEqual([]);
  });
});

describe("an alert that the relay refuses", () => {
  beforeEach(async () => {
    owner.pushGateway.isRefusing = true;
    await owner.missCall(CALLER);
  });

  it("fails without a retry", () => {
    expect(owner.getEntries()).toMatchObject([{ alertStatus: "failed" }]);
  });

  it("notifies the owner once", async () => {
    await owner.missCall(OTHER_CALLER);

    expect(owner.notifications.shown).toMatchObject([{ id: "pairingBroken" }]);
  });
});
