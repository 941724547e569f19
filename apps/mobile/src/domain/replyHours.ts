import * as v from "valibot";

const MINUTES_PER_DAY = 24 * 60;
const DAYS_PER_WEEK = 7;

const minuteSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MINUTES_PER_DAY - 1));

/** Minutes after local midnight. With `endMinute <= startMinute`, the hours end on the next day. */
const dayHoursSchema = v.object({
  isOpen: v.boolean(),
  startMinute: minuteSchema,
  endMinute: minuteSchema,
});

/** Indexed like `Date.getDay`, from Sunday. */
export const weeklyHoursSchema = v.pipe(v.array(dayHoursSchema), v.length(DAYS_PER_WEEK));

export type DayHours = v.InferOutput<typeof dayHoursSchema>;

/** Monday to Friday, 09:00 to 17:00. */
export const DEFAULT_WEEKLY_HOURS: DayHours[] = Array.from(
  { length: DAYS_PER_WEEK },
  (_, weekday) => ({ isOpen: weekday >= 1 && weekday <= 5, startMinute: 540, endMinute: 1020 }),
);

/** Gives every day Monday's times, and keeps whether each day is open. */
export function copyMondayTimes(weeklyHours: readonly DayHours[]): DayHours[] {
  const [, mondayHours] = weeklyHours;
  return weeklyHours.map((hours) => ({ ...hours, ...mondayHours, isOpen: hours.isOpen }));
}

export function endsNextDay(hours: DayHours): boolean {
  return hours.endMinute <= hours.startMinute;
}

/** `minute` counts from the start of the day that `hours` belongs to, and may exceed one day. */
function includesMinute(hours: DayHours | undefined, minute: number): boolean {
  if (!hours?.isOpen) return false;
  const endMinute = hours.endMinute + (endsNextDay(hours) ? MINUTES_PER_DAY : 0);
  return minute >= hours.startMinute && minute < endMinute;
}

/** Compares local wall-clock time, so the hours hold across daylight-saving changes. */
export function isWithinHours(weeklyHours: readonly DayHours[], time: number): boolean {
  const date = new Date(time);
  const minute = date.getHours() * 60 + date.getMinutes();
  return (
    includesMinute(weeklyHours[date.getDay()], minute) ||
    includesMinute(weeklyHours.at(date.getDay() - 1), minute + MINUTES_PER_DAY)
  );
}
