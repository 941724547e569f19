import type { ReactElement } from "react";

import { dismissCodeReplacedNotice } from "@/automation/actions/assistantActions";
import { hasPermission } from "@/automation/deviceState";
import { useAppValue } from "@/components/appContext";
import { useAction } from "@/components/useAction";
import { useGrantPermission } from "@/components/useGrantPermission";
import { translate } from "@/i18n";
import { Notice } from "@/ui/Notice";

export function ConnectionNotices({ hasAlerts }: { hasAlerts: boolean }): ReactElement {
  const relayStatus = useAppValue(({ runtime }) => runtime.relayStatus.get());
  const canReceivePush = useAppValue(({ runtime }) => runtime.canReceivePush.get());
  const canNotify = useAppValue((app) => hasPermission(app, "notifications"));
  const isCodeReplaced = useAppValue(({ stores }) => stores.registration.get().isCodeReplaced);
  const grantPermission = useGrantPermission();
  const runAction = useAction();

  return (
    <>
      {isCodeReplaced && (
        <Notice
          tone="danger"
          icon="key-outline"
          text={translate("assistant.notes.codeReplaced")}
          action={{
            label: translate("assistant.notes.dismiss"),
            onPress: () => runAction(dismissCodeReplacedNotice),
          }}
        />
      )}
      {relayStatus === "connected" && !hasAlerts && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          text={translate("assistant.notes.connected")}
        />
      )}
      {relayStatus === "offline" && (
        <Notice icon="cloud-offline-outline" text={translate("assistant.notes.offline")} />
      )}
      {!canNotify && (
        <Notice
          icon="notifications-off-outline"
          text={translate("assistant.notes.notificationsOff")}
          action={{
            label: translate("assistant.notes.turnOn"),
            onPress: () => grantPermission("notifications"),
          }}
        />
      )}
      {canNotify && !canReceivePush && relayStatus === "connected" && (
        <Notice icon="notifications-off-outline" text={translate("assistant.notes.noPush")} />
      )}
    </>
  );
}
