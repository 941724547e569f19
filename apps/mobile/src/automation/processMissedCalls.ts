import uuid from "react-native-uuid";

import { isMissedCall, type CallLogRow } from "@/domain/callLog";
import type { Contact } from "@/domain/contact";
import { createLogEntry } from "@/domain/missedCall";
import { applyCancellationRules } from "@/domain/queuedWork";
import { getRecentReplies } from "@/domain/replyHistory";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/domain/time";
import type { Write } from "@/state/database";

import { getOwnerRules, type App } from "./app";
import { hasPermission, isAutomationActive } from "./deviceState";

/** Android writes a row when its call ends, so a new row can start long before the last scan. */
const SCAN_OVERLAP_MS = DAY_MS;
/** `scanStart` advances in steps, so that most scans write nothing. */
const SCAN_START_STEP_MS = HOUR_MS;
const RECENT_CALL_AGE_MS = 2 * MINUTE_MS;
const CONTACTS_RETRY_COUNT = 2;
const MAX_CONTACTS_WAIT_MS = 30 * MINUTE_MS;

function isRecentCall(call: CallLogRow, now: number): boolean {
  return call.startedAt <= now && now - call.startedAt < RECENT_CALL_AGE_MS;
}

/** A failed read rejects at first, so that it is retried. After that, every caller is unknown. */
async function readContacts(app: App, calls: readonly CallLogRow[]): Promise<Contact[]> {
  const { clock, contacts, logger } = app.services;
  if (calls.length === 0 || !hasPermission(app, "contacts")) return [];
  try {
    return await contacts.listContacts();
  } catch (error) {
    const canWait = calls.every((call) => clock.now() - call.startedAt < MAX_CONTACTS_WAIT_MS);
    if (canWait && app.runtime.failedRunCount.get() < CONTACTS_RETRY_COUNT) throw error;
    logger.logError("Reading the contacts failed", error);
    return [];
  }
}

async function readMissedCalls(app: App, since: number): Promise<CallLogRow[]> {
  const rows = await app.services.callEvents.readCallLog(since);
  return rows.filter(isMissedCall);
}

/** Returns the writes that mark the calls in the call log as handled, except the `isExempt` ones. */
export async function prepareScanBaseline(
  app: App,
  isExempt?: (call: CallLogRow) => boolean,
): Promise<Write[]> {
  const { handledCalls, automationState } = app.stores;
  const now = app.services.clock.now();
  const scanStart = now - SCAN_OVERLAP_MS;
  const calls = await readMissedCalls(app, scanStart);
  return [
    handledCalls.prepareMarkers(calls.filter((call) => !isExempt?.(call))),
    automationState.prepareUpdate({ scanStart, automationEnabledAt: now }),
  ];
}

/** Stores the call's entry and its marker in one transaction, so that it is handled exactly once. */
function logMissedCall(app: App, call: CallLogRow, contacts: readonly Contact[]): Promise<void> {
  const { database, log, clearedReplies, handledCalls, settings } = app.stores;
  return database.commitWrites(() => {
    // A reset during the scan must not be followed by a new marker.
    if (settings.get().mode !== "owner") return [];
    const now = app.services.clock.now();
    const { homeRegion, simCards } = app.runtime.device.get();
    const rules = getOwnerRules(app);
    // A queued text that is about to be cancelled must not make this call a duplicate.
    const entries = log.getAll().map((entry) => applyCancellationRules(entry, rules, now));
    const entry = createLogEntry(uuid.v4(), call, {
      ...rules,
      now,
      homeRegion,
      simCards,
      contacts,
      recentReplies: [...getRecentReplies(entries, now), ...clearedReplies.getAll()],
    });
    return [handledCalls.prepareMarkers([call]), log.preparePut(entry === null ? [] : [entry])];
  });
}

/** Logs every missed call that has not been handled, which queues its text and its alert. */
export function processMissedCalls(app: App): Promise<void> {
  const { database, handledCalls, automationState } = app.stores;
  return app.queues.scan(async () => {
    if (!isAutomationActive(app)) return;
    const now = app.services.clock.now();
    if ((automationState.get().scanStart ?? Infinity) > now) {
      // The clock went back beyond the markers, so only a call that has just ended counts as new.
      const baseline = await prepareScanBaseline(app, (call) => isRecentCall(call, now));
      await database.commitWrites(() => baseline);
    }

    const scanStart = automationState.get().scanStart ?? now;
    const calls = handledCalls.filterUnhandledCalls(await readMissedCalls(app, scanStart));
    const contacts = await readContacts(app, calls);
    for (const call of calls) await logMissedCall(app, call, contacts);

    const nextScanStart = now - SCAN_OVERLAP_MS;
    if (nextScanStart - scanStart >= SCAN_START_STEP_MS) {
      await automationState.update({ scanStart: nextScanStart });
    }
  });
}
