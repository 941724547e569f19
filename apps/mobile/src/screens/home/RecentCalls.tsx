import { router } from "expo-router";
import type { ReactElement } from "react";

import { useAppValue, useHomeRegion, use24HourClock, useNow } from "@/components/appContext";
import { CallerAvatar } from "@/components/CallerAvatar";
import { getTextBadge } from "@/components/entryStatus";
import { EmptyLog } from "@/components/LogStatus";
import { translate } from "@/i18n";
import { formatCaller, formatShortDateTime, joinCaption } from "@/i18n/format";
import { Badge } from "@/ui/Badge";
import { RowGroup } from "@/ui/Card";
import { PressableRow } from "@/ui/Row";
import { Section } from "@/ui/Section";

import { openLog } from "./openLog";

const RECENT_ENTRY_COUNT = 3;

export function RecentCalls(): ReactElement {
  const entries = useAppValue(({ stores }) => stores.log.getAll()).slice(0, RECENT_ENTRY_COUNT);
  const homeRegion = useHomeRegion();
  const uses24HourClock = use24HourClock();
  const now = useNow();
  const seeAll = { label: translate("home.seeAll"), onPress: (): void => openLog("all") };

  return (
    <Section title={translate("home.recent")} action={entries.length > 0 ? seeAll : undefined}>
      <RowGroup>
        {entries.length === 0 && <EmptyLog />}
        {entries.map((entry) => (
          <PressableRow
            key={entry.id}
            titleLineLimit={2}
            leading={<CallerAvatar entry={entry} />}
            title={formatCaller(entry, homeRegion)}
            caption={joinCaption(
              formatShortDateTime(entry.callAt, now, uses24HourClock),
              entry.isPrivate && translate("log.private"),
            )}
            accessory={<Badge {...getTextBadge(entry)} />}
            onPress={() => router.navigate(`/entry/${entry.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
