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
  /** The tap that launches the app. */
  launchTarget: NotificationTarget | null = null;

  onNotificationOpened(listener: (target: NotificationTarget) => void): () => void {
    if (this.launchTarget !== null) listener(this.launchTarget);
    this.launchTarget = null;
    return this.taps.addListener(listener);
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.shown.push(notification);
  }

  async dismissNotification(id: string): Promise<void> {
    this.shown = this.shown.filter((notification) => notification.id !== id);
  }

  async dismissAllNotifications(): Promise<void> {
    this.shown = [];
  }

  async getPushToken(): Promise<string> {
    return "ExponentPushToken[fake]";
  }
}
