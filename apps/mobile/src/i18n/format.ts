import dayjs from "dayjs";

import { formatPhoneNumber } from "@/domain/phoneNumber";
import type { SimCard } from "@/domain/simCard";

import { translate } from ".";

type Time = string | number;

/** Returns the caller's name, else their number, else the text for a hidden caller. */
export function formatCaller(
  { name, number }: { name: string | null; number: string | null },
  homeRegion: string,
): string {
  if (name) return name;
  return number ? formatPhoneNumber(number, homeRegion) : translate("common.hiddenNumber");
}

export function formatCount(count: number): string {
  return count.toLocaleString("en");
}

export function formatTime(time: Time, uses24HourClock: boolean): string {
  return dayjs(time).format(uses24HourClock ? "HH:mm" : "h:mm\u00A0A");
}

/** Formats minutes after midnight. The reference day has no daylight-saving change. */
export function formatMinuteOfDay(minute: number, uses24HourClock: boolean): string {
  return formatTime(new Date(2001, 0, 15, 0, minute).getTime(), uses24HourClock);
}

export function formatDate(time: Time, now: number): string {
  return dayjs(time).format(dayjs(time).isSame(now, "year") ? "MMM\u00A0D" : "MMM\u00A0D, YYYY");
}

function getRelativeDay(time: Time, now: number): "today" | "yesterday" | "other" {
  if (dayjs(time).isSame(now, "day")) return "today";
  return dayjs(now).subtract(1, "day").isSame(time, "day") ? "yesterday" : "other";
}

/** Returns a heading: "Today", "Yesterday" or "Monday, Jan 4". */
export function formatDay(time: Time, now: number): string {
  return translate(`common.day.${getRelativeDay(time, now)}`, {
    weekday: dayjs(time).format("dddd"),
    date: formatDate(time, now),
  });
}

/** Returns the end of a sentence: "today at 2:38 PM" or "on Jan 4 at 2:38 PM". */
export function formatDateTime(time: Time, now: number, uses24HourClock: boolean): string {
  return translate(`common.dateTime.${getRelativeDay(time, now)}`, {
    date: formatDate(time, now),
    time: formatTime(time, uses24HourClock),
  });
}

/** Returns the time for today, and adds the day otherwise. */
export function formatShortDateTime(time: Time, now: number, uses24HourClock: boolean): string {
  return translate(`common.shortDateTime.${getRelativeDay(time, now)}`, {
    date: formatDate(time, now),
    time: formatTime(time, uses24HourClock),
  });
}

/** Joins the parts of a caption, leaving out those that are absent. */
export function joinCaption(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function formatSimCard({ slotIndex, label }: SimCard): string {
  return joinCaption(translate("replyRules.simSlot", { slot: slotIndex + 1 }), label);
}
