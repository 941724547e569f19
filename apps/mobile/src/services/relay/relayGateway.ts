import createClient, { type ClientOptions } from "openapi-fetch";

import { splitIntoBatches } from "@/domain/batches";

import { isRelayError, RelayError, type AlertHandler, type PushGateway } from "../pushGateway";
import type { SecretStorage } from "../storage";
import { sendRequest } from "./relayRequest";
import type { paths } from "./schema";

/** The most ids in a request, and the most alerts in a response. */
const BATCH_SIZE = 100;

interface RelayGatewayOptions extends ClientOptions {
  secretStorage: SecretStorage;
  getPushToken: () => Promise<string>;
}

export function createRelayGateway({
  secretStorage,
  getPushToken,
  ...clientOptions
}: RelayGatewayOptions): PushGateway {
  const client = createClient<paths>(clientOptions);
  let alertHandler: AlertHandler | null = null;
  let uploadedPushToken: string | null = null;

  async function getAuthHeaders(): Promise<{ Authorization: string }> {
    const secret = await secretStorage.readSecret();
    if (secret === null) throw new RelayError("unauthorized", "No device secret is stored");
    return { Authorization: `Bearer ${secret}` };
  }

  async function registerDevice(): Promise<string> {
    const { pairingCode, deviceSecret } = await sendRequest((signal) =>
      client.POST("/devices", { signal, body: { pushToken: null } }),
    );
    await secretStorage.writeSecret(deviceSecret);
    uploadedPushToken = null;
    return pairingCode;
  }

  return {
    async send(token, payload) {
      await sendRequest((signal) =>
        client.POST("/alerts", { signal, body: { token, ...payload } }),
      );
    },

    async getReceipts(pairingCode, ids) {
      const batches = ids.length === 0 ? [[]] : splitIntoBatches(ids, BATCH_SIZE);
      const responses = await Promise.all(
        batches.map((batch) =>
          sendRequest((signal) =>
            client.POST("/alerts/statuses", { signal, body: { pairingCode, ids: batch } }),
          ),
        ),
      );
      return responses.flatMap((response) => response.statuses);
    },

    async getToken() {
      try {
        const headers = await getAuthHeaders();
        const { pairingCode } = await sendRequest((signal) =>
          client.POST("/device/pairing-code", { signal, headers }),
        );
        return pairingCode;
      } catch (error) {
        if (!isRelayError(error, "unauthorized")) throw error;
        return registerDevice();
      }
    },

    async syncPushToken() {
      const pushToken = await getPushToken();
      if (pushToken === uploadedPushToken) return;
      const headers = await getAuthHeaders();
      await sendRequest((signal) =>
        client.PUT("/device/push-token", { signal, headers, body: { pushToken } }),
      );
      uploadedPushToken = pushToken;
    },

    onAlert(handler) {
      alertHandler = handler;
    },

    async fetchAlerts() {
      if (alertHandler === null) throw new Error("fetchAlerts was called before onAlert");
      const headers = await getAuthHeaders();
      for (;;) {
        const { alerts } = await sendRequest((signal) =>
          client.GET("/alerts", { signal, headers }),
        );
        if (alerts.length === 0) return;
        for (const alert of alerts) await alertHandler(alert);
        const ids = alerts.map((alert) => alert.id);
        await sendRequest((signal) =>
          client.POST("/alerts/acknowledgements", { signal, headers, body: { ids } }),
        );
        if (alerts.length < BATCH_SIZE) return;
      }
    },

    async markHandled(ids) {
      for (const batch of splitIntoBatches(ids, BATCH_SIZE)) {
        const headers = await getAuthHeaders();
        await sendRequest((signal) =>
          client.POST("/alerts/handled", { signal, headers, body: { ids: batch } }),
        );
      }
    },

    async unregisterDevice() {
      try {
        const headers = await getAuthHeaders();
        await sendRequest((signal) => client.DELETE("/device", { signal, headers }));
      } catch (error) {
        // A device that the relay does not know is already deleted.
        if (!isRelayError(error, "unauthorized")) throw error;
      }
      await secretStorage.deleteSecret();
    },
  };
}
