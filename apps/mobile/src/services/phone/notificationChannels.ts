import { AndroidImportance, setNotificationChannelAsync } from "expo-notifications";

import { translate } from "@/i18n";

/** The relay names this channel in each push. */
const ALERTS_CHANNEL_ID = "alerts";
export const PROBLEMS_CHANNEL_ID = "problems";

/** Idempotent. It does nothing on iOS, which has no channels. */
export async function createNotificationChannels(): Promise<void> {
  await Promise.all([
    setNotificationChannelAsync(ALERTS_CHANNEL_ID, {
      name: translate("notifications.channels.alerts"),
      importance: AndroidImportance.HIGH,
    }),
    setNotificationChannelAsync(PROBLEMS_CHANNEL_ID, {
      name: translate("notifications.channels.problems"),
      importance: AndroidImportance.DEFAULT,
    }),
  ]);
}
