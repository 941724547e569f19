import type { PermissionName } from "@/domain/permissions";
import type { PermissionResult } from "@/services/permissions";

import type { App } from "../app";
import { refreshDeviceState } from "../deviceState";
import { requestRun } from "../processPendingWork";

export async function requestPermission(app: App, name: PermissionName): Promise<PermissionResult> {
  const result = await app.services.permissions.requestPermission(name);
  await refreshDeviceState(app);
  requestRun(app);
  return result;
}
