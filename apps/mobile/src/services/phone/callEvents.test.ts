import { getTelephony } from "../../../modules/telephony";
import { callEvents } from "./callEvents";

jest.mock("../../../modules/telephony");

it("reads the call log from the given time", async () => {
  const rows = [{ startedAt: 1_000 }, { startedAt: 2_000 }];
  const readCallLog = async (since) => rows.filter((row) => row.startedAt >= since);
  getTelephony.mockReturnValue({ readCallLog });

  expect(await callEvents.readCallLog(2_000)).toEqual([{ startedAt: 2_000 }]);
});

it.each([true, false])("sets native monitoring to %s", async (isEnabled) => {
  const setMonitoringEnabled = jest.fn();
  getTelephony.mockReturnValue({ setMonitoringEnabled });

  await callEvents.setMonitoringEnabled(isEnabled);

  expect(setMonitoringEnabled).toHaveBeenCalledWith(isEnabled);
});
