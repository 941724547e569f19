import { getHistoryStart } from "@/domain/replyHistory";
import type { Mode } from "@/domain/settings";
import { translate } from "@/i18n";

import type { App } from "./app";
import { closeReturnedCalls } from "./closeReturnedCalls";
import { deliverAlerts } from "./deliverAlerts";
import { getMissingPermission, notifyUser, refreshDiagnostics } from "./deviceState";
import { loadApp } from "./loadApp";
import { processMissedCalls } from "./processMissedCalls";
import { sendReplies } from "./sendReplies";
import { syncAlertReceipts } from "./syncAlertReceipts";
import { syncAssistantDevice } from "./syncAssistantDevice";
import { syncNativeState } from "./syncNativeState";

export type RunTrigger = "foreground" | "background";

type Step = (app: App) => Promise<void>;

/** Notifies the owner once each time that a missing permission pauses automation. */
async function reportPause(app: App): Promise<void> {
  const { progress, settings } = app.stores;
  const missingPermission = settings.get().automationOn ? getMissingPermission(app) : null;
  if (missingPermission === progress.get().notifiedPermission) return;
  if (missingPermission !== null) {
    const permission = translate(`permissions.names.${missingPermission}`);
    await notifyUser(app, {
      id: "automationPaused",
      title: translate("notifications.automationPaused.title"),
      body: translate("notifications.automationPaused.body", { permission }),
      target: { kind: "home" },
    });
  }
  await progress.update({ notifiedPermission: missingPermission });
}

async function removeExpiredRecords({ stores, services }: App): Promise<void> {
  const historyStart = getHistoryStart(services.clock.now());
  await stores.log.removeExcessEntries();
  await stores.handledCalls.removeMarkersBefore(stores.progress.get().scanStart ?? 0);
  await stores.clearedReplies.removeRecords((replies) =>
    replies.filter((reply) => reply.repliedAt < historyStart),
  );
}

function recordBackgroundRun({ stores, services }: App): Promise<void> {
  return stores.progress.update({ lastBackgroundRunAt: services.clock.now() });
}

function reportRunFailure(app: App): Promise<void> {
  return notifyUser(app, {
    id: "runFailed",
    title: translate("notifications.runFailed.title"),
    body: translate("notifications.runFailed.body"),
    target: { kind: "home" },
  });
}

/** Returns the stages of a run, in order. The steps of one stage run concurrently. */
function getStages(mode: Mode | null, trigger: RunTrigger): Step[][] {
  if (mode !== "owner") return [[syncNativeState, syncAssistantDevice]];
  const isForeground = trigger === "foreground";
  return [
    [syncNativeState, processMissedCalls],
    [closeReturnedCalls],
    [sendReplies, deliverAlerts, isForeground ? refreshDiagnostics : recordBackgroundRun],
    [reportPause, removeExpiredRecords, syncAssistantDevice],
    isForeground ? [syncAlertReceipts] : [],
  ];
}

/** Returns whether `step` succeeded. */
async function runStep(app: App, step: Step): Promise<boolean> {
  try {
    await step(app);
    return true;
  } catch (error) {
    app.services.logger.logError(`The step ${step.name} failed`, error);
    return false;
  }
}

/** Returns whether every step succeeded. A failed step does not stop the others. */
async function runStages(app: App, trigger: RunTrigger): Promise<boolean> {
  const results: boolean[] = [];
  for (const steps of getStages(app.stores.settings.get().mode, trigger)) {
    results.push(...(await Promise.all(steps.map((step) => runStep(app, step)))));
  }
  return !results.includes(false);
}

/**
 * Does everything that is due. Every trigger calls it: it is idempotent, and runs may overlap.
 * It never rejects, because it logs a failure and shows it to the user.
 */
export async function processPendingWork(
  app: App,
  trigger: RunTrigger = "foreground",
): Promise<void> {
  const hasSucceeded = (await runStep(app, loadApp)) && (await runStages(app, trigger));
  app.runtime.hasRunFailed.set(!hasSucceeded);
  if (!hasSucceeded && trigger === "background") await runStep(app, reportRunFailure);
}

/** Starts a run without waiting for the radio or the relay. Every user action ends with it. */
export function requestRun(app: App): void {
  void processPendingWork(app);
}
