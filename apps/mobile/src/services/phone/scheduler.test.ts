import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import { getTelephony } from "../../../modules/telephony";
import { device } from "./device";
import { logger } from "./logger";
import { scheduler } from "./scheduler";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("../../../modules/telephony");
jest.mock("./device", () => ({ device: {} }));

const telephony = { registerTask: jest.fn(), setAlarm: jest.fn(), setNetworkTrigger: jest.fn() };

/** Runs the executor that is defined under the name last passed to `registerTask`. */
function runRegisteredTask(registerTask) {
  const [taskName] = registerTask.mock.lastCall;
  const executeTask = new Map(TaskManager.defineTask.mock.calls).get(taskName);
  return executeTask();
}

/** Defines an asynchronous task, and returns a mock that it calls as its last step. */
function defineAsyncTask() {
  const onFinish = jest.fn();
  scheduler.defineTask(async () => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    onFinish();
  });
  return onFinish;
}

beforeEach(() => {
  jest.clearAllMocks();
  device.supportsOwnerMode = true;
  telephony.registerTask.mockResolvedValue();
  getTelephony.mockReturnValue(telephony);
});

it("waits for the task in a run that the native module triggers", async () => {
  const onFinish = defineAsyncTask();

  await runRegisteredTask(telephony.registerTask);

  expect(onFinish).toHaveBeenCalledTimes(1);
});

it("waits for the task in a periodic run", async () => {
  const onFinish = defineAsyncTask();
  await scheduler.setPeriodicRunEnabled(true);

  await runRegisteredTask(BackgroundTask.registerTaskAsync);

  expect(onFinish).toHaveBeenCalledTimes(1);
});

it("logs a failed registration", async () => {
  const logError = jest.spyOn(logger, "logError").mockImplementation();
  const error = new Error("TaskService is null");
  telephony.registerTask.mockRejectedValue(error);

  defineAsyncTask();
  await new Promise((resolve) => setTimeout(resolve, 0));

  expect(logError).toHaveBeenCalledWith(expect.stringContaining("register"), error);
});

it("defines the task without the native module on iOS", () => {
  device.supportsOwnerMode = false;

  defineAsyncTask();

  expect(TaskManager.defineTask).toHaveBeenCalledTimes(1);
  expect(getTelephony).not.toHaveBeenCalled();
});

it("requests a periodic run every 15 minutes", async () => {
  await scheduler.setPeriodicRunEnabled(true);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith("ringback.periodic", {
    minimumInterval: 15,
  });
});

it("unregisters the periodic run when it is disabled", async () => {
  await scheduler.setPeriodicRunEnabled(false);

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith("ringback.periodic");
});

it.each([60_000, null])("sets the native alarm to %s", async (time) => {
  await scheduler.setAlarm(time);

  expect(telephony.setAlarm).toHaveBeenCalledWith(time);
});

it.each([60_000, null])("sets the native network trigger to %s", async (earliestTime) => {
  await scheduler.setNetworkTrigger(earliestTime);

  expect(telephony.setNetworkTrigger).toHaveBeenCalledWith(earliestTime);
});
