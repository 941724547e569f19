import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import type { TimePicker } from "../timePicker";
import { device } from "./device";

const MINUTES_PER_HOUR = 60;

function pickTime(initialMinute: number): Promise<number | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: "time",
      // In UTC no daylight-saving change skips or repeats a time of day.
      timeZoneName: "UTC",
      value: new Date(Date.UTC(2000, 0, 1, 0, initialMinute)),
      is24Hour: device.uses24HourClock(),
      onValueChange: (_event, date) =>
        resolve(date.getUTCHours() * MINUTES_PER_HOUR + date.getUTCMinutes()),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export const timePicker: TimePicker = { pickTime };
