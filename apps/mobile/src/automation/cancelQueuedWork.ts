import type { LogEntry } from "@/domain/logEntry";
import { findCancelledEntries, type OwnerRules } from "@/domain/queuedWork";
import type { Write } from "@/state/database";

import { getOwnerRules, type App } from "./app";
import { notifyTextFailed } from "./problemNotifications";

/** Returns the write that cancels the queued texts and alerts that `rules` do not allow. */
export function prepareCancellations(app: App, rules: OwnerRules): Write {
  const { log } = app.stores;
  return log.preparePut(findCancelledEntries(log.getAll(), rules, app.services.clock.now()));
}

/** Checks the queued texts and alerts against the current rules. */
export async function cancelDisallowedWork(app: App): Promise<void> {
  let cancelledEntries: LogEntry[] = [];
  await app.stores.log.putRecords((entries) => {
    cancelledEntries = findCancelledEntries(entries, getOwnerRules(app), app.services.clock.now());
    return cancelledEntries;
  });
  for (const entry of cancelledEntries.filter(({ smsError }) => smsError === "expired")) {
    await notifyTextFailed(app, entry);
  }
}
