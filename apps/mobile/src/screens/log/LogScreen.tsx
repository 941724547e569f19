import { useLocalSearchParams } from "expo-router";
import { useDeferredValue, useState, type ReactElement } from "react";

import { useAppValue } from "@/components/appContext";
import { DayList } from "@/components/DayList";
import { EmptyLog, LogLoadFailureNotice } from "@/components/LogStatus";
import { LOG_FILTERS, queryLog, type LogFilter } from "@/domain/logQuery";
import { translate } from "@/i18n";
import { formatCount } from "@/i18n/format";
import { Button } from "@/ui/Button";
import { ChipGroup } from "@/ui/ChipGroup";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenFrame } from "@/ui/Screen";

import { LogHeader } from "./LogHeader";
import { LogRow } from "./LogRow";

export function LogScreen(): ReactElement {
  const isEmpty = useAppValue(({ stores }) => stores.log.getAll().length === 0);
  const { filter, linkId } = useLocalSearchParams<{ filter?: string; linkId?: string }>();
  const initialFilter = LOG_FILTERS.find((name) => name === filter) ?? "all";
  // The key resets the filter and the search when the log is cleared or a link opens it.
  return <FilteredLog key={`${isEmpty}/${linkId}`} initialFilter={initialFilter} />;
}

function FilteredLog({ initialFilter }: { initialFilter: LogFilter }): ReactElement {
  const entries = useAppValue(({ stores }) => stores.log.getAll());
  const [filter, setFilter] = useState(initialFilter);
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query ?? "");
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
        header={<LogLoadFailureNotice />}
        emptyState={entries.length === 0 ? <EmptyLog /> : noMatchState}
      />
    </ScreenFrame>
  );
}
