import { updateSettings, type SettingsUpdate } from "@/automation/actions/settingsActions";

import { useAction } from "./useAction";

export function useSaveSettings(): (update: SettingsUpdate) => void {
  const runAction = useAction();
  return (update) => runAction((app) => updateSettings(app, update));
}
