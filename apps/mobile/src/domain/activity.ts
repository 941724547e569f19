import dayjs from "dayjs";

import type { LogEntry } from "./logEntry";

export const CHART_DAY_COUNT = 14;

interface DailyCallCount {
  dayStart: string;
  callCount: number;
}

interface TextsToday {
  count: number;
  lastSentAt: string | null;
}

/** Returns the timestamp of the local midnight that begins the day of `time`. */
export function getDayStart(time: number | string): string {
  return dayjs(time).startOf("day").toISOString();
}

export function countTextsToday(entries: readonly LogEntry[], now: number): TextsToday {
  const dayStart = getDayStart(now);
  const sendTimes = entries
    .flatMap(({ smsStatus, lastAttemptAt }) =>
      smsStatus === "sent" && lastAttemptAt !== null && lastAttemptAt >= dayStart
        ? lastAttemptAt
        : [],
    )
    .sort();
  return { count: sendTimes.length, lastSentAt: sendTimes.at(-1) ?? null };
}

/** Counts the missed calls of each local day in the chart, ending with today. */
export function countCallsByDay(entries: readonly LogEntry[], now: number): DailyCallCount[] {
  const firstDay = dayjs(now).subtract(CHART_DAY_COUNT - 1, "day");
  const chartStart = getDayStart(firstDay.valueOf());
  const chartEntries = entries.filter((entry) => entry.callAt >= chartStart);
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const day = firstDay.add(index, "day");
    const dayStart = getDayStart(day.valueOf());
    const dayEnd = day.endOf("day").toISOString();
    const dayEntries = chartEntries.filter(({ callAt }) => callAt >= dayStart && callAt <= dayEnd);
    return { dayStart, callCount: dayEntries.length };
  });
}
