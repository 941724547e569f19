import type { ReactElement } from "react";

import { translate } from "@/i18n";
import { EmptyState, LoadingState } from "@/ui/EmptyState";

import { useAppValue } from "./appContext";

/** Stands in for a log with no entries, which is not known to be empty until it has loaded. */
export function EmptyLog(): ReactElement {
  const isLoading = useAppValue(({ runtime }) => runtime.fullLogStatus.get() === "loading");
  if (isLoading) return <LoadingState label={translate("log.loading")} />;
  return (
    <EmptyState
      icon="call"
      title={translate("log.empty")}
      description={translate("log.emptyDescription")}
    />
  );
}
