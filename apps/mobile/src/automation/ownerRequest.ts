import { RelayError } from "@/services/pushGateway";

import type { App } from "./app";
import { notifyProblem } from "./problemNotifications";

export type RelayOutcome = "accepted" | "unavailable" | "not_recognised";

async function getRelayOutcome(request: Promise<unknown>): Promise<RelayOutcome> {
  try {
    await request;
    return "accepted";
  } catch (error) {
    if (!(error instanceof RelayError)) throw error;
    return error.kind === "unavailable" ? "unavailable" : "not_recognised";
  }
}

async function setPairingBroken(app: App, token: string, isPairingBroken: boolean): Promise<void> {
  const { database, settings } = app.stores;
  const needsUpdate = (): boolean =>
    settings.get().assistantToken === token && settings.get().isPairingBroken !== isPairingBroken;
  if (!needsUpdate()) return;
  await database.commitWrites(() =>
    needsUpdate() ? [settings.prepareUpdate({ isPairingBroken })] : [],
  );

  if (settings.get().isPairingBroken) await notifyProblem(app, "pairingBroken");
}

/**
 * Waits for a relay request that used the pairing code `token`. If that is the paired assistant's
 * code, also records whether the relay still recognises it.
 */
export async function trackOwnerRequest(
  app: App,
  token: string,
  request: Promise<unknown>,
): Promise<RelayOutcome> {
  const outcome = await getRelayOutcome(request);
  if (outcome !== "unavailable") await setPairingBroken(app, token, outcome === "not_recognised");
  return outcome;
}
