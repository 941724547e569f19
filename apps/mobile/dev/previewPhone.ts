import { FakeClock } from "@test/fakes/fakeClock";
import { FakePhone } from "@test/fakes/fakePhone";

import type { PushGateway } from "@/services/pushGateway";
import { createRelayGateway } from "@/services/relay/relayGateway";
import { getRelayUrl } from "@/services/relay/relayUrl";

import { FakePushGateway } from "./fakePushGateway";
import { restoreSnapshot, saveSnapshot } from "./phoneSnapshot";
import { PHONE_ID, USES_FAKE_RELAY } from "./previewOptions";
import { PreviewViewfinder } from "./PreviewViewfinder";
import { SAMPLE_CONTACTS } from "./sampleContacts";
import { pickContact, pickTime } from "./systemDialogs";

const TICK_INTERVAL_MS = 2000;
const SECRET_KEY = `phone-${PHONE_ID}/deviceSecret`;

function connectToServer(getPhone: () => FakePhone): PushGateway {
  return createRelayGateway({
    baseUrl: getRelayUrl(),
    fetch: (request) =>
      getPhone().isAirplaneModeOn
        ? Promise.reject(new Error("Airplane mode is on"))
        : fetch(request),
    getPushToken: () => getPhone().notifications.getPushToken(),
    secretStorage: {
      readSecret: async () => localStorage.getItem(SECRET_KEY),
      writeSecret: async (secret) => localStorage.setItem(SECRET_KEY, secret),
      deleteSecret: async () => localStorage.removeItem(SECRET_KEY),
    },
  });
}

/** The test fakes, with a running clock, the real relay client, and the browser for user input. */
export function createPreviewPhone(): FakePhone {
  const clock = new FakeClock(() => Date.now());
  const pushGateway = USES_FAKE_RELAY ? new FakePushGateway(clock) : connectToServer(() => phone);
  const phone: FakePhone = new FakePhone(clock, pushGateway);

  phone.logger = { logError: (message, error) => console.error(message, error) };
  phone.contacts.savedContacts = SAMPLE_CONTACTS;
  phone.contacts.pickContact = () => pickContact(SAMPLE_CONTACTS);
  phone.timePicker = { pickTime };
  phone.qrScanner.Viewfinder = PreviewViewfinder;
  phone.externalApps.writeClipboard = (text) => navigator.clipboard.writeText(text);
  phone.externalApps.readClipboard = () => navigator.clipboard.readText();

  restoreSnapshot(phone);
  addEventListener("pagehide", () => saveSnapshot(phone));
  setInterval(() => {
    saveSnapshot(phone);
    // A browser gets no push, so the preview reports one on every tick.
    if (!USES_FAKE_RELAY) phone.notifications.pushes.emit();
    void phone.advanceTime(0);
  }, TICK_INTERVAL_MS);
  return phone;
}
