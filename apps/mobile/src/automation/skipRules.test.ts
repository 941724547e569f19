import { buildContact, CALLER, createCallerNumber } from "@test/builders";
import { PERSONAL_SIM, WORK_SIM } from "@test/fakes/fakeDevice";
import { createOwnerPhone, type TestPhone } from "@test/testPhone";

import { HOUR_MS, MINUTE_MS } from "@/domain/time";

import { clearLog } from "./actions/logActions";

const JAMAICAN_CALLER = "+18765550123";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
});

describe("the duplicate window", () => {
  async function missTwoCalls(intervalMinutes: number) {
    await phone.missCall(CALLER);
    await phone.advanceTime(intervalMinutes * MINUTE_MS);
    phone.smsSender.errorCode = null;
    await phone.missCall(CALLER);
  }

  it.each([
    [10, "skipped_duplicate"],
    [10.1, "sent"],
  ])("gives a call %d minutes later the status %s", async (minutes, status) => {
    await missTwoCalls(minutes);

    expect(phone.getSmsStatuses()).toEqual(["sent", status]);
  });

  it("gives one text for calls far apart that are first seen together", async () => {
    phone.addCallLogRow({ number: CALLER });
    await phone.advanceTime(30 * MINUTE_MS);
    await phone.missCall(CALLER);

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
  });

  it("does not count an overdue retry that the same run cancels", async () => {
    phone.smsSender.errorCode = "no_service";
    await phone.missCall(CALLER);
    phone.smsSender.errorCode = null;
    phone.clock.offsetMs += 25 * HOUR_MS;
    await phone.missCall(CALLER);

    expect(phone.getSmsStatuses()).toEqual(["failed", "sent"]);
  });

  it("covers both forms of an Argentine mobile number", async () => {
    await phone.missCall("+5491123456789");
    await phone.missCall("+541123456789");

    expect(phone.getTextedNumbers()).toHaveLength(1);
  });

  it("does not count a retry that Clear log has dropped", async () => {
    phone.smsSender.errorCode = "no_service";
    await phone.missCall(CALLER);
    await clearLog(phone.app);
    await phone.advanceTime(MINUTE_MS);
    phone.smsSender.errorCode = null;
    await phone.missCall(CALLER);

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
  });

  it("holds while the first text waits for a retry", async () => {
    phone.smsSender.errorCode = "no_service";
    await missTwoCalls(3);

    expect(phone.getSmsStatuses()).toEqual(["failed", "skipped_duplicate"]);
  });

  it("holds after an unconfirmed text", async () => {
    phone.smsSender.errorCode = "unconfirmed";
    await missTwoCalls(7);

    expect(phone.getSmsStatuses()).toEqual(["failed", "skipped_duplicate"]);
  });

  it("ends when the first text has no retry left", async () => {
    phone.smsSender.errorCode = "no_service";
    await missTwoCalls(7);

    expect(phone.getSmsStatuses()).toEqual(["failed", "sent"]);
  });

  it("survives Clear log and a restart", async () => {
    await phone.missCall(CALLER);
    await clearLog(phone.app);
    await phone.rebootPhone();
    await phone.advanceTime(MINUTE_MS);
    await phone.missCall(CALLER);

    expect(phone.getSmsStatuses()).toEqual(["skipped_duplicate"]);
  });
});

describe("after 30 automatic texts", () => {
  beforeEach(async () => {
    for (let index = 0; index < 30; index += 1) await phone.missCall(createCallerNumber(index));
    await phone.advanceTime(MINUTE_MS);
  });

  it("skips the next call", async () => {
    await phone.missCall(CALLER);

    expect(phone.getSmsStatuses().slice(-2)).toEqual(["sent", "skipped_rate_limit"]);
  });

  it("still skips the next call after Clear log", async () => {
    await clearLog(phone.app);
    await phone.missCall(CALLER);

    expect(phone.getSmsStatuses()).toEqual(["skipped_rate_limit"]);
  });

  it("texts again an hour later", async () => {
    await phone.advanceTime(HOUR_MS);
    await phone.missCall(CALLER);

    expect(phone.getTextedNumbers()).toContain(CALLER);
  });
});

describe("reply hours", () => {
  beforeEach(() => phone.changeSettings({ replyHoursOn: true, afterHoursMessage: "Closed" }));

  it("use the usual message within the hours", async () => {
    await phone.missCall(CALLER);

    expect(phone.getEntries()).toMatchObject([{ messageKind: "unknown", smsStatus: "sent" }]);
  });

  it("use the after-hours message outside them", async () => {
    await phone.advanceTime(8 * HOUR_MS);
    await phone.missCall(CALLER);

    expect(phone.smsSender.sentTexts).toMatchObject([{ text: "Closed" }]);
  });

  it("skip a call outside them when after-hours replies are off", async () => {
    await phone.changeSettings({ repliesAfterHours: false });
    await phone.advanceTime(8 * HOUR_MS);
    await phone.missCall(CALLER);

    expect(phone.getSmsStatuses()).toEqual(["skipped_after_hours"]);
  });
});

describe("with replies to foreign numbers off", () => {
  beforeEach(() => phone.changeSettings({ repliesToForeignNumbers: false }));

  it("still texts a domestic number", async () => {
    await phone.missCall(CALLER);

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
  });

  it("still texts a foreign contact", async () => {
    phone.contacts.savedContacts = [buildContact("Maya Okafor", JAMAICAN_CALLER)];
    await phone.missCall(JAMAICAN_CALLER);

    expect(phone.getTextedNumbers()).toEqual([JAMAICAN_CALLER]);
  });

  it("still texts a number from the called SIM's region", async () => {
    phone.device.simCards = [PERSONAL_SIM, { ...WORK_SIM, region: "JM" }];
    await phone.endCall({ number: JAMAICAN_CALLER, subscriptionId: WORK_SIM.subscriptionId });

    expect(phone.getTextedNumbers()).toEqual([JAMAICAN_CALLER]);
  });

  it("still alerts the assistant of a skipped call", async () => {
    const assistant = await phone.pairNewAssistant();
    await phone.missCall(JAMAICAN_CALLER);

    expect(await assistant.fetchAlertedNumbers()).toEqual([JAMAICAN_CALLER]);
  });
});
