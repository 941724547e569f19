import { findBackgroundRisks, type BackgroundRisk } from "@/domain/health";

import { useAppValue } from "./appContext";

/** Returns what stops or will stop replies while the app is closed, most urgent first. */
export function useBackgroundRisks(): BackgroundRisk[] {
  return useAppValue(({ stores, runtime }) => {
    const diagnostics = runtime.diagnostics.get();
    if (diagnostics === null) return [];
    const { automationEnabledAt, lastBackgroundRunAt } = stores.automationState.get();
    const { automationOn, disabledSubscriptionIds } = stores.settings.get();
    const state = {
      powerStatus: diagnostics.powerStatus,
      simCards: runtime.device.get().simCards,
      automationEnabledAt: automationOn ? automationEnabledAt : null,
      lastBackgroundRunAt,
      disabledSubscriptionIds,
    };
    return findBackgroundRisks(state, runtime.now.get());
  });
}
