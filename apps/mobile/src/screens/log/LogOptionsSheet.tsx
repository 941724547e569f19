import type { ReactElement } from "react";

import { clearLog } from "@/automation/actions/logActions";
import type { App } from "@/automation/app";
import { useBusyAction, useConfirmedAction } from "@/components/useAction";
import { translate } from "@/i18n";
import { RowGroup } from "@/ui/Card";
import { navigateBack } from "@/ui/navigateBack";
import { PressableRow } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { Spinner } from "@/ui/Spinner";
import { showToast } from "@/ui/Toast";

import { exportLog } from "./exportLog";

async function clearLogAndClose(app: App): Promise<void> {
  await clearLog(app);
  navigateBack();
  showToast(translate("log.clear.done"));
}

export function LogOptionsSheet(): ReactElement {
  const [isExporting, runExport] = useBusyAction();
  const runConfirmedAction = useConfirmedAction();
  const clearConfirmation = {
    title: translate("log.clear.title"),
    message: translate("log.clear.message"),
    confirmLabel: translate("log.clear.confirm"),
  };

  return (
    <Sheet>
      <RowGroup>
        <PressableRow
          icon="share-outline"
          title={translate("log.export.title")}
          caption={translate("log.export.caption")}
          trailing={isExporting && <Spinner />}
          onPress={() => runExport(exportLog, "log.export.failed")}
        />
        <PressableRow
          icon="trash-outline"
          tone="danger"
          title={translate("log.clear.action")}
          caption={translate("log.clear.caption")}
          onPress={() => runConfirmedAction(clearConfirmation, clearLogAndClose)}
        />
      </RowGroup>
    </Sheet>
  );
}
