import type { ReactElement } from "react";

import { resendText } from "@/automation/actions/logActions";
import { useAppValue } from "@/components/appContext";
import { isSkipStatus } from "@/components/entryStatus";
import { LIST_ICONS } from "@/components/listIcons";
import { useAction } from "@/components/useAction";
import { useContactCaller } from "@/components/useContactCaller";
import type { LogEntry } from "@/domain/logEntry";
import { getCallerMembership } from "@/domain/numberList";
import { canSendManually } from "@/domain/replyAttempt";
import { translate } from "@/i18n";
import { Bubble } from "@/ui/Bubble";
import { Button, ButtonRow } from "@/ui/Button";
import { Notice } from "@/ui/Notice";

import { EntryStatusRows } from "./EntryStatusRows";

interface EntryDetailProps {
  entry: LogEntry;
  onAddToList: () => void;
}

export function EntryDetail({ entry, onAddToList }: EntryDetailProps): ReactElement {
  const contactCaller = useContactCaller();
  const list = useAppValue(({ stores }) => stores.lists.getById(entry.number)?.list);
  const isSkipped = isSkipStatus(entry.smsStatus);
  return (
    <>
      {(!isSkipped || canSendManually(entry)) && <Bubble text={entry.text} isMuted={isSkipped} />}
      <EntryStatusRows entry={entry} />
      <ResendButton entry={entry} />
      {entry.number !== "" && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="call-outline"
            label={translate("common.contact.call")}
            onPress={() => contactCaller("call", entry.number)}
          />
          <Button
            variant="secondary"
            icon={list === undefined ? "add" : LIST_ICONS[list].icon}
            label={translate(list === undefined ? "log.addToList" : `lists.memberships.${list}`)}
            onPress={onAddToList}
          />
        </ButtonRow>
      )}
    </>
  );
}

function ResendButton({ entry }: { entry: LogEntry }): ReactElement | null {
  const runAction = useAction();
  const membership = useAppValue(({ stores }) =>
    getCallerMembership(entry, stores.lists.getMembership),
  );
  const isSending = entry.smsStatus === "pending";
  if (!isSending && !canSendManually(entry)) return null;
  if (membership === "blocked") {
    return <Notice tone="muted" icon="ban-outline" text={translate("log.blockedNotice")} />;
  }
  const actionKey = entry.smsStatus === "failed" ? "log.resend" : "log.sendNow";
  return (
    <Button
      icon={entry.smsStatus === "failed" ? "refresh" : "paper-plane-outline"}
      label={translate(isSending ? "common.sending" : actionKey)}
      isBusy={isSending}
      onPress={() => runAction((app) => resendText(app, entry.id))}
    />
  );
}
