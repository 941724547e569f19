import { CALLER } from "@test/builders";
import { createOwnerPhone, type TestPhone } from "@test/testPhone";

import { HOUR_MS, MINUTE_MS } from "@/domain/time";

describe("a run that fails in a new process", () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await createOwnerPhone();
    phone.storage.failsReads = true;
    phone.restartApp();
    await phone.missCall(CALLER);
  });

  it("is repeated a minute later", async () => {
    phone.storage.failsReads = false;
    await phone.advanceTime(MINUTE_MS);

    expect(phone.getTextedNumbers()).toEqual([CALLER]);
  });

  it("backs off while the failure lasts", async () => {
    const runTask = jest.spyOn(phone.scheduler, "runTask");
    await phone.advanceTime(HOUR_MS);

    expect(runTask).toHaveBeenCalledTimes(5);
  });

  it("has its notification dismissed by a later process that succeeds", async () => {
    phone.storage.failsReads = false;
    await phone.rebootPhone();

    expect(phone.notifications.shown).toEqual([]);
  });
});
