import type { LogEntry } from "@/domain/logEntry";
import { applyCancellationRules } from "@/domain/queuedWork";
import {
  finishAttempt,
  getNextAttemptTime,
  isAttemptInProgress,
  isTextQueued,
  startAttempt,
  type AttemptResult,
} from "@/domain/replyAttempt";

import { getOwnerRules, type App } from "./app";
import { cancelDisallowedWork } from "./cancelQueuedWork";
import { getMissingPermission } from "./deviceState";
import { notifyTextFailed } from "./problemNotifications";
import { sendSms } from "./sendSms";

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
  if (entry?.smsStatus === "failed" && !isTextQueued(entry)) await notifyTextFailed(app, entry);
}

/** The rules are checked, and the attempt is recorded, in one write before the radio is called. */
async function sendReply(app: App, entryId: string): Promise<void> {
  const { log } = app.stores;
  await log.updateRecord(entryId, (storedEntry) => {
    const now = app.services.clock.now();
    const entry = applyCancellationRules(storedEntry, getOwnerRules(app), now);
    return getDueTime(app, entry) <= now ? startAttempt(entry, now) : entry;
  });

  const entry = log.getById(entryId);
  if (entry === undefined || !isAttemptInProgress(entry)) return;
  await storeResult(app, entryId, await sendSms(app, entry));
}

function scheduleNextAttempt(app: App): Promise<void> {
  const dueTime = Math.min(...app.stores.log.getAll().map((entry) => getDueTime(app, entry)));
  return app.services.scheduler.setAlarm(dueTime === Infinity ? null : dueTime);
}

/** Sends every text that is due, earliest call first, and sets the alarm for the next retry. */
export function sendReplies(app: App): Promise<void> {
  const { log } = app.stores;
  return app.queues.texts(async () => {
    // The queue is serial, so an attempt in progress here lost its result to a crash.
    for (const entry of log.getAll().filter(isAttemptInProgress)) {
      await storeResult(app, entry.id, "unconfirmed");
    }
    for (;;) {
      await cancelDisallowedWork(app);
      const now = app.services.clock.now();
      const dueEntry = log.getAll().findLast((entry) => getDueTime(app, entry) <= now);
      if (dueEntry === undefined) break;
      await sendReply(app, dueEntry.id);
    }
    await scheduleNextAttempt(app);
  });
}
