import type { ReactElement } from "react";

import { removeUnreadableRecords } from "@/automation/actions/resetActions";
import { requestRun } from "@/automation/processPendingWork";
import { translate } from "@/i18n";
import { Notice } from "@/ui/Notice";

import { useApp, useAppValue } from "./appContext";
import { useConfirmedAction } from "./useAction";

/** Tells the user of a failed run and of records that cannot be read. */
export function StorageNotices(): ReactElement {
  const app = useApp();
  const hasRunFailed = useAppValue(({ runtime }) => runtime.failedRunCount.get() > 0);
  const unreadableCount = useAppValue(({ stores }) => stores.database.getUnreadableKeys().length);
  const runConfirmedAction = useConfirmedAction();
  const removalConfirmation = {
    title: translate("errors.unreadableRecords.title"),
    message: translate("errors.unreadableRecords.message"),
    confirmLabel: translate("errors.unreadableRecords.action"),
  };

  return (
    <>
      {hasRunFailed && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          text={translate("errors.runFailed")}
          action={{ label: translate("common.retry"), onPress: () => requestRun(app) }}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          icon="document-outline"
          text={translate("errors.unreadableRecords.notice", { count: unreadableCount })}
          action={{
            label: translate("errors.unreadableRecords.action"),
            onPress: () => runConfirmedAction(removalConfirmation, removeUnreadableRecords),
          }}
        />
      )}
    </>
  );
}
