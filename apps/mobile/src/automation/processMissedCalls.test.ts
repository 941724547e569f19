import {
  buildContact,
  buildLogEntry,
  CALLER,
  createCallerNumber,
  OTHER_CALLER,
  START_TIME,
} from "@test/builders";
import { createOwnerPhone, type TestPhone } from "@test/testPhone";

import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from "@/domain/time";

import { removeListEntry } from "./actions/listActions";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
});

describe("call selection", () => {
  it("never texts a call that was missed while automation was off", async () => {
    await phone.changeSettings({ automationOn: false });
    await phone.missCall(CALLER);
    await phone.switchAutomationOn();

    expect(phone.getEntries()).toEqual([]);
  });

  it("handles a row that is written after a later call's row", async () => {
    await phone.missCall(CALLER);
    await phone.endCall({ number: OTHER_CALLER, startedAt: START_TIME - MINUTE_MS });

    expect(phone.getTextedNumbers()).toEqual([CALLER, OTHER_CALLER]);
  });

  it("handles two identical rows as one call", async () => {
    phone.addCallLogRow({ number: CALLER });
    await phone.missCall(CALLER);

    expect(phone.getEntries()).toHaveLength(1);
  });

  it("replays none of a number's calls when it is unblocked", async () => {
    await phone.addToList("blocked", CALLER);
    await phone.missCall(CALLER);
    await removeListEntry(phone.app, phone.app.stores.lists.getById(CALLER)!);
    await phone.rebootPhone();

    expect(phone.getEntries()).toEqual([]);
  });

  it("does not handle a call again after its marker has expired", async () => {
    await phone.missCall(CALLER);
    await phone.advanceTime(2 * DAY_MS);
    await phone.openApp();
    await phone.openApp();

    expect(phone.getSmsStatuses()).toEqual(["sent"]);
  });

  it("removes a call's marker after a day", async () => {
    await phone.missCall(CALLER);
    await phone.advanceTime(26 * HOUR_MS);
    await phone.openApp();

    expect(phone.app.stores.database.listKeys("handledCall/")).toEqual([]);
  });

  it("texts only new calls after the clock was a year ahead", async () => {
    await phone.missCall(CALLER);
    phone.clock.setTime(START_TIME + 365 * DAY_MS);
    await phone.openApp();
    phone.clock.setTime(START_TIME + 20 * MINUTE_MS);
    await phone.missCall(OTHER_CALLER);

    expect(phone.getEntries().map((entry) => entry.number)).toEqual([CALLER, OTHER_CALLER]);
  });

  it("handles a call a minute later when the contacts could not be read", async () => {
    jest.spyOn(phone.contacts, "listContacts").mockRejectedValueOnce(new Error("Provider died"));
    await phone.missCall(CALLER);
    await phone.advanceTime(MINUTE_MS);

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
  });

  it("still texts the caller when the contacts stay unreadable", async () => {
    jest.spyOn(phone.contacts, "listContacts").mockRejectedValue(new Error("Provider died"));
    await phone.missCall(CALLER);
    await phone.advanceTime(3 * MINUTE_MS);

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
  });

  it("has periodic runs as a fallback for a lost trigger", () => {
    expect(phone.scheduler.isPeriodicRunEnabled).toBe(true);
  });
});

describe("caller identification", () => {
  it("treats a contact as unknown without the contacts permission", async () => {
    phone.contacts.savedContacts = [buildContact("Maya Okafor", CALLER)];
    phone.permissions.setGranted("contacts", false);
    await phone.missCall(CALLER);

    expect(phone.getEntries()).toMatchObject([{ name: null, messageKind: "unknown" }]);
  });

  it("does not match a contact that only shares the last digits", async () => {
    phone.contacts.savedContacts = [buildContact("Maya Okafor", "(415) 555-0143")];
    await phone.missCall(CALLER);

    expect(phone.getEntries()).toMatchObject([{ isContact: false }]);
  });

  it("treats a caller ID without a number as hidden", async () => {
    await phone.missCall("Anonymous");

    expect(phone.getSmsStatuses()).toEqual(["skipped_no_number"]);
  });

  it("logs the digits of a malformed caller ID without texting it", async () => {
    await phone.missCall("12345678901234");

    expect(phone.getEntries()).toMatchObject([
      { number: "12345678901234", smsStatus: "skipped_unsafe_number" },
    ]);
  });

  it("abroad, texts the home reading of a contact's number", async () => {
    phone.contacts.savedContacts = [buildContact("Maya Okafor", CALLER)];
    await phone.endCall({ number: "202 555 0143", region: "IN" });

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
  });

  it("abroad, blocks a caller whose number is listed in its home reading", async () => {
    await phone.addToList("blocked", CALLER);
    await phone.endCall({ number: "202 555 0143", region: "IN" });

    expect(phone.getEntries()).toEqual([]);
  });
});

describe("a revoked permission", () => {
  beforeEach(async () => {
    phone.permissions.setGranted("sendSms", false);
    await phone.missCall(CALLER);
  });

  it("pauses automation", () => {
    expect(phone.getEntries()).toEqual([]);
  });

  it("notifies the owner once", async () => {
    await phone.rebootPhone();

    expect(phone.notifications.shown).toMatchObject([
      { body: expect.stringContaining("Send SMS") },
    ]);
  });

  it("has its notification dismissed when it is granted", async () => {
    phone.permissions.setGranted("sendSms", true);
    await phone.openApp();

    expect(phone.notifications.shown).toEqual([]);
  });

  it("resumes with the waiting call when it is granted within an hour", async () => {
    await phone.advanceTime(HOUR_MS);
    phone.permissions.setGranted("sendSms", true);
    await phone.openApp();

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
  });

  it.each([61, 3 * 24 * 60])(
    "logs the waiting call as expired when it is granted after %i minutes",
    async (minutes) => {
      await phone.advanceTime(minutes * MINUTE_MS);
      await phone.scheduler.runTask();
      phone.permissions.setGranted("sendSms", true);
      await phone.openApp();

      expect(phone.getSmsStatuses()).toEqual(["skipped_expired"]);
    },
  );
});

describe("a full log", () => {
  const entries = Array.from({ length: 5000 }, (_, index) =>
    buildLogEntry({
      number: createCallerNumber(index),
      callAt: toTimestamp(START_TIME - (5000 - index) * HOUR_MS),
    }),
  );

  beforeEach(async () => {
    await phone.app.stores.log.putRecords(() => entries);
    phone.restartApp();
    await phone.missCall(CALLER);
  });

  it("drops its oldest entry for a new one", async () => {
    await phone.app.stores.log.loadAllEntries();

    expect(phone.getEntries().slice(0, -1)).toEqual(entries.slice(1));
  });

  it("is read only for the last day by a background run", () => {
    expect(phone.getEntries()).toHaveLength(25);
  });
});
