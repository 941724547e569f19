import * as ExpoNotifications from "expo-notifications";

import type { LocalNotification, Notifications, NotificationTarget } from "../notifications";
import { createNotificationChannels, PROBLEMS_CHANNEL_ID } from "./notificationChannels";
import { parseNotificationTarget } from "./notificationTarget";

const PUSH_TOKEN_TIMEOUT_MS = 10_000;

async function showNotification({ id, title, body, target }: LocalNotification): Promise<void> {
  await createNotificationChannels();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { target } },
    trigger: { channelId: PROBLEMS_CHANNEL_ID },
  });
}

async function getPushToken(): Promise<string> {
  // The channel must exist before the relay can push to it.
  await createNotificationChannels();
  // The request has no timeout, and on iOS it waits for as long as APNs is unreachable.
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`No push token was issued within ${PUSH_TOKEN_TIMEOUT_MS} ms`));
    }, PUSH_TOKEN_TIMEOUT_MS);
    ExpoNotifications.getExpoPushTokenAsync()
      .finally(() => clearTimeout(timer))
      .then((token) => resolve(token.data), reject);
  });
}

function onPushReceived(listener: () => void): () => void {
  const subscription = ExpoNotifications.addNotificationReceivedListener(({ request }) => {
    const { trigger } = request;
    if (trigger && "type" in trigger && trigger.type === "push") listener();
  });
  return () => subscription.remove();
}

function onNotificationOpened(listener: (target: NotificationTarget) => void): () => void {
  let lastResponseKey: string | null = null;

  function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
    // A later subscriber would otherwise take this tap for the one that launched the app.
    ExpoNotifications.clearLastNotificationResponse();
    // The launching tap can arrive both as the last response and as an event.
    const responseKey = `${notification.request.identifier}:${notification.date}`;
    if (responseKey === lastResponseKey) return;
    lastResponseKey = responseKey;
    listener(parseNotificationTarget(notification.request.content.data));
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that arrives in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    showNotification,
    dismissNotification: (id) => ExpoNotifications.dismissNotificationAsync(id),
    dismissAllNotifications: () => ExpoNotifications.dismissAllNotificationsAsync(),
    getPushToken,
    onPushReceived,
    onNotificationOpened,
  };
}
