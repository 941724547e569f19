import * as v from "valibot";

import { isWithinHours, weeklyHoursSchema } from "./replyHours";

export const ALERT_SCOPES = ["known", "unknown", "all", "off"] as const;
export const APPEARANCES = ["system", "light", "dark"] as const;

export const settingsSchema = v.object({
  /** `null` until the user has chosen. */
  mode: v.nullable(v.picklist(["owner", "assistant"])),
  appearance: v.picklist(APPEARANCES),
  automationOn: v.boolean(),
  dndOn: v.boolean(),
  privateNumbersRing: v.boolean(),
  knownMessage: v.string(),
  unknownMessage: v.string(),

  replyHoursOn: v.boolean(),
  weeklyHours: weeklyHoursSchema,
  repliesAfterHours: v.boolean(),
  afterHoursMessage: v.string(),
  disabledSubscriptionIds: v.array(v.number()),
  repliesToForeignNumbers: v.boolean(),

  alertScope: v.picklist(ALERT_SCOPES),
  assistantToken: v.nullable(v.string()),
  assistantLabel: v.nullable(v.string()),
  ownerLabel: v.string(),
  /** The relay no longer recognises `assistantToken`. */
  isPairingBroken: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Mode = NonNullable<Settings["mode"]>;
export type AlertScope = Settings["alertScope"];
export type Appearance = Settings["appearance"];

/** The setting that holds each kind of message. */
export const MESSAGE_SETTINGS = {
  known: "knownMessage",
  unknown: "unknownMessage",
  after_hours: "afterHoursMessage",
} as const;

export type MessageSetting = (typeof MESSAGE_SETTINGS)[keyof typeof MESSAGE_SETTINGS];

export function isAfterHours(settings: Settings, time: number): boolean {
  return settings.replyHoursOn && !isWithinHours(settings.weeklyHours, time);
}

export function isSimDisabled(settings: Settings, subscriptionId: number | null): boolean {
  return subscriptionId !== null && settings.disabledSubscriptionIds.includes(subscriptionId);
}
