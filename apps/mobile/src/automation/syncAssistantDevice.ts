import { MAX_RECEIVED_ALERT_COUNT, type AlertPayload } from "@/domain/alert";
import { toTimestamp } from "@/domain/time";
import { isRelayError, RelayError } from "@/services/pushGateway";

import type { App } from "./app";

/** Checked again inside each write, because the user can reset the app during a request. */
function isAssistant({ stores }: App): boolean {
  return stores.settings.get().mode === "assistant" && !stores.registration.get().isDeletionPending;
}

async function ensurePairingCode(app: App): Promise<void> {
  const { database, registration } = app.stores;
  if (registration.get().pairingCode !== null) return;
  const pairingCode = await app.services.pushGateway.getToken();
  await database.commitWrites(() =>
    isAssistant(app) ? [registration.prepareUpdate({ pairingCode })] : [],
  );
}

/** An alert whose acknowledgement was lost arrives again, and keeps its stored state. */
function storeAlert(app: App, alert: AlertPayload): Promise<void> {
  const { receivedAlerts } = app.stores;
  return receivedAlerts.putRecords(() => {
    if (!isAssistant(app) || receivedAlerts.getById(alert.id) !== undefined) return [];
    const callAt = toTimestamp(Date.parse(alert.callAt));
    const receivedAt = toTimestamp(app.services.clock.now());
    return [{ ...alert, callAt, receivedAt, isRead: false, handledStatus: "open" }];
  });
}

async function fetchAlerts(app: App): Promise<void> {
  const { pushGateway } = app.services;
  pushGateway.onAlert((alert) => storeAlert(app, alert));
  try {
    await pushGateway.fetchAlerts();
  } catch (error) {
    if (!isRelayError(error, "unauthorized") || !isAssistant(app)) throw error;
    await app.stores.registration.update({ pairingCode: null, isCodeReplaced: true });
    await ensurePairingCode(app);
  }
  await app.stores.receivedAlerts.removeRecords((alerts) => alerts.slice(MAX_RECEIVED_ALERT_COUNT));
}

async function reportHandledAlerts({ stores, services }: App): Promise<void> {
  const ids = stores.receivedAlerts
    .getAll()
    .filter((alert) => alert.handledStatus === "unreported")
    .map((alert) => alert.id);
  if (ids.length === 0) return;
  await services.pushGateway.markHandled(ids);
  await stores.receivedAlerts.putRecords((alerts) =>
    alerts
      .filter((alert) => ids.includes(alert.id))
      .map((alert) => ({ ...alert, handledStatus: "reported" })),
  );
}

/** A phone without a push token still fetches its alerts, so a failure here is only reported. */
async function syncPushToken({ services, runtime }: App): Promise<void> {
  try {
    await services.pushGateway.syncPushToken();
    runtime.canReceivePush.set(true);
  } catch (error) {
    if (runtime.canReceivePush.get()) services.logger.logError("Push token sync failed", error);
    runtime.canReceivePush.set(false);
  }
}

/**
 * Syncs an assistant's registration and alerts with the relay. It runs in every mode, because the
 * registration of a former assistant may still wait to be deleted.
 */
export function syncAssistantDevice(app: App): Promise<void> {
  const { registration } = app.stores;
  return app.queues.alerts(async () => {
    try {
      if (registration.get().isDeletionPending) {
        await app.services.pushGateway.unregisterDevice();
        await registration.update({ isDeletionPending: false });
      }
      if (!isAssistant(app)) return;
      await ensurePairingCode(app);
      await fetchAlerts(app);
      await reportHandledAlerts(app);
      app.runtime.relayStatus.set("connected");
      await syncPushToken(app);
    } catch (error) {
      app.runtime.relayStatus.set("offline");
      if (!(error instanceof RelayError)) throw error;
    }
  });
}
