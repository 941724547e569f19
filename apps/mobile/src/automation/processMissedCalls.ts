import uuid from "react-native-uuid";

import { isMissedCall, type CallLogRow } from "@/domain/callLog";
import type { Contact } from "@/domain/contact";
import { handleMissedCall } from "@/domain/missedCall";
import { getRecentReplies } from "@/domain/replyHistory";
import { DAY_MS, HOUR_MS } from "@/domain/time";
import type { Write } from "@/state/database";

import { getOwnerRules, type App } from "./app";
import { getMissingPermission, hasPermission } from "./deviceState";

/** Android writes a row when its call ends, so a new row can start long before the last scan. */
const SCAN_OVERLAP_MS = DAY_MS;
/** `scanStart` advances in steps, so that most scans write nothing. */
const SCAN_START_STEP_MS = HOUR_MS;

async function readMissedCalls(app: App, since: number): Promise<CallLogRow[]> {
  const rows = await app.services.callEvents.readCallLog(since);
  return rows.filter(isMissedCall);
}

/** Returns the writes that mark every call now in the call log as handled. */
export async function prepareScanBaseline(app: App): Promise<Write[]> {
  const { handledCalls, progress } = app.stores;
  const now = app.services.clock.now();
  const scanStart = now - SCAN_OVERLAP_MS;
  const calls = await readMissedCalls(app, scanStart);
  return [
    handledCalls.prepareMarkers(calls),
    progress.prepareUpdate({ scanStart, automationEnabledAt: now }),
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
    const entry = handleMissedCall(uuid.v4(), call, {
      ...getOwnerRules(app),
      now,
      homeRegion,
      simCards,
      contacts,
      recentReplies: [...getRecentReplies(log.getAll(), now), ...clearedReplies.getAll()],
    });
    return [handledCalls.prepareMarkers([call]), log.preparePut(entry === null ? [] : [entry])];
  });
}

/** Logs every missed call that has not been handled, which queues its text and its alert. */
export function processMissedCalls(app: App): Promise<void> {
  const { database, handledCalls, progress, settings } = app.stores;
  return app.queues.scan(async () => {
    if (!settings.get().automationOn || getMissingPermission(app) !== null) return;
    const now = app.services.clock.now();
    const { scanStart } = progress.get();
    if (scanStart === null || scanStart > now) {
      // The clock went back beyond the markers, so handled calls cannot be told from new ones.
      const baseline = await prepareScanBaseline(app);
      return database.commitWrites(() => baseline);
    }

    const calls = handledCalls.filterUnhandledCalls(await readMissedCalls(app, scanStart));
    const needsContacts = calls.length > 0 && hasPermission(app, "contacts");
    const contacts = needsContacts ? await app.services.contacts.listContacts() : [];
    for (const call of calls) await logMissedCall(app, call, contacts);

    const nextScanStart = now - SCAN_OVERLAP_MS;
    if (nextScanStart - scanStart >= SCAN_START_STEP_MS) {
      await progress.update({ scanStart: nextScanStart });
    }
  });
}
