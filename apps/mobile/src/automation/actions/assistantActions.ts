import type { ReceivedAlert } from "@/domain/alert";

import type { App } from "../app";
import { requestRun } from "../processPendingWork";

/** Deletes the code. Every run then requests a new one until it has one, which revokes this one. */
export async function renewPairingCode(app: App): Promise<void> {
  await app.stores.registration.update({ pairingCode: null, isCodeReplaced: false });
  app.runtime.relayStatus.set("connecting");
  requestRun(app);
}

export function dismissCodeReplacedNotice(app: App): Promise<void> {
  return app.stores.registration.update({ isCodeReplaced: false });
}

export function markAlertRead(app: App, alertId: string): Promise<void> {
  return app.stores.receivedAlerts.updateRecord(alertId, (alert) => ({ ...alert, isRead: true }));
}

/** Also marks the same caller's earlier calls to the same owner, as the owner's phone does. */
export async function markAlertHandled(app: App, handledAlert: ReceivedAlert): Promise<void> {
  await app.stores.receivedAlerts.putRecords((alerts) =>
    alerts
      .filter(
        (alert) =>
          alert.handledStatus === "open" &&
          alert.number === handledAlert.number &&
          alert.ownerLabel === handledAlert.ownerLabel &&
          alert.callAt <= handledAlert.callAt,
      )
      .map((alert) => ({ ...alert, isRead: true, handledStatus: "unreported" })),
  );
  requestRun(app);
}
