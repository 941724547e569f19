import fc from "fast-check";

import { removeListEntry } from "@/automation/actions/listActions";
import { CallType } from "@/domain/callLog";
import { LIST_NAMES } from "@/domain/numberList";
import { ALERT_SCOPES } from "@/domain/settings";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";

import { CALLER, OTHER_CALLER } from "../builders";
import { waitForRuns } from "../testPhone";
import { createMonitoredPhones, type MonitoredPhone } from "./monitoredPhone";

const numbers = fc.constantFrom(CALLER, OTHER_CALLER);

/** Returns steps that print as their name and argument in a counterexample. */
function defineStep<Argument>(
  name: string,
  weight: number,
  argumentArbitrary: fc.Arbitrary<Argument>,
  runStep: (phone: MonitoredPhone, argument: Argument) => unknown,
) {
  const arbitrary = argumentArbitrary.map((argument) => ({
    runStep: (phone: MonitoredPhone) => runStep(phone, argument),
    [fc.toStringMethod]: () => `${name}(${JSON.stringify(argument)})`,
  }));
  return { weight, arbitrary };
}

const calls = fc.record({
  number: numbers,
  type: fc.constantFrom(CallType.missed, CallType.missed, CallType.rejected, CallType.incoming),
  triggerCount: fc.integer({ min: 1, max: 3 }),
});

const steps = fc.oneof(
  defineStep("endCall", 6, calls, async (phone, { triggerCount, ...row }) => {
    await phone.advanceTime(SECOND_MS);
    phone.addCallLogRow(row);
    await Promise.all(Array.from({ length: triggerCount }, () => phone.scheduler.runTask()));
  }),
  defineStep("advanceMinutes", 4, fc.constantFrom(0.5, 1, 4, 6, 11, 61, 1500), (phone, minutes) =>
    phone.advanceTime(minutes * MINUTE_MS),
  ),
  defineStep("setAutomation", 2, fc.boolean(), (phone, isOn) => {
    phone.isAutomationOn = isOn;
    return isOn ? phone.switchAutomationOn() : phone.changeSettings({ automationOn: false });
  }),
  defineStep("setScope", 1, fc.constantFrom(...ALERT_SCOPES), (phone, alertScope) =>
    phone.changeSettings({ alertScope }),
  ),
  defineStep(
    "addToList",
    2,
    fc.tuple(fc.constantFrom(...LIST_NAMES), numbers),
    (phone, [list, number]) => phone.addToList(list, number),
  ),
  defineStep("removeFromList", 2, numbers, async (phone, number) => {
    if (!phone.listsByNumber.delete(number)) return;
    await removeListEntry(phone.app, phone.app.stores.lists.getById(number)!);
  }),
  defineStep("setAirplaneMode", 3, fc.boolean(), (phone, isOn) => phone.setAirplaneMode(isOn)),
  defineStep(
    "setRadioError",
    1,
    fc.constantFrom("no_service", "unconfirmed", null),
    (phone, errorCode) => {
      phone.smsSender.errorCode = errorCode;
    },
  ),
  defineStep("rebootAndOpen", 2, fc.constant(null), async (phone) => {
    await phone.rebootPhone();
    await phone.openApp();
  }),
);

it("holds the invariants for random sequences of calls, changes, outages and restarts", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { maxLength: 40, size: "max" }), async (sequence) => {
      const { owner } = await createMonitoredPhones();
      for (const { runStep } of sequence) {
        await runStep(owner);
        await waitForRuns();
      }
      await owner.finishQueuedWork();

      expect([...owner.findViolations(), ...owner.loggedErrors]).toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
