import type { PermissionName } from "@/domain/permissions";
import type { Settings } from "@/domain/settings";
import type { PermissionResult } from "@/services/permissions";

import { getOwnerRules, type App } from "../app";
import { prepareCancellations } from "../cancelQueuedWork";
import { getMissingPermission, refreshDeviceState } from "../deviceState";
import { prepareScanBaseline } from "../processMissedCalls";
import { requestRun } from "../processPendingWork";

/** Stores `changes`, and cancels the queued work that they disallow, in one transaction. */
export async function updateSettings(app: App, changes: Partial<Settings>): Promise<void> {
  const { database, settings } = app.stores;
  await database.commitWrites(() => [
    settings.prepareUpdate(changes),
    prepareCancellations(app, {
      ...getOwnerRules(app),
      settings: { ...settings.get(), ...changes },
    }),
  ]);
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

export async function requestPermission(app: App, name: PermissionName): Promise<PermissionResult> {
  const result = await app.services.permissions.requestPermission(name);
  await refreshDeviceState(app);
  requestRun(app);
  return result;
}
