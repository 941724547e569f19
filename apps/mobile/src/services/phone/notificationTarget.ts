import * as v from "valibot";

import type { NotificationTarget } from "../notifications";

const pushDataSchema = v.object({ alertId: v.string() });

const localDataSchema = v.object({
  target: v.object({ kind: v.picklist(["alert", "logEntry"]), id: v.string() }),
});

/** Returns the record that a notification's `data` names, else Home. */
export function parseNotificationTarget(data: unknown): NotificationTarget {
  if (v.is(pushDataSchema, data)) return { kind: "alert", id: data.alertId };
  if (v.is(localDataSchema, data)) return data.target;
  return { kind: "home" };
}
