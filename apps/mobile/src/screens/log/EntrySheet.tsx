import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { useAppValue, useHomeRegion, use24HourClock, useNow } from "@/components/appContext";
import { CallerAvatar } from "@/components/CallerAvatar";
import type { LogEntry } from "@/domain/logEntry";
import { formatPhoneNumber } from "@/domain/phoneNumber";
import { translate } from "@/i18n";
import { formatCaller, formatDateTime, joinCaption } from "@/i18n/format";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { Sheet, SheetHeader } from "@/ui/Sheet";

import { EntryDetail } from "./EntryDetail";
import { ListChooser } from "./ListChooser";

export function EntrySheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useAppValue(({ stores }) => stores.log.getById(id));
  return <Sheet>{entry === undefined ? <MissingEntry /> : <EntryContent entry={entry} />}</Sheet>;
}

function MissingEntry(): ReactElement {
  const isLoading = useAppValue(({ runtime }) => runtime.fullLogStatus.get() === "loading");
  if (isLoading) return <LoadingState label={translate("log.loading")} />;
  return (
    <EmptyState
      icon="call"
      title={translate("log.removed")}
      description={translate("log.removedDescription")}
    />
  );
}

function EntryContent({ entry }: { entry: LogEntry }): ReactElement {
  const [isChoosingList, setIsChoosingList] = useState(false);
  const homeRegion = useHomeRegion();
  const dateTime = formatDateTime(entry.callAt, useNow(), use24HourClock());

  return (
    <>
      <SheetHeader
        leading={<CallerAvatar entry={entry} />}
        title={formatCaller(entry, homeRegion)}
        caption={joinCaption(
          entry.name !== null && formatPhoneNumber(entry.number, homeRegion),
          translate("log.missedAt", { dateTime }),
        )}
      />
      {isChoosingList ? (
        <ListChooser candidate={entry} onClose={() => setIsChoosingList(false)} />
      ) : (
        <EntryDetail entry={entry} onAddToList={() => setIsChoosingList(true)} />
      )}
    </>
  );
}
