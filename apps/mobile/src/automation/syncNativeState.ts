import { findMissingDndPermission } from "@/domain/permissions";
import { getAllowedNumbers, type ScreeningRules } from "@/domain/screening";

import type { App } from "./app";

function getScreeningRules({ stores, runtime }: App): ScreeningRules | null {
  const settings = stores.settings.get();
  if (settings.mode !== "owner") return null;
  const { grantedPermissions, homeRegion } = runtime.device.get();
  return {
    isEnabled: settings.dndOn && findMissingDndPermission(grantedPermissions) === null,
    region: homeRegion,
    allowedNumbers: getAllowedNumbers(settings, stores.lists.getAll()),
  };
}

/** Gives the native side what it needs while the app is closed: screening rules and triggers. */
export function syncNativeState(app: App): Promise<void> {
  const { callEvents, callScreening, device, scheduler } = app.services;
  return app.queues.native(async () => {
    const { mode, automationOn, dndOn } = app.stores.settings.get();
    if (device.supportsOwnerMode) {
      await callScreening.setRules(getScreeningRules(app));
      await callEvents.setMonitoringEnabled(automationOn);
      if (mode !== "owner") {
        await scheduler.setAlarm(null);
        await scheduler.setNetworkTrigger(null);
      }
    }
    const { isDeletionPending } = app.stores.registration.get();
    await scheduler.setPeriodicRunEnabled(
      automationOn || dndOn || mode === "assistant" || isDeletionPending,
    );
  });
}
