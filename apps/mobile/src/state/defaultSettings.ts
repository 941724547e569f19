import { DEFAULT_WEEKLY_HOURS } from "@/domain/replyHours";
import type { Settings } from "@/domain/settings";
import { translate } from "@/i18n";

export const DEFAULT_SETTINGS: Settings = {
  mode: null,
  appearance: "system",
  automationOn: false,
  dndOn: false,
  privateNumbersRing: false,
  knownMessage: translate("messages.defaults.known"),
  unknownMessage: translate("messages.defaults.unknown"),

  replyHoursOn: false,
  weeklyHours: DEFAULT_WEEKLY_HOURS,
  repliesAfterHours: true,
  afterHoursMessage: translate("messages.defaults.afterHours"),
  disabledSubscriptionIds: [],
  repliesToForeignNumbers: true,

  alertScope: "all",
  assistantToken: null,
  assistantLabel: null,
  ownerLabel: "",
  isPairingBroken: false,
};
