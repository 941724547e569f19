import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
} from "@/services/notifications";

import { Emitter } from "./emitter";

export class FakeNotifications implements Notifications {
  shown: LocalNotification[] = [];
  readonly pushes = new Emitter();
  readonly taps = new Emitter<NotificationTarget>();
  readonly onPushReceived = this.pushes.addListener;
  readonly onNotificationOpened = this.taps.addListener;

  async showNotification(notification: LocalNotification): Promise<void> {
    this.shown.push(notification);
  }

  async dismissAllNotifications(): Promise<void> {
    this.shown = [];
  }

  async getPushToken(): Promise<string> {
    return "ExponentPushToken[fake]";
  }
}
