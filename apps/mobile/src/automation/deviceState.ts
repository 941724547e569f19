import {
  findMissingAutomationPermission,
  PERMISSION_NAMES,
  type PermissionName,
} from "@/domain/permissions";
import { getHomeRegion } from "@/domain/simCard";

import type { App } from "./app";

export async function refreshDeviceState({ services, runtime }: App): Promise<void> {
  const { device, permissions, clock } = services;
  const names: readonly PermissionName[] = device.supportsOwnerMode
    ? PERMISSION_NAMES
    : ["notifications"];
  const [grants, simCards] = await Promise.all([
    Promise.all(names.map((name) => permissions.isGranted(name))),
    device.supportsOwnerMode ? device.getSimCards() : Promise.resolve([]),
  ]);
  runtime.now.set(clock.now());
  runtime.device.set({
    grantedPermissions: names.filter((_, index) => grants[index]),
    simCards,
    homeRegion: getHomeRegion(simCards, device.getLocaleRegion()),
    uses24HourClock: device.uses24HourClock(),
  });
}

export async function refreshDiagnostics(app: App): Promise<void> {
  const { device, callScreening } = app.services;
  app.runtime.diagnostics.set({
    powerStatus: await device.getPowerStatus(),
    systemCallFilter: hasPermission(app, "dndAccess")
      ? await callScreening.getSystemCallFilter()
      : null,
    silencingSuspendedUntil: await callScreening.getSilencingSuspendedUntil(),
  });
}

export function hasPermission({ runtime }: App, name: PermissionName): boolean {
  return runtime.device.get().grantedPermissions.includes(name);
}

/** Returns the permission whose absence pauses automation, if there is one. */
export function getMissingPermission({ runtime }: App): PermissionName | null {
  return findMissingAutomationPermission(runtime.device.get().grantedPermissions);
}

export function isAutomationActive(app: App): boolean {
  return app.stores.settings.get().automationOn && getMissingPermission(app) === null;
}
