import { findReturnedCalls, getCallbackWindowEntries } from "@/domain/callback";
import type { LogEntry } from "@/domain/logEntry";

import type { App } from "./app";
import { hasPermission } from "./deviceState";

function getUnreturnedEntries(app: App): LogEntry[] {
  const entries = getCallbackWindowEntries(app.stores.log.getAll(), app.services.clock.now());
  return entries.filter((entry) => entry.followUp !== "call");
}

/** Marks the entries whose caller the owner has since spoken to. */
export async function closeReturnedCalls(app: App): Promise<void> {
  const earliestEntry = getUnreturnedEntries(app).at(-1);
  if (earliestEntry === undefined || !hasPermission(app, "callLog")) return;

  const rows = await app.services.callEvents.readCallLog(Date.parse(earliestEntry.callAt));
  // A clock correction can leave rows in the future, which would close every new call.
  const pastRows = rows.filter((row) => row.startedAt <= app.services.clock.now());
  const { homeRegion } = app.runtime.device.get();
  await app.stores.log.putRecords(() =>
    findReturnedCalls(getUnreturnedEntries(app), pastRows, homeRegion).map((entry) => ({
      ...entry,
      followUp: "call",
    })),
  );
}
