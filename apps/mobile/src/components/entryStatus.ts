import type { LogEntry, SkipStatus, SmsStatus } from "@/domain/logEntry";
import { MESSAGE_SETTINGS } from "@/domain/settings";
import { translate } from "@/i18n";
import type { BadgeProps } from "@/ui/Badge";

type StatusIcon = Pick<BadgeProps, "icon" | "tone">;

export const TEXT_STATE_ICONS = {
  sent: { icon: "checkmark", tone: "success" },
  pending: { icon: "time", tone: "warning" },
  failed: { icon: "alert-circle", tone: "danger" },
  repeat: { icon: "repeat", tone: "muted" },
  skipped: { icon: "remove", tone: "muted" },
} satisfies Record<string, StatusIcon>;

const ALERT_STATE_ICONS = {
  pending: { icon: "time", tone: "warning" },
  sent: { icon: "notifications", tone: "muted" },
  received: { icon: "checkmark-done", tone: "muted" },
  handled: { icon: "checkmark-done", tone: "accent" },
  failed: { icon: "alert-circle", tone: "danger" },
  withheld_private: { icon: "notifications-off", tone: "muted" },
} satisfies Record<string, StatusIcon>;

export function isSkipStatus(status: SmsStatus): status is SkipStatus {
  return status.startsWith("skipped_");
}

export function getTextState({ smsStatus }: LogEntry): keyof typeof TEXT_STATE_ICONS {
  if (!isSkipStatus(smsStatus)) return smsStatus;
  return smsStatus === "skipped_duplicate" ? "repeat" : "skipped";
}

export function getAlertState(entry: LogEntry): keyof typeof ALERT_STATE_ICONS | null {
  if (entry.alertHandledAt !== null) return "handled";
  if (entry.alertReceivedAt !== null) return "received";
  return entry.alertStatus === "none" ? null : entry.alertStatus;
}

export function getTextBadge(entry: LogEntry): BadgeProps {
  const state = getTextState(entry);
  return { ...TEXT_STATE_ICONS[state], label: translate(`statuses.textBadges.${state}`) };
}

export function getAlertBadge(entry: LogEntry): BadgeProps | null {
  const state = getAlertState(entry);
  if (state === null) return null;
  const assistant = entry.assistantLabel ?? "";
  return {
    ...ALERT_STATE_ICONS[state],
    label: translate(`statuses.alertTitles.${state}`, { assistant }),
  };
}

export function getMessageKindLabel(entry: LogEntry): string {
  return translate(`messages.labels.${MESSAGE_SETTINGS[entry.messageKind]}`);
}

/** Returns why the entry's text was skipped or failed, in the user's words. */
export function getUnsentReason({ smsStatus, smsError }: LogEntry): string | null {
  if (isSkipStatus(smsStatus)) return translate(`statuses.skipReasons.${smsStatus}`);
  return smsError === null ? null : translate(`statuses.smsErrors.${smsError}`);
}
