import { getDayStart } from "./activity";

/** A list row, with its position in the group of its local day. */
export interface DayGroupItem {
  id: string;
  dayStart: string;
  isFirst: boolean;
  isLast: boolean;
}

/** `records` must be ordered from the latest call. */
export function groupByDay(records: readonly { id: string; callAt: string }[]): DayGroupItem[] {
  let dayStart = "";
  return records.map(({ id, callAt }, index) => {
    const isFirst = index === 0 || callAt < dayStart;
    if (isFirst) dayStart = getDayStart(callAt);
    const nextRecord = records[index + 1];
    const isLast = nextRecord === undefined || nextRecord.callAt < dayStart;
    return { id, dayStart, isFirst, isLast };
  });
}
