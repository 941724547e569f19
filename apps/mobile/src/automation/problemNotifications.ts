import type { LogEntry } from "@/domain/logEntry";
import { translate } from "@/i18n";
import { formatCaller } from "@/i18n/format";
import type { NotificationTarget } from "@/services/notifications";

import type { App } from "./app";
import { getMissingPermission, hasPermission } from "./deviceState";

type Problem = "automationPaused" | "pairingBroken" | "runFailed" | "textFailed";

/** The notification's id is the target's id if it has one, else `problem`. */
export async function notifyProblem(
  app: App,
  problem: Problem,
  values: Record<string, string> = {},
  target: NotificationTarget = { kind: "home" },
): Promise<void> {
  if (!hasPermission(app, "notifications")) return;
  await app.services.notifications.showNotification({
    id: "id" in target ? target.id : problem,
    title: translate(`notifications.${problem}.title`, values),
    body: translate(`notifications.${problem}.body`, values),
    target,
  });
}

export function dismissProblem(app: App, problem: Problem): Promise<void> {
  return app.services.notifications.dismissNotification(problem);
}

export function notifyTextFailed(app: App, entry: LogEntry): Promise<void> {
  const caller = formatCaller(entry, app.runtime.device.get().homeRegion);
  return notifyProblem(app, "textFailed", { caller }, { kind: "logEntry", id: entry.id });
}

/** Shows one notification for as long as a missing permission pauses automation. */
export async function syncPauseNotification(app: App): Promise<void> {
  const { automationState, settings } = app.stores;
  const missingPermission = settings.get().automationOn ? getMissingPermission(app) : null;
  if (missingPermission === automationState.get().notifiedPermission) return;
  if (missingPermission === null) {
    await dismissProblem(app, "automationPaused");
  } else {
    const permission = translate(`permissions.names.${missingPermission}`);
    await notifyProblem(app, "automationPaused", { permission });
  }
  await automationState.update({ notifiedPermission: missingPermission });
}
