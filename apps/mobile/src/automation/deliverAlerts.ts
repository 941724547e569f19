import { createAlertPayload } from "@/domain/alert";
import type { LogEntry } from "@/domain/logEntry";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";

import type { App } from "./app";
import { cancelDisallowedWork } from "./cancelQueuedWork";
import { getMissingPermission } from "./deviceState";
import { trackOwnerRequest } from "./ownerRequest";

const MIN_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Returns the entry whose alert must be retried, or `null` when none is left to deliver. */
async function deliverPendingAlerts(app: App): Promise<LogEntry | null> {
  const { log, settings } = app.stores;
  for (;;) {
    await cancelDisallowedWork(app);
    const { assistantToken, ownerLabel } = settings.get();
    const entry = log.getAll().findLast(({ alertStatus }) => alertStatus === "pending");
    if (entry === undefined || assistantToken === null) return null;
    if (getMissingPermission(app) !== null) return null;

    const payload = createAlertPayload(entry, ownerLabel);
    const request = app.services.pushGateway.send(assistantToken, payload);
    const outcome = await trackOwnerRequest(app, assistantToken, request);
    if (outcome === "unavailable") return entry;
    const alertStatus = outcome === "accepted" ? "sent" : "failed";
    await log.updateRecord(entry.id, (storedEntry) => ({ ...storedEntry, alertStatus }));
  }
}

/** The delay is the alert's age, within bounds, so it doubles with each attempt. */
function getRetryTime(entry: LogEntry, now: number): number {
  const age = now - Date.parse(entry.loggedAt);
  return now + Math.min(Math.max(age, MIN_RETRY_DELAY_MS), MAX_RETRY_DELAY_MS);
}

/** Delivers the pending alerts, earliest call first, and schedules a retry for those that remain. */
export function deliverAlerts(app: App): Promise<void> {
  const { scheduler, clock } = app.services;
  return app.queues.alerts(async () => {
    const undeliveredEntry = await deliverPendingAlerts(app);
    await scheduler.setNetworkTrigger(
      undeliveredEntry === null ? null : getRetryTime(undeliveredEntry, clock.now()),
    );
  });
}
