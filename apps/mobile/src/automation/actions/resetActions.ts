import type { Mode } from "@/domain/settings";

import type { App } from "../app";
import { requestRun } from "../processPendingWork";
import { updateSettings } from "./settingsActions";

/** Erases the user's data. The run that follows clears native state and the relay's registration. */
export async function resetData(app: App): Promise<void> {
  const { database, format, registration, settings } = app.stores;
  if (settings.get().mode === "assistant" || registration.get().pairingCode !== null) {
    await registration.update({
      pairingCode: null,
      isCodeReplaced: false,
      isDeletionPending: true,
    });
  }
  await database.removeKeys(() =>
    database.listKeys().filter((key) => key !== format.key && key !== registration.key),
  );
  app.runtime.relayStatus.set("connecting");
  requestRun(app);
  await app.services.notifications.dismissAllNotifications();
  await app.services.externalApps.deleteSharedFile();
}

/** Erases the current mode's data, and keeps only the appearance. */
export async function switchMode(app: App, mode: Mode): Promise<void> {
  const { appearance } = app.stores.settings.get();
  await resetData(app);
  await updateSettings(app, { mode, appearance });
}

export async function removeUnreadableRecords(app: App): Promise<void> {
  const { database, registration } = app.stores;
  if (database.getUnreadableKeys().includes(registration.key)) {
    await registration.update({ isCodeReplaced: true });
  }
  await database.removeKeys(() => database.getUnreadableKeys());
  requestRun(app);
}
