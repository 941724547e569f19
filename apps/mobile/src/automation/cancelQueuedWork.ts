import { findCancelledEntries, type OwnerRules } from "@/domain/queuedWork";
import type { Write } from "@/state/database";

import { getOwnerRules, type App } from "./app";

/** Returns the write that cancels the queued texts and alerts that `rules` do not allow. */
export function prepareCancellations(app: App, rules: OwnerRules): Write {
  const { log } = app.stores;
  return log.preparePut(findCancelledEntries(log.getAll(), rules, app.services.clock.now()));
}

/** Checks the queued texts and alerts against the current rules. */
export function cancelDisallowedWork(app: App): Promise<void> {
  return app.stores.database.commitWrites(() => [prepareCancellations(app, getOwnerRules(app))]);
}
