import { CALLER, OTHER_CALLER } from "../builders";
import { createOwnerPhone, type TestPhone } from "../testPhone";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
});

function restartWithRecord(key: string, value: string) {
  phone.storage.items.set(key, value);
  phone.restartApp();
}

describe.each([
  [
    "a failed read",
    () => {
      phone.storage.failsReads = true;
      phone.restartApp();
    },
  ],
  ["unreadable settings", () => restartWithRecord("settings", '{"mode":7}')],
  ["a newer storage format", () => restartWithRecord("format", '{"version":2}')],
])("a background run after %s", (_description, breakStorage) => {
  beforeEach(breakStorage);

  it("writes nothing", async () => {
    const itemsBefore = new Map(phone.storage.items);
    await phone.missCall(CALLER);

    expect(phone.storage.items).toEqual(itemsBefore);
  });

  it("notifies the user", async () => {
    await phone.missCall(CALLER);

    expect(phone.notifications.shown).toMatchObject([{ id: "runFailed" }]);
  });
});

describe("an unreadable list record", () => {
  const key = `list/${CALLER}`;
  let assistant: TestPhone;

  beforeEach(async () => {
    assistant = await phone.pairNewAssistant();
    restartWithRecord(key, "{");
    await phone.missCall(CALLER);
    await phone.missCall(OTHER_CALLER);
  });

  it("stays in storage", () => {
    expect(phone.storage.items.get(key)).toBe("{");
  });

  it("cancels only its own number's text, since that number may be blocked", () => {
    expect(phone.getTextedNumbers()).toEqual([OTHER_CALLER]);
  });

  it("cancels only its own number's alert, since that number may be private", async () => {
    expect(await assistant.fetchAlertedNumbers()).toEqual([OTHER_CALLER]);
  });
});
