import { getTelephony } from "../../../modules/telephony";
import type { CallScreening } from "../callScreening";

export const callScreening: CallScreening = {
  setRules: (rules) => getTelephony().setScreeningRules(rules),
  getSilencingSuspendedUntil: () => getTelephony().getSilencingSuspendedUntil(),
  getSystemCallFilter: () => getTelephony().getSystemCallFilter(),
};
