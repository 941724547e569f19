import { useDeferredValue, useState, type ReactElement } from "react";

import { loadFullLog } from "@/automation/loadApp";
import { useAppValue } from "@/components/appContext";
import { DayList } from "@/components/DayList";
import { EmptyLog } from "@/components/EmptyLog";
import { useAction } from "@/components/useAction";
import { LOG_FILTERS, queryLog, type LogFilter } from "@/domain/logQuery";
import { translate } from "@/i18n";
import { formatCount } from "@/i18n/format";
import { Button } from "@/ui/Button";
import { ChipGroup } from "@/ui/ChipGroup";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { ScreenFrame } from "@/ui/Screen";

import { LogHeader } from "./LogHeader";
import { LogRow } from "./LogRow";

export function LogScreen(): ReactElement {
  const entries = useAppValue(({ stores }) => stores.log.getAll());
  const hasLoadFailed = useAppValue(({ runtime }) => runtime.fullLogStatus.get() === "failed");
  const [filter, setFilter] = useState<LogFilter>("all");
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query ?? "");
  const runAction = useAction();
  const failedCount = queryLog(entries, "failed", "").length;

  function getFilterLabel(value: LogFilter): string {
    return value === "failed" && failedCount > 0
      ? translate("log.failedFilter", { total: formatCount(failedCount) })
      : translate(`log.filters.${value}`);
  }

  function showAllEntries(): void {
    setFilter("all");
    setQuery(null);
  }

  const loadFailureNotice = (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      text={translate("log.loadFailed")}
      action={{ label: translate("common.retry"), onPress: () => runAction(loadFullLog) }}
    />
  );
  const noMatchState = (
    <EmptyState
      icon="search"
      title={translate("log.noMatch")}
      description={translate("log.noMatchDescription")}
    >
      <Button variant="secondary" label={translate("log.showAll")} onPress={showAllEntries} />
    </EmptyState>
  );

  return (
    <ScreenFrame>
      <LogHeader hasEntries={entries.length > 0} query={query} onChangeQuery={setQuery} />
      {entries.length > 0 && (
        <ChipGroup
          label={translate("log.filterLabel")}
          values={LOG_FILTERS}
          selectedValue={filter}
          getLabel={getFilterLabel}
          onSelect={setFilter}
        />
      )}
      <DayList
        records={queryLog(entries, filter, deferredQuery)}
        Row={LogRow}
        estimatedItemHeight={92}
        header={hasLoadFailed ? loadFailureNotice : undefined}
        emptyState={entries.length === 0 ? <EmptyLog /> : noMatchState}
      />
    </ScreenFrame>
  );
}
