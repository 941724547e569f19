import type { Mode } from "@/domain/settings";
import { MINUTE_MS } from "@/domain/time";

import type { App } from "./app";
import { closeReturnedCalls } from "./closeReturnedCalls";
import { deliverAlerts } from "./deliverAlerts";
import { refreshDiagnostics } from "./deviceState";
import { loadApp } from "./loadApp";
import { dismissProblem, notifyProblem, syncPauseNotification } from "./problemNotifications";
import { processMissedCalls } from "./processMissedCalls";
import { removeExpiredRecords } from "./removeExpiredRecords";
import { sendReplies } from "./sendReplies";
import { syncAlertReceipts } from "./syncAlertReceipts";
import { syncAssistantDevice } from "./syncAssistantDevice";
import { syncNativeState } from "./syncNativeState";

const MIN_REPEAT_DELAY_MS = MINUTE_MS;
const MAX_REPEAT_DELAY_MS = 30 * MINUTE_MS;

type RunTrigger = "foreground" | "background";

type Step = (app: App) => Promise<void>;

function recordBackgroundRun({ stores, services }: App): Promise<void> {
  return stores.automationState.update({ lastBackgroundRunAt: services.clock.now() });
}

/** A failed run may have left a call or a text waiting, so it is repeated with backoff. */
async function scheduleRepeatRun({ stores, runtime, services }: App): Promise<void> {
  const mayBeAutomating =
    stores.settings.get().automationOn || runtime.loadStatus.get() === "failed";
  if (!mayBeAutomating || !services.device.supportsOwnerMode) return;
  const delay = MIN_REPEAT_DELAY_MS * 2 ** (runtime.failedRunCount.get() - 1);
  await services.scheduler.setAlarm(services.clock.now() + Math.min(delay, MAX_REPEAT_DELAY_MS));
}

function notifyRunFailed(app: App): Promise<void> {
  return notifyProblem(app, "runFailed");
}

function dismissRunFailure(app: App): Promise<void> {
  return dismissProblem(app, "runFailed");
}

/** Returns the stages of a run, in order. The steps of one stage run concurrently. */
function getStages(mode: Mode | null, trigger: RunTrigger): Step[][] {
  if (mode !== "owner") return [[syncNativeState, syncAssistantDevice]];
  const isForeground = trigger === "foreground";
  return [
    [syncNativeState, closeReturnedCalls],
    [processMissedCalls],
    [sendReplies, deliverAlerts, isForeground ? refreshDiagnostics : recordBackgroundRun],
    [syncPauseNotification, removeExpiredRecords, syncAssistantDevice],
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
  const { failedRunCount, loadStatus } = app.runtime;
  const wasLoaded = loadStatus.get() === "loaded";
  const hasSucceeded = (await runStep(app, loadApp)) && (await runStages(app, trigger));
  const hadFailed = failedRunCount.get() > 0;
  failedRunCount.set(hasSucceeded ? 0 : failedRunCount.get() + 1);

  if (!hasSucceeded) {
    await runStep(app, scheduleRepeatRun);
    if (trigger === "background" && !hadFailed) await runStep(app, notifyRunFailed);
  } else if (hadFailed || !wasLoaded) {
    // The notification may be an earlier process's.
    await runStep(app, dismissRunFailure);
  }
}

/** Starts a run without waiting for the radio or the relay. */
export function requestRun(app: App): void {
  void processPendingWork(app);
}
