import type { LogEntry } from "@/domain/logEntry";
import { reviseEntry } from "@/domain/queuedWork";
import {
  finishAttempt,
  getNextAttemptTime,
  isAttemptInProgress,
  startAttempt,
  type AttemptResult,
} from "@/domain/replyAttempt";
import { MINUTE_MS } from "@/domain/time";
import { translate } from "@/i18n";
import { formatCaller } from "@/i18n/format";

import { getOwnerRules, type App } from "./app";
import { cancelDisallowedWork } from "./cancelQueuedWork";
import { getMissingPermission, notifyUser } from "./deviceState";
import { sendSms } from "./sendSms";

/** The delay of the next run when a storage failure has left a text overdue. */
const OVERDUE_ALARM_DELAY_MS = MINUTE_MS;

/** Returns `Infinity` for an entry with no attempt queued, or whose attempt is paused. */
function getDueTime(app: App, entry: LogEntry): number {
  const attemptTime = getNextAttemptTime(entry);
  if (attemptTime === null) return Infinity;
  return entry.isManualSend || getMissingPermission(app) === null ? attemptTime : Infinity;
}

async function storeResult(app: App, entryId: string, result: AttemptResult): Promise<void> {
  const { log } = app.stores;
  await log.updateRecord(entryId, (entry) =>
    finishAttempt(entry, result, app.services.clock.now()),
  );

  const entry = log.getById(entryId);
  if (entry?.smsStatus !== "failed" || entry.retryTimes.length > 0) return;
  const caller = formatCaller(entry, app.runtime.device.get().homeRegion);
  await notifyUser(app, {
    id: entry.id,
    title: translate("notifications.textFailed.title", { caller }),
    body: translate("notifications.textFailed.body"),
    target: { kind: "logEntry", id: entry.id },
  });
}

/** The rules are checked, and the attempt is recorded, in one write before the radio is called. */
async function sendReply(app: App, entryId: string): Promise<void> {
  const { log } = app.stores;
  await log.updateRecord(entryId, (storedEntry) => {
    const now = app.services.clock.now();
    const entry = reviseEntry(storedEntry, getOwnerRules(app), now);
    return getDueTime(app, entry) <= now ? startAttempt(entry, now) : entry;
  });

  const entry = log.getById(entryId);
  if (entry === undefined || !isAttemptInProgress(entry)) return;
  await storeResult(app, entryId, await sendSms(app, entry));
}

function scheduleNextAttempt(app: App): Promise<void> {
  const { scheduler, clock } = app.services;
  const dueTime = Math.min(...app.stores.log.getAll().map((entry) => getDueTime(app, entry)));
  if (dueTime === Infinity) return scheduler.setAlarm(null);
  const now = clock.now();
  return scheduler.setAlarm(dueTime > now ? dueTime : now + OVERDUE_ALARM_DELAY_MS);
}

/** Sends every text that is due, earliest call first, and sets the alarm for the next retry. */
export function sendReplies(app: App): Promise<void> {
  const { log } = app.stores;
  return app.queues.texts(async () => {
    try {
      // The queue is serial, so an attempt in progress here lost its result to a crash.
      for (const entry of log.getAll().filter(isAttemptInProgress)) {
        await storeResult(app, entry.id, "unconfirmed");
      }
      for (;;) {
        const now = app.services.clock.now();
        const dueEntry = log.getAll().findLast((entry) => getDueTime(app, entry) <= now);
        if (dueEntry === undefined) break;
        await sendReply(app, dueEntry.id);
      }
      await cancelDisallowedWork(app);
    } finally {
      await scheduleNextAttempt(app);
    }
  });
}
