import type { Services } from "@/services/services";

import { createApp, type App } from "./app";
import { processPendingWork } from "./processPendingWork";

/** Creates the app and defines its background task. It reads nothing until the first run. */
export function startApp(services: Services): App {
  const app = createApp(services);
  services.scheduler.defineTask(() => processPendingWork(app, "background"));
  return app;
}
