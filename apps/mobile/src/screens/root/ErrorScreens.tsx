import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { removeUnreadableRecords } from "@/automation/actions/resetActions";
import { processPendingWork } from "@/automation/processPendingWork";
import { useBusyAction } from "@/components/useAction";
import { translate } from "@/i18n";
import type { LoadErrorReason } from "@/state/loadError";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { navigateBack } from "@/ui/navigateBack";
import { Screen, ScreenFrame } from "@/ui/Screen";

export function LoadErrorScreen({ reason }: { reason: LoadErrorReason | "failed" }): ReactElement {
  const [isBusy, runAction] = useBusyAction();
  return (
    <Screen>
      <EmptyState
        icon="file-tray-full"
        title={translate(`errors.load.${reason}.title`)}
        description={translate(`errors.load.${reason}.description`)}
      >
        <Button
          label={translate("common.retry")}
          isBusy={isBusy}
          onPress={() => runAction(processPendingWork)}
        />
        {reason === "unreadable" && (
          <Button
            label={translate("errors.resetDamaged")}
            variant="destructive"
            onPress={() => runAction(removeUnreadableRecords)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

/** Replaces the root layout and its providers. React has already logged the error. */
export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <ScreenFrame>
      <EmptyState
        icon="warning"
        title={translate("errors.unexpected.title")}
        description={translate("errors.unexpected.description")}
      >
        <Button label={translate("common.retry")} onPress={() => void retry()} />
      </EmptyState>
    </ScreenFrame>
  );
}

export function UnknownLinkScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="link"
        title={translate("errors.unknownLink.title")}
        description={translate("errors.unknownLink.description")}
      >
        <Button label={translate("errors.unknownLink.action")} onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
