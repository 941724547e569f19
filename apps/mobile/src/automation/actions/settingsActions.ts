import type { PermissionName } from "@/domain/permissions";
import type { Settings } from "@/domain/settings";

import { getOwnerRules, type App } from "../app";
import { prepareCancellations } from "../cancelQueuedWork";
import { getMissingPermission, refreshDeviceState } from "../deviceState";
import { prepareScanBaseline } from "../processMissedCalls";
import { requestRun } from "../processPendingWork";

/** A change that depends on the current value is a function, so that two quick ones both apply. */
export type SettingsUpdate = Partial<Settings> | ((settings: Settings) => Partial<Settings>);

/** Stores `update`, and cancels the queued work that it disallows, in one transaction. */
export async function updateSettings(app: App, update: SettingsUpdate): Promise<void> {
  await app.stores.database.commitWrites(() => {
    const rules = getOwnerRules(app);
    const changes = typeof update === "function" ? update(rules.settings) : update;
    const settings = { ...rules.settings, ...changes };
    return [
      app.stores.settings.prepareUpdate(settings),
      prepareCancellations(app, { ...rules, settings }),
    ];
  });
  requestRun(app);
}

/** Switches automation on for future calls. Returns the permission that prevents it, if any. */
export async function enableAutomation(app: App): Promise<PermissionName | null> {
  const { database, settings } = app.stores;
  await refreshDeviceState(app);
  const missingPermission = getMissingPermission(app);
  if (missingPermission !== null) return missingPermission;

  await app.queues.scan(async () => {
    if (settings.get().automationOn) return;
    const baseline = await prepareScanBaseline(app);
    await database.commitWrites(() => [
      ...baseline,
      settings.prepareUpdate({ automationOn: true }),
    ]);
  });
  requestRun(app);
  return null;
}
