import type { ReactElement } from "react";

import { use24HourClock, useNow } from "@/components/appContext";
import {
  getAlertBadge,
  getAlertState,
  getTextState,
  getUnsentReason,
  TEXT_STATE_ICONS,
} from "@/components/entryStatus";
import type { LogEntry } from "@/domain/logEntry";
import { translate } from "@/i18n";
import { formatDateTime, formatTime, joinCaption } from "@/i18n/format";
import { RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";

function getTextCaption(entry: LogEntry, now: number, uses24HourClock: boolean): string {
  const { smsStatus, attempts, lastAttemptAt, retryTimes } = entry;
  if (smsStatus === "pending") return translate("statuses.waitingForRadio");
  if (smsStatus === "sent") {
    const dateTime = formatDateTime(lastAttemptAt ?? entry.loggedAt, now, uses24HourClock);
    return translate("statuses.sentAt", { dateTime });
  }
  const [retryTime] = retryTimes;
  return joinCaption(
    getUnsentReason(entry),
    attempts > 0 && translate("statuses.attempts", { count: attempts }),
    retryTime !== undefined &&
      translate("statuses.nextAttempt", { time: formatTime(retryTime, uses24HourClock) }),
  );
}

export function EntryStatusRows({ entry }: { entry: LogEntry }): ReactElement {
  const now = useNow();
  const uses24HourClock = use24HourClock();
  const textState = getTextState(entry);
  const alertState = getAlertState(entry);
  const alertBadge = getAlertBadge(entry);
  const alertTime = entry.alertHandledAt ?? entry.alertReceivedAt ?? entry.loggedAt;

  return (
    <RowGroup>
      <Row
        {...TEXT_STATE_ICONS[textState]}
        title={translate(`statuses.textTitles.${textState}`)}
        caption={getTextCaption(entry, now, uses24HourClock)}
      />
      {alertState !== null && alertBadge !== null && (
        <Row
          icon={alertBadge.icon}
          tone={alertBadge.tone}
          title={alertBadge.label}
          caption={translate(`statuses.alertCaptions.${alertState}`, {
            assistant: entry.assistantLabel ?? "",
            dateTime: formatDateTime(alertTime, now, uses24HourClock),
          })}
        />
      )}
    </RowGroup>
  );
}
