import { useEffect } from "react";
import { AppState } from "react-native";

import { loadFullLog } from "@/automation/loadApp";
import { requestRun } from "@/automation/processPendingWork";
import { useApp, useAppValue } from "@/components/appContext";
import { SECOND_MS } from "@/domain/time";

/** Keeps the time, the assistant's receipts and alerts without a push current on screen. */
const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Runs the pending work on launch and resume, and on each trigger while the app is open. */
export function useForegroundRuns(): void {
  const app = useApp();
  const isLoaded = useAppValue(({ runtime }) => runtime.loadStatus.get() === "loaded");

  useEffect(() => {
    // Outside the foreground, timers run only during a background task, which covers its own run.
    const runIfVisible = (): void => {
      if (AppState.currentState !== "background") requestRun(app);
    };
    requestRun(app);
    const interval = setInterval(runIfVisible, POLL_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener("change", runIfVisible);
    const unsubscribeFromNetwork = app.services.network.onReconnect(runIfVisible);
    const unsubscribeFromPush = app.services.notifications.onPushReceived(runIfVisible);
    return () => {
      clearInterval(interval);
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      unsubscribeFromPush();
    };
  }, [app]);

  useEffect(() => {
    if (isLoaded) void loadFullLog(app).then(() => requestRun(app));
  }, [app, isLoaded]);
}
