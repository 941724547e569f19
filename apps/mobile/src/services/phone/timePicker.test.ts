import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import { timePicker } from "./timePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("./device", () => ({ device: { uses24HourClock: () => true } }));

function openDialog(initialMinute = 0) {
  const result = timePicker.pickTime(initialMinute);
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  return { dialog, result };
}

it("opens at the initial time", () => {
  const { dialog } = openDialog(9 * 60 + 30);

  expect(dialog.value.toLocaleTimeString("en-GB", { timeZone: dialog.timeZoneName })).toBe(
    "09:30:00",
  );
});

it("follows the phone's 24-hour setting", () => {
  expect(openDialog().dialog.is24Hour).toBe(true);
});

it("resolves with the chosen minute after midnight", async () => {
  const { dialog, result } = openDialog();

  dialog.onValueChange({}, new Date("2000-01-01T17:45:00Z"));

  expect(await result).toBe(17 * 60 + 45);
});

it("resolves with null when the dialog is dismissed", async () => {
  const { dialog, result } = openDialog();

  dialog.onDismiss();

  expect(await result).toBeNull();
});

it("rejects when the dialog cannot open", async () => {
  const { dialog, result } = openDialog();
  const error = new Error("No activity");

  dialog.onError(error);

  await expect(result).rejects.toBe(error);
});
