import type { ReactElement } from "react";

import { loadFullLog } from "@/automation/loadApp";
import { translate } from "@/i18n";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";

import { useAppValue } from "./appContext";
import { useAction } from "./useAction";

export function LogLoadFailureNotice(): ReactElement | null {
  const status = useAppValue(({ runtime }) => runtime.fullLogStatus.get());
  const runAction = useAction();
  if (status !== "failed") return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      text={translate("log.loadFailed")}
      action={{ label: translate("common.retry"), onPress: () => runAction(loadFullLog) }}
    />
  );
}

/** Shows an empty state only once the full log has loaded, because it may be untrue before. */
export function WhenLogLoaded({ children }: { children: ReactElement }): ReactElement {
  const status = useAppValue(({ runtime }) => runtime.fullLogStatus.get());
  if (status === "loaded") return children;
  if (status === "loading") return <LoadingState label={translate("log.loading")} />;
  return (
    <EmptyState
      icon="call"
      title={translate("log.nothingRecent")}
      description={translate("log.nothingRecentDescription")}
    />
  );
}

export function EmptyLog(): ReactElement {
  return (
    <WhenLogLoaded>
      <EmptyState
        icon="call"
        title={translate("log.empty")}
        description={translate("log.emptyDescription")}
      />
    </WhenLogLoaded>
  );
}
