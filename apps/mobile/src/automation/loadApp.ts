import { LoadError } from "@/state/loadError";
import { loadStores } from "@/state/stores";

import type { App } from "./app";
import { refreshDeviceState } from "./deviceState";

/** Loads the stores, unless they are loaded, and reads the device's current state. */
export function loadApp(app: App): Promise<void> {
  const { loadStatus } = app.runtime;
  return app.queues.load(async () => {
    if (loadStatus.get() === "loaded") return refreshDeviceState(app);
    try {
      await refreshDeviceState(app);
      await loadStores(app.stores, app.services.clock.now());
      loadStatus.set("loaded");
    } catch (error) {
      loadStatus.set(error instanceof LoadError ? error.reason : "failed");
      throw error;
    }
  });
}

/** Loads the older log entries, which only screens need. Reports a failure in `fullLogStatus`. */
export async function loadFullLog({ stores, runtime, services }: App): Promise<void> {
  runtime.fullLogStatus.set("loading");
  try {
    await stores.log.loadAllEntries();
    runtime.fullLogStatus.set("loaded");
  } catch (error) {
    services.logger.logError("Loading the full log failed", error);
    runtime.fullLogStatus.set("failed");
  }
}
