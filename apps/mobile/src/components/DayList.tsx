import { memo, useMemo, type ComponentType, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { groupByDay, type DayGroupItem } from "@/domain/dayGroups";
import { formatDay } from "@/i18n/format";
import { CardSegment } from "@/ui/Card";
import { SectionLabel } from "@/ui/Section";
import { VirtualList, type ListLayoutProps } from "@/ui/VirtualList";

import { useAppValue } from "./appContext";

/** A row subscribes to its own record, so a change to one record renders one row. */
type RowComponent = ComponentType<{ id: string }>;

interface DayListProps extends ListLayoutProps {
  records: readonly { id: string; callAt: string }[];
  Row: RowComponent;
}

/** Records from the latest call, in one card per day. */
export function DayList({ records, Row, ...layoutProps }: DayListProps): ReactElement {
  const items = useMemo(() => groupByDay(records), [records]);
  return (
    <VirtualList
      {...layoutProps}
      items={items}
      recycleItems
      renderItem={(item) => <DayListItem {...item} Row={Row} />}
    />
  );
}

const DayListItem = memo(function DayListItem({
  id,
  dayStart,
  isFirst,
  isLast,
  Row,
}: DayGroupItem & { Row: RowComponent }): ReactElement {
  return (
    <View>
      {isFirst && <DayHeading dayStart={dayStart} />}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <Row id={id} />
      </CardSegment>
    </View>
  );
});

function DayHeading({ dayStart }: { dayStart: string }): ReactElement {
  const day = useAppValue(({ runtime }) => formatDay(dayStart, runtime.now.get()));
  return (
    <View style={styles.heading}>
      <SectionLabel>{day}</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 4, paddingTop: 16, paddingBottom: 8 },
});
