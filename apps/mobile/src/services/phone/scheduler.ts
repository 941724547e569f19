import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import { getTelephony } from "../../../modules/telephony";
import type { Scheduler } from "../scheduler";
import { device } from "./device";
import { logger } from "./logger";

// expo-task-manager binds a task name to one native module, so the one task has two names.
const PERIODIC_TASK_NAME = "ringback.periodic";
const TELEPHONY_TASK_NAME = "ringback.telephony";

const PERIODIC_INTERVAL_MINUTES = 15;

function defineTask(task: () => Promise<void>): void {
  TaskManager.defineTask(PERIODIC_TASK_NAME, async () => {
    await task();
    return BackgroundTask.BackgroundTaskResult.Success;
  });

  if (!device.supportsOwnerMode) return;
  TaskManager.defineTask(TELEPHONY_TASK_NAME, () => task());
  getTelephony()
    .registerTask(TELEPHONY_TASK_NAME)
    .catch((error: unknown) => {
      logger.logError(`Failed to register the task "${TELEPHONY_TASK_NAME}"`, error);
    });
}

function setPeriodicRunEnabled(isEnabled: boolean): Promise<void> {
  if (!isEnabled) return BackgroundTask.unregisterTaskAsync(PERIODIC_TASK_NAME);
  return BackgroundTask.registerTaskAsync(PERIODIC_TASK_NAME, {
    minimumInterval: PERIODIC_INTERVAL_MINUTES,
  });
}

export const scheduler: Scheduler = {
  defineTask,
  setPeriodicRunEnabled,
  setAlarm: (time) => getTelephony().setAlarm(time),
  setNetworkTrigger: (earliestTime) => getTelephony().setNetworkTrigger(earliestTime),
};
