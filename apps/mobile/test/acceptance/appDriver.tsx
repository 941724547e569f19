import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { ScrollView, View } from "react-native";
import { toast } from "sonner-native";

import { AppContext } from "@/components/appContext";

import type { TestPhone } from "../testPhone";

const SETTLE_DURATION_MS = 250;
const LIST_HEIGHT = 720;
const ROW_HEIGHT = 90;
/** It has no position, so two presses never count as a double tap. */
const PRESS_EVENT = { nativeEvent: {} };

afterEach(() => {
  toast.dismiss();
  jest.useRealTimers();
});

function fireLayout(element: Parameters<typeof fireEvent>[0], height: number) {
  fireEvent(element, "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 412, height } } });
}

/** A virtualised list renders rows once it has a size, and enables them once they have theirs. */
function layOutLists() {
  for (const list of screen.queryAllByTestId("virtual-list")) {
    const scrollView = list.findByType(ScrollView);
    fireLayout(scrollView, LIST_HEIGHT);
    const rows = scrollView.findAllByType(View).filter((view) => view.props.onLayout !== undefined);
    for (const row of rows) fireLayout(row, ROW_HEIGHT);
  }
}

/** Runs `event`, such as a missed call, and waits until the screen shows its effects. */
export async function simulateEvent(event: () => unknown) {
  await act(async () => {
    await event();
    await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  });
  layOutLists();
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

/** Starts a new process of the app on `phone`, and shows it. */
export async function launchApp(phone: TestPhone, initialUrl = "/") {
  phone.restartApp();
  renderRouter("app", {
    initialUrl,
    wrapper: ({ children }) => <AppContext value={phone.app}>{children}</AppContext>,
  });
  await simulateEvent(() => undefined);
}

/** Presses the last match, which is the one in a dialog or sheet if there is one. */
export async function pressControl(name: string | RegExp, role = "button") {
  const control = screen.getAllByRole(role, { name }).at(-1)!;
  await simulateEvent(() => fireEvent.press(control, PRESS_EVENT));
}

export async function fillField(label: string, text: string) {
  const field = screen.getByLabelText(label);
  await simulateEvent(() => fireEvent.changeText(field, text));
}

/** Returns the visible rows of the Log tab, from the latest call. */
export function getLogRows() {
  return screen.queryAllByTestId("log-row");
}
