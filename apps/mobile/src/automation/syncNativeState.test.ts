import { CALLER } from "@test/builders";
import { createOwnerPhone, waitForRuns, type TestPhone } from "@test/testPhone";

import { removeListEntry } from "./actions/listActions";

let phone: TestPhone;

describe("Do Not Disturb", () => {
  beforeEach(async () => {
    phone = await createOwnerPhone();
    await phone.changeSettings({ dndOn: true });
  });

  it.each([
    ["whitelist", false],
    ["private", true],
    ["blocked", true],
  ] as const)("for a number in the %s list, silences: %s", async (list, expected) => {
    await phone.addToList(list, CALLER);

    expect(phone.isCallSilenced(CALLER)).toBe(expected);
  });

  it("silences a number that has left the whitelist", async () => {
    await phone.addToList("whitelist", CALLER);
    await removeListEntry(phone.app, phone.app.stores.lists.getById(CALLER)!);
    await waitForRuns();

    expect(phone.isCallSilenced(CALLER)).toBe(true);
  });

  it("works with automation off", async () => {
    await phone.changeSettings({ automationOn: false });

    expect(phone.isCallSilenced(CALLER)).toBe(true);
  });

  it("silences nobody without contacts access", async () => {
    phone.permissions.setGranted("contacts", false);
    await phone.scheduler.runTask();

    expect(phone.isCallSilenced(CALLER)).toBe(false);
  });
});
