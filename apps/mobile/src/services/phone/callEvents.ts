import { getTelephony } from "../../../modules/telephony";
import type { CallEvents } from "../callEvents";

export const callEvents: CallEvents = {
  readCallLog: (since) => getTelephony().readCallLog(since),
  setMonitoringEnabled: (isEnabled) => getTelephony().setMonitoringEnabled(isEnabled),
};
