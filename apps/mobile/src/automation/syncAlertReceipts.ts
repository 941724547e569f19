import { getCallbackWindowEntries } from "@/domain/callback";

import type { App } from "./app";
import { trackOwnerRequest } from "./ownerRequest";

async function storeReceipts(app: App, token: string): Promise<void> {
  const { log } = app.stores;
  const ids = getCallbackWindowEntries(log.getAll(), app.services.clock.now())
    .filter((entry) => entry.alertStatus === "sent" && entry.alertHandledAt === null)
    .map((entry) => entry.id);
  const receipts = await app.services.pushGateway.getReceipts(token, ids);

  await log.putRecords(() =>
    receipts.flatMap(({ id, receivedAt, handledAt }) => {
      const entry = log.getById(id);
      if (entry === undefined) return [];
      if (entry.alertReceivedAt === receivedAt && entry.alertHandledAt === handledAt) return [];
      return { ...entry, alertReceivedAt: receivedAt, alertHandledAt: handledAt };
    }),
  );
}

/** Learns which recent alerts the assistant has received or handled, which also tests the pairing. */
export function syncAlertReceipts(app: App): Promise<void> {
  return app.queues.alerts(async () => {
    const { assistantToken } = app.stores.settings.get();
    if (assistantToken === null) return;
    const outcome = await trackOwnerRequest(
      app,
      assistantToken,
      storeReceipts(app, assistantToken),
    );
    app.runtime.relayStatus.set(outcome === "unavailable" ? "offline" : "connected");
  });
}
