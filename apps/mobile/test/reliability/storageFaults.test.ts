import { startApp } from "@/automation/startApp";
import { MINUTE_MS } from "@/domain/time";
import type { KeyValueStorage } from "@/services/storage";

import { CALLER, createCallerNumber, OTHER_CALLER } from "../builders";
import { createPendingPromise, waitForRuns } from "../testPhone";
import { createMonitoredPhones, type MonitoredPhone } from "./monitoredPhone";

const PRIVATE_CALLER = createCallerNumber(1);
const BLOCKED_CALLER = createCallerNumber(2);

/** Returns the result of write number `writeIndex`, or `null` to let it through. */
type Fault = (writeIndex: number, faultIndex: number) => Promise<void> | null;

const FAULTS: Record<string, Fault> = {
  "the process dies": (writeIndex, faultIndex) =>
    writeIndex >= faultIndex ? createPendingPromise() : null,
  "storage fails once": (writeIndex, faultIndex) =>
    writeIndex === faultIndex ? Promise.reject(new Error("Disk I/O error")) : null,
  "storage stays full": (writeIndex, faultIndex) =>
    writeIndex >= faultIndex ? Promise.reject(new Error("Disk is full")) : null,
};

/** Misses four calls, of which the last needs a retry, in a process with `storage`. */
async function missCalls(phone: MonitoredPhone, storage: KeyValueStorage) {
  startApp(Object.assign(Object.create(phone), { storage }));
  for (const number of [CALLER, PRIVATE_CALLER, BLOCKED_CALLER, OTHER_CALLER]) {
    phone.clock.offsetMs += 1;
    phone.setAirplaneMode(number === OTHER_CALLER);
    // A dead process never finishes its run.
    await Promise.race([phone.missCall(number), waitForRuns()]);
  }
  phone.setAirplaneMode(false);
  await Promise.race([phone.advanceTime(MINUTE_MS), waitForRuns()]);
}

async function runWithFault(injectFault: Fault, faultIndex: number) {
  const { owner, assistant } = await createMonitoredPhones();
  await owner.addToList("private", PRIVATE_CALLER);
  await owner.addToList("blocked", BLOCKED_CALLER);
  let writeCount = 0;
  await missCalls(owner, {
    getAllKeys: () => owner.storage.getAllKeys(),
    multiGet: (keys) => owner.storage.multiGet(keys),
    multiSet: (pairs) => injectFault(writeCount++, faultIndex) ?? owner.storage.multiSet(pairs),
    multiRemove: (keys) => injectFault(writeCount++, faultIndex) ?? owner.storage.multiRemove(keys),
  });
  await owner.finishQueuedWork();

  // An attempt whose result was not stored waits for the owner's Resend.
  const unconfirmedNumbers = owner
    .getEntries()
    .filter((entry) => entry.smsError === "unconfirmed")
    .map((entry) => entry.number);
  return {
    writeCount,
    violations: owner.findViolations(),
    textedOrUnconfirmedNumbers: new Set([...owner.getTextedNumbers(), ...unconfirmedNumbers]),
    alertedNumbers: await assistant.fetchAlertedNumbers(),
  };
}

it.each(Object.entries(FAULTS))(
  "loses and repeats nothing when %s at any write",
  async (_description, injectFault) => {
    const { writeCount } = await runWithFault(injectFault, Infinity);
    expect(writeCount).toBeGreaterThan(10);

    for (let faultIndex = 0; faultIndex < writeCount; faultIndex += 1) {
      expect({ faultIndex, ...(await runWithFault(injectFault, faultIndex)) }).toMatchObject({
        faultIndex,
        violations: [],
        textedOrUnconfirmedNumbers: new Set([CALLER, PRIVATE_CALLER, OTHER_CALLER]),
        alertedNumbers: [OTHER_CALLER, CALLER],
      });
    }
  },
);
