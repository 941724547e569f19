import type { SystemSettingsPage } from "@/services/device";

import { useAction } from "./useAction";

export function useOpenSystemSettings(): (page: SystemSettingsPage) => void {
  const runAction = useAction();
  return (page) => runAction((app) => app.services.device.openSettings(page), "common.openFailed");
}
