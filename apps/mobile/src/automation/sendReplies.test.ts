import { CALLER, OTHER_CALLER, START_TIME } from "@test/builders";
import { WORK_SIM } from "@test/fakes/fakeDevice";
import {
  createOwnerPhone,
  createPendingPromise,
  waitForRuns,
  type TestPhone,
} from "@test/testPhone";

import { CallType } from "@/domain/callLog";
import { HOUR_MS, MINUTE_MS } from "@/domain/time";

import { clearLog, resendText } from "./actions/logActions";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
});

async function resendFirstEntry() {
  await resendText(phone.app, phone.getEntries()[0]!.id);
  await waitForRuns();
}

describe("a failed text", () => {
  beforeEach(async () => {
    phone.smsSender.errorCode = "no_service";
    await phone.missCall(CALLER);
  });

  async function restoreSignal() {
    phone.smsSender.errorCode = null;
    await phone.advanceTime(HOUR_MS);
  }

  it("is first retried 1 minute after the failure", () => {
    expect(phone.scheduler.alarmTime).toBe(START_TIME + MINUTE_MS);
  });

  it("is retried again 5 minutes after the first failure", async () => {
    await phone.advanceTime(MINUTE_MS);

    expect(phone.scheduler.alarmTime).toBe(START_TIME + 5 * MINUTE_MS);
  });

  it("keeps its second retry for later when both are overdue", async () => {
    phone.clock.setTime(START_TIME + 6 * MINUTE_MS);
    await phone.rebootPhone();
    await restoreSignal();

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
  });

  it("expires when the phone was off for more than a day", async () => {
    phone.clock.setTime(START_TIME + 25 * HOUR_MS);
    await phone.rebootPhone();

    expect(phone.getEntries()).toMatchObject([{ smsError: "expired", attempts: 1 }]);
  });

  it("notifies the owner when it expires", async () => {
    phone.clock.setTime(START_TIME + 25 * HOUR_MS);
    await phone.rebootPhone();

    expect(phone.notifications.shown).toMatchObject([{ target: { kind: "logEntry" } }]);
  });

  it("is attempted three times in all", async () => {
    await phone.advanceTime(HOUR_MS);

    expect(phone.smsSender.attempts).toHaveLength(3);
  });

  it("is sent once when the signal returns", async () => {
    await restoreSignal();

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
  });

  it("notifies the owner only after the last attempt", async () => {
    await phone.advanceTime(HOUR_MS);

    expect(phone.notifications.shown).toMatchObject([{ title: "Text to (202) 555-0143 failed" }]);
  });

  it.each([
    [
      "automation is switched off",
      "automation_off",
      () => phone.changeSettings({ automationOn: false }),
    ],
    ["its number is blocked", "number_blocked", () => phone.addToList("blocked", CALLER)],
    [
      "its SIM's replies are switched off",
      "sim_disabled",
      () => phone.changeSettings({ disabledSubscriptionIds: [1] }),
    ],
    [
      "the owner answers the caller",
      "call_returned",
      () => phone.endCall({ number: CALLER, type: CallType.incoming, startedAt: START_TIME + 1 }),
    ],
  ])("is cancelled when %s", async (_description, smsError, cancelText) => {
    await cancelText();
    await restoreSignal();

    expect(phone.getEntries()).toMatchObject([{ smsStatus: "failed", smsError, attempts: 1 }]);
  });

  it("stays cancelled when automation is switched on again", async () => {
    await phone.changeSettings({ automationOn: false });
    await phone.switchAutomationOn();
    await restoreSignal();

    expect(phone.getTextedNumbers()).toEqual([]);
  });

  it("is still retried after an outgoing call that did not connect", async () => {
    await phone.endCall({ number: CALLER, type: CallType.outgoing, startedAt: START_TIME + 1 });
    await restoreSignal();

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
  });

  it("is not retried after the log is cleared", async () => {
    await clearLog(phone.app);
    await restoreSignal();

    expect(phone.getTextedNumbers()).toEqual([]);
  });

  it("is not retried while a permission is missing", async () => {
    phone.permissions.setGranted("callLog", false);
    await restoreSignal();

    expect(phone.getTextedNumbers()).toEqual([]);
  });

  it("can be resent while automation is off", async () => {
    await phone.changeSettings({ automationOn: false });
    await restoreSignal();
    await resendFirstEntry();

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
  });

  it("is never resent to a blocked number", async () => {
    await phone.addToList("blocked", CALLER);
    await restoreSignal();
    await resendFirstEntry();

    expect(phone.getTextedNumbers()).toEqual([]);
  });

  it("is sent once when Resend is pressed twice before its retry", async () => {
    phone.smsSender.errorCode = null;
    await Promise.all([resendFirstEntry(), resendFirstEntry()]);
    await restoreSignal();

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
  });
});

describe("an attempt that has no result", () => {
  beforeEach(async () => {
    phone.smsSender.resultPromise = createPendingPromise();
    void phone.missCall(CALLER);
    await waitForRuns();
  });

  it("is unconfirmed after a restart, and not repeated", async () => {
    await phone.rebootPhone();
    await phone.advanceTime(HOUR_MS);

    expect(phone.getEntries()).toMatchObject([{ smsError: "unconfirmed", attempts: 1 }]);
  });

  it("does not delay the alert of the next call", async () => {
    const assistant = await phone.pairNewAssistant();
    void phone.missCall(OTHER_CALLER);
    await waitForRuns();

    expect(await assistant.fetchAlertedNumbers()).toEqual([OTHER_CALLER]);
  });
});

it("treats a rejection without a result code as unconfirmed", async () => {
  jest.spyOn(phone.smsSender, "send").mockRejectedValue(new Error("Binder died"));
  await phone.missCall(CALLER);

  expect(phone.getEntries()).toMatchObject([{ smsError: "unconfirmed", retryTimes: [] }]);
});

it("fails instead of using another SIM when the called SIM is inactive", async () => {
  await phone.endCall({ number: CALLER, subscriptionId: WORK_SIM.subscriptionId });

  expect(phone.getEntries()).toMatchObject([{ smsStatus: "failed", smsError: "sim_inactive" }]);
});
