import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";

import { markAlertHandled, markAlertRead } from "@/automation/actions/assistantActions";
import { processPendingWork } from "@/automation/processPendingWork";
import {
  useApp,
  useAppValue,
  useHomeRegion,
  use24HourClock,
  useNow,
} from "@/components/appContext";
import { useAction } from "@/components/useAction";
import { useContactCaller } from "@/components/useContactCaller";
import type { ReceivedAlert } from "@/domain/alert";
import { formatPhoneNumber } from "@/domain/phoneNumber";
import { translate } from "@/i18n";
import { formatDateTime, joinCaption } from "@/i18n/format";
import { Button, ButtonRow } from "@/ui/Button";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Sheet, SheetHeader } from "@/ui/Sheet";

import { AlertAvatar, getAlertTitle } from "./AlertIdentity";

export function AlertSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const alert = useAppValue(({ stores }) => stores.receivedAlerts.getById(id));
  return <Sheet>{alert === undefined ? <MissingAlert /> : <AlertContent alert={alert} />}</Sheet>;
}

/** A tapped notification can open its alert before the alert has been fetched. */
function MissingAlert(): ReactElement {
  const app = useApp();
  const [hasSynced, setHasSynced] = useState(false);
  useEffect(() => {
    void processPendingWork(app).then(() => setHasSynced(true));
  }, [app]);

  if (!hasSynced) return <LoadingState label={translate("assistant.loadingAlert")} />;
  return (
    <EmptyState
      icon="cloud-offline"
      title={translate("assistant.alertMissing")}
      description={translate("assistant.alertMissingDescription")}
    />
  );
}

function AlertContent({ alert }: { alert: ReceivedAlert }): ReactElement {
  const { id, name, number, ownerLabel: owner, isTest, isRead } = alert;
  const homeRegion = useHomeRegion();
  const dateTime = formatDateTime(alert.callAt, useNow(), use24HourClock());
  const runAction = useAction();

  const markRead = useEffectEvent(() => runAction((app) => markAlertRead(app, id)));
  useEffect(() => {
    if (!isRead) markRead();
  }, [isRead]);

  return (
    <>
      <SheetHeader
        leading={<AlertAvatar alert={alert} />}
        title={getAlertTitle(alert, homeRegion)}
        caption={joinCaption(
          name !== null && number !== null && formatPhoneNumber(number, homeRegion),
          translate(isTest ? "assistant.testSentBy" : "assistant.calledOwner", { owner, dateTime }),
        )}
      />
      {isTest || number === null ? (
        <Notice
          tone="success"
          icon="checkmark-circle"
          text={translate("assistant.testAlertNote", { owner })}
        />
      ) : (
        <AlertActions alert={alert} number={number} />
      )}
    </>
  );
}

function AlertActions({ alert, number }: { alert: ReceivedAlert; number: string }): ReactElement {
  const { handledStatus, ownerLabel: owner } = alert;
  const contactCaller = useContactCaller();
  const runAction = useAction();
  return (
    <>
      <ButtonRow>
        <Button
          icon="call"
          label={translate("common.contact.call")}
          onPress={() => contactCaller("call", number)}
        />
        <Button
          icon="chatbubble"
          label={translate("common.contact.text")}
          onPress={() => contactCaller("text", number)}
        />
      </ButtonRow>
      {handledStatus === "open" ? (
        <Button
          variant="secondary"
          icon="checkmark"
          label={translate("assistant.markHandled")}
          onPress={() => runAction((app) => markAlertHandled(app, alert))}
        />
      ) : (
        <Notice
          tone="success"
          icon="checkmark-circle"
          text={translate(`assistant.handledNotes.${handledStatus}`, { owner })}
        />
      )}
    </>
  );
}
