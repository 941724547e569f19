import { findBackgroundRisks, type BackgroundRisk } from "@/domain/health";

import { useAppValue } from "./appContext";

/** Returns what stops or will stop replies while the app is closed, most urgent first. */
export function useBackgroundRisks(): BackgroundRisk[] {
  return useAppValue(({ stores, runtime }) => {
    const diagnostics = runtime.diagnostics.get();
    if (diagnostics === null) return [];
    const { automationEnabledAt, lastBackgroundRunAt } = stores.progress.get();
    const state = {
      powerStatus: diagnostics.powerStatus,
      simCards: runtime.device.get().simCards,
      automationEnabledAt: stores.settings.get().automationOn ? automationEnabledAt : null,
      lastBackgroundRunAt,
    };
    return findBackgroundRisks(state, runtime.now.get());
  });
}
