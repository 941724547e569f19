import { requestPermission } from "@/automation/actions/permissionActions";
import type { PermissionName } from "@/domain/permissions";
import type { SystemSettingsPage } from "@/services/device";

import { useAction } from "./useAction";

export function getPermissionSettingsPage(name: PermissionName): SystemSettingsPage {
  return name === "callScreening" ? "defaultApps" : "appInfo";
}

/** Returns a function that requests a permission, and opens its settings if no dialog appears. */
export function useGrantPermission(): (name: PermissionName) => void {
  const runAction = useAction();
  return (name) =>
    runAction(async (app) => {
      if ((await requestPermission(app, name)) !== "blocked") return;
      await app.services.device.openSettings(getPermissionSettingsPage(name));
    }, "common.openFailed");
}
