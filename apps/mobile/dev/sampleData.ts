import { HIDDEN_CALLER } from "@test/fakes/fakePhone";
import uuid from "react-native-uuid";

import { markAlertHandled } from "@/automation/actions/assistantActions";
import { addToList } from "@/automation/actions/listActions";
import { enableAutomation, updateSettings } from "@/automation/actions/settingsActions";
import { processPendingWork } from "@/automation/processPendingWork";
import { CallType } from "@/domain/callLog";
import { PERMISSION_NAMES } from "@/domain/permissions";
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from "@/domain/time";

import type { Preview } from "./preview";

const MAYA = { number: "+14155550188", name: "Maya Okafor" };
const DANIEL = { number: "+14155550121", name: "Daniel Lindqvist" };
const PRIYA = { number: "+16285550164", name: "Priya Raman" };
const SCHOOL = { number: "+14155550109", name: "Hillside School" };
const NEW_CALLER = { number: "+14155550142", name: null };
const REPEAT_CALLER = { number: "+16285550117", name: null };

/** Missed calls per day, from 13 days ago until 2 days ago. */
const EARLIER_CALL_COUNTS = [2, 4, 3, 5, 1, 0, 3, 6, 4, 2, 0, 3];

/** Plays two weeks of calls through the real automation, ending now. */
async function loadOwnerSample({ phone, app }: Preview): Promise<void> {
  const endTime = phone.clock.now();
  const advanceToAge = (ageMs: number): Promise<void> =>
    phone.advanceTime(endTime - ageMs - phone.clock.now());

  phone.permissions.granted = [...PERMISSION_NAMES];
  await updateSettings(app, { mode: "owner", automationOn: false });
  phone.clock.setTime(endTime - 14 * DAY_MS);
  await enableAutomation(app);
  await addToList(app, "whitelist", [MAYA, SCHOOL, { number: "+442079460958", name: null }]);
  await addToList(app, "private", [DANIEL]);
  await addToList(app, "blocked", [{ number: "+18005550199", name: null }]);

  for (const [dayIndex, callCount] of EARLIER_CALL_COUNTS.entries()) {
    await advanceToAge((13 - dayIndex) * DAY_MS);
    for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
      const number = `+131255501${10 + dayIndex * 6 + callIndex}`;
      await phone.missCall(number);
      await phone.advanceTime(7 * MINUTE_MS);
      await phone.endCall({ number, type: CallType.outgoing, durationSeconds: 90 });
    }
  }

  const recentCalls = [
    { ageMs: 29 * HOUR_MS + 10 * MINUTE_MS, caller: { number: PRIYA.number } },
    { ageMs: 22 * HOUR_MS + 21 * MINUTE_MS, caller: HIDDEN_CALLER },
    { ageMs: 20 * HOUR_MS + 57 * MINUTE_MS, caller: { number: REPEAT_CALLER.number } },
    { ageMs: 20 * HOUR_MS + 54 * MINUTE_MS, caller: { number: REPEAT_CALLER.number } },
    { ageMs: 3 * HOUR_MS + 39 * MINUTE_MS, caller: { number: DANIEL.number } },
    { ageMs: 86 * MINUTE_MS, caller: { number: NEW_CALLER.number }, hasNoSignal: true },
    { ageMs: 3 * MINUTE_MS, caller: { number: MAYA.number } },
  ];
  for (const { ageMs, caller, hasNoSignal } of recentCalls) {
    await advanceToAge(ageMs);
    phone.smsSender.errorCode = hasNoSignal ? "no_service" : null;
    await phone.endCall(caller);
  }
  await advanceToAge(0);
  phone.setAirplaneMode(false);
}

/** Sends alerts to this phone's own pairing code. */
async function loadAssistantSample({ phone, app }: Preview): Promise<void> {
  await processPendingWork(app);
  const { pairingCode } = app.stores.registration.get();
  if (pairingCode === null) throw new Error("Sample alerts need a pairing code from the relay");

  const calls = [
    { ...REPEAT_CALLER, ownerLabel: "Dr. Alvarez", ageMs: 20 * HOUR_MS + 54 * MINUTE_MS },
    { ...PRIYA, ownerLabel: "Dr. Alvarez", ageMs: 5 * HOUR_MS + 10 * MINUTE_MS },
    { ...NEW_CALLER, ownerLabel: "Dr. Chen", ageMs: 86 * MINUTE_MS },
    { ...MAYA, ownerLabel: "Dr. Alvarez", ageMs: 3 * MINUTE_MS },
  ];
  for (const { ageMs, ...call } of calls) {
    const callAt = toTimestamp(phone.clock.now() - ageMs);
    await phone.pushGateway.send(pairingCode, { ...call, id: uuid.v4(), callAt, isTest: false });
  }
  await processPendingWork(app);
  for (const alert of app.stores.receivedAlerts.getAll().slice(-2)) {
    await markAlertHandled(app, alert);
  }
}

export async function loadSampleData(preview: Preview): Promise<void> {
  if (preview.app.stores.settings.get().mode === "assistant") await loadAssistantSample(preview);
  else await loadOwnerSample(preview);
  await processPendingWork(preview.app);
}
