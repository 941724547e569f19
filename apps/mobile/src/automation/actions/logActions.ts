import type { LogEntry } from "@/domain/logEntry";
import { canSendManually, isTextQueued, queueManualAttempt } from "@/domain/replyAttempt";
import { getRecentReplies } from "@/domain/replyHistory";

import type { App } from "../app";
import { requestRun } from "../processPendingWork";

/** Marks the entry's text as due, for Resend and Send now. */
export async function resendText(app: App, entryId: string): Promise<void> {
  await app.stores.log.updateRecord(entryId, (entry) =>
    canSendManually(entry) ? queueManualAttempt(entry, app.services.clock.now()) : entry,
  );
  requestRun(app);
  await app.services.notifications.dismissNotification(entryId);
}

/** Removes every entry with its queued work. The duplicate window and the rate limit still hold. */
export async function clearLog(app: App): Promise<void> {
  const { database, log, clearedReplies } = app.stores;
  // In the scan queue, no entry can be added between the two writes.
  await app.queues.scan(async () => {
    await clearedReplies.putRecords(() => {
      // A queued text is dropped with its entry, so it must not suppress the caller's next one.
      const entries = log.getAll().filter((entry) => !isTextQueued(entry));
      return getRecentReplies(entries, app.services.clock.now());
    });
    await database.removeKeys(() => log.listKeys());
  });
  requestRun(app);
  await app.services.notifications.dismissAllNotifications();
  await app.services.externalApps.deleteSharedFile();
}

/** Marking a number's latest entry as done closes its callback. `null` reopens it. */
export function setFollowUp(
  app: App,
  entryId: string,
  followUp: LogEntry["followUp"],
): Promise<void> {
  return app.stores.log.updateRecord(entryId, (entry) => ({ ...entry, followUp }));
}
