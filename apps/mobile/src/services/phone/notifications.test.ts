import * as ExpoNotifications from "expo-notifications";

import { createNotifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: "ExponentPushToken[abc]" })),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.useFakeTimers();

const localNotification = {
  id: "failed-1",
  title: "Title",
  body: "Body",
  target: { kind: "home" },
};

let notifications;
let lastResponse;

function buildResponse(data, date = 1_000) {
  return { notification: { date, request: { identifier: "notification-1", content: { data } } } };
}

function subscribeToTaps() {
  const listener = jest.fn();
  notifications.onNotificationOpened(listener);
  const [emitResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, emitResponse };
}

beforeEach(() => {
  jest.clearAllMocks();
  lastResponse = null;
  ExpoNotifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  ExpoNotifications.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
  notifications = createNotifications();
});

it("shows notifications while the app is in the foreground", async () => {
  const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

describe("showNotification", () => {
  it("posts under the notification's id on the problems channel", async () => {
    await notifications.showNotification(localNotification);

    expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: "failed-1",
      content: expect.objectContaining({ title: "Title", body: "Body" }),
      trigger: { channelId: "problems" },
    });
  });

  it("creates the problems channel", async () => {
    await notifications.showNotification(localNotification);

    expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      "problems",
      expect.objectContaining({ name: "Problems with replies" }),
    );
  });
});

describe("getPushToken", () => {
  it("returns the provider's token", async () => {
    expect(await notifications.getPushToken()).toBe("ExponentPushToken[abc]");
  });

  it("rejects when the provider does not answer within 10 seconds", async () => {
    ExpoNotifications.getExpoPushTokenAsync.mockReturnValueOnce(new Promise(() => {}));

    const result = Promise.all([
      notifications.getPushToken(),
      jest.advanceTimersByTimeAsync(10_000),
    ]);

    await expect(result).rejects.toThrow("No push token was issued within 10000 ms");
  });

  it("creates the alerts channel", async () => {
    await notifications.getPushToken();

    expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith("alerts", {
      name: "Missed-call alerts",
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  });
});

describe("onPushReceived", () => {
  it.each([
    [1, { type: "push" }],
    [0, { type: "channel", channelId: "problems" }],
    [0, null],
  ])("calls the listener %i times for the trigger %j", (expectedCallCount, trigger) => {
    const listener = jest.fn();
    notifications.onPushReceived(listener);
    const [emitNotification] = ExpoNotifications.addNotificationReceivedListener.mock.lastCall;

    emitNotification({ request: { trigger } });

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe("onNotificationOpened", () => {
  it("reports a tapped push as its alert", () => {
    const { listener, emitResponse } = subscribeToTaps();

    emitResponse(buildResponse({ alertId: "alert-1" }));

    expect(listener).toHaveBeenCalledWith({ kind: "alert", id: "alert-1" });
  });

  it.each([{ kind: "logEntry", id: "entry-1" }, { kind: "home" }])(
    "reports a local notification's target %j",
    async (target) => {
      await notifications.showNotification({ ...localNotification, target });
      const [{ content }] = ExpoNotifications.scheduleNotificationAsync.mock.lastCall;
      const { listener, emitResponse } = subscribeToTaps();

      emitResponse(buildResponse(content.data));

      expect(listener).toHaveBeenCalledWith(target);
    },
  );

  it.each([null, {}, { alertId: 7 }, { target: { kind: "logEntry" } }])(
    "reports Home for the malformed data %j",
    (data) => {
      const { listener, emitResponse } = subscribeToTaps();

      emitResponse(buildResponse(data));

      expect(listener).toHaveBeenCalledWith({ kind: "home" });
    },
  );

  it("reports the tap that launched the app", () => {
    lastResponse = buildResponse({ alertId: "alert-1" });

    const { listener } = subscribeToTaps();

    expect(listener).toHaveBeenCalledWith({ kind: "alert", id: "alert-1" });
  });

  it("reports the launching tap once when it also arrives as an event", () => {
    lastResponse = buildResponse({ alertId: "alert-1" });
    const { listener, emitResponse } = subscribeToTaps();

    emitResponse(buildResponse({ alertId: "alert-1" }));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("does not repeat a tap to a later subscriber", () => {
    lastResponse = buildResponse({ alertId: "alert-1" });
    subscribeToTaps();

    const { listener } = subscribeToTaps();

    expect(listener).not.toHaveBeenCalled();
  });

  it("reports a tap on a later notification with the same id", () => {
    const { listener, emitResponse } = subscribeToTaps();

    emitResponse(buildResponse({}, 1_000));
    emitResponse(buildResponse({}, 2_000));

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
