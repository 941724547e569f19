import type { FakePhone } from "@test/fakes/fakePhone";

import { PHONE_ID } from "./previewOptions";

/** The fakes whose fields are plain data, and survive a page reload. */
const SAVED_FAKES = [
  "callEvents",
  "callScreening",
  "clock",
  "device",
  "permissions",
  "scheduler",
] as const;

interface PhoneSnapshot {
  fakes: Record<string, object>;
  storageItems: [string, string][];
  failsReads: boolean;
  sentTexts: FakePhone["smsSender"]["sentTexts"];
  isAirplaneModeOn: boolean;
}

function getSnapshotKey(phoneId: number): string {
  return `phone-${phoneId}/snapshot`;
}

export function readSnapshot(phoneId: number): PhoneSnapshot | null {
  return JSON.parse(
    localStorage.getItem(getSnapshotKey(phoneId)) ?? "null",
  ) as PhoneSnapshot | null;
}

export function saveSnapshot(phone: FakePhone): void {
  const snapshot: PhoneSnapshot = {
    fakes: Object.fromEntries(SAVED_FAKES.map((name) => [name, phone[name]])),
    storageItems: [...phone.storage.items],
    failsReads: phone.storage.failsReads,
    sentTexts: phone.smsSender.sentTexts,
    isAirplaneModeOn: phone.isAirplaneModeOn,
  };
  localStorage.setItem(getSnapshotKey(PHONE_ID), JSON.stringify(snapshot));
}

export function restoreSnapshot(phone: FakePhone): void {
  const snapshot = readSnapshot(PHONE_ID);
  if (snapshot === null) return;
  for (const name of SAVED_FAKES) Object.assign(phone[name], snapshot.fakes[name]);
  phone.storage.items = new Map(snapshot.storageItems);
  phone.storage.failsReads = snapshot.failsReads;
  phone.smsSender.sentTexts = snapshot.sentTexts;
  phone.setAirplaneMode(snapshot.isAirplaneModeOn);
}
