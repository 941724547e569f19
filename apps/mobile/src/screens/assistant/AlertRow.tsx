import { router } from "expo-router";
import type { ReactElement } from "react";

import { useAppValue, useHomeRegion, use24HourClock } from "@/components/appContext";
import type { ReceivedAlert } from "@/domain/alert";
import { translate } from "@/i18n";
import { formatTime, joinCaption } from "@/i18n/format";
import { Badge } from "@/ui/Badge";
import { PressableRow } from "@/ui/Row";

import { AlertAvatar, getAlertTitle } from "./AlertIdentity";

export function AlertRow({ id }: { id: string }): ReactElement | null {
  const alert = useAppValue(({ stores }) => stores.receivedAlerts.getById(id));
  const homeRegion = useHomeRegion();
  const uses24HourClock = use24HourClock();
  if (alert === undefined) return null;

  return (
    <PressableRow
      titleLineLimit={2}
      leading={<AlertAvatar alert={alert} />}
      title={getAlertTitle(alert, homeRegion)}
      caption={joinCaption(
        translate(alert.isTest ? "assistant.fromOwner" : "assistant.forOwner", {
          owner: alert.ownerLabel,
        }),
        formatTime(alert.callAt, uses24HourClock),
      )}
      accessory={<AlertBadge alert={alert} />}
      onPress={() => router.navigate(`/alert/${id}`)}
    />
  );
}

function AlertBadge({ alert }: { alert: ReceivedAlert }): ReactElement | null {
  if (alert.handledStatus !== "open") {
    return <Badge icon="checkmark" tone="success" label={translate("assistant.handled")} />;
  }
  if (!alert.isRead)
    return <Badge icon="ellipse" tone="accent" label={translate("assistant.unread")} />;
  return alert.isTest ? null : (
    <Badge icon="time" tone="warning" label={translate("assistant.open")} />
  );
}
