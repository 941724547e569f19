/** What a tap on a notification opens. */
export type NotificationTarget =
  | { kind: "alert"; id: string }
  | { kind: "logEntry"; id: string }
  | { kind: "home" };

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifications {
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Returns the push provider's token for this phone. Rejects when none can be issued. */
  getPushToken(): Promise<string>;
  /** Calls `listener` for a push received in the foreground. Returns the unsubscribe function. */
  onPushReceived(listener: () => void): () => void;
  /**
   * Calls `listener` once per tapped notification, including the one that launched the app.
   * Returns the unsubscribe function.
   */
  onNotificationOpened(listener: (target: NotificationTarget) => void): () => void;
}
