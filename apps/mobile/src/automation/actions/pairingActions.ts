import uuid from "react-native-uuid";

import type { AlertScope } from "@/domain/settings";
import { toTimestamp } from "@/domain/time";

import { getOwnerRules, type App } from "../app";
import { prepareCancellations } from "../cancelQueuedWork";
import { trackOwnerRequest, type RelayOutcome } from "../ownerRequest";
import { dismissProblem } from "../problemNotifications";
import { requestRun } from "../processPendingWork";
import { updateSettings } from "./settingsActions";

const UNPAIRED_SETTINGS = { assistantToken: null, assistantLabel: null, isPairingBroken: false };

export interface Pairing {
  assistantToken: string;
  assistantLabel: string;
  ownerLabel: string;
  alertScope: AlertScope;
}

export function sendTestAlert(app: App, token: string, ownerLabel: string): Promise<RelayOutcome> {
  const request = app.services.pushGateway.send(token, {
    id: uuid.v4(),
    ownerLabel,
    number: null,
    name: null,
    callAt: toTimestamp(app.services.clock.now()),
    isTest: true,
  });
  return trackOwnerRequest(app, token, request);
}

/** Sends a test alert, and stores `pairing` if the relay accepts it before `signal` aborts. */
export async function pairAssistant(
  app: App,
  pairing: Pairing,
  signal?: AbortSignal,
): Promise<RelayOutcome> {
  const { database, settings } = app.stores;
  const outcome = await sendTestAlert(app, pairing.assistantToken, pairing.ownerLabel);
  if (outcome !== "accepted") return outcome;

  await database.commitWrites(() => {
    if (signal?.aborted) return [];
    const update = settings.prepareUpdate({ ...pairing, isPairingBroken: false });
    if (settings.get().assistantToken === pairing.assistantToken) return [update];
    // Alerts that were queued for an earlier assistant never go to this one.
    const unpairedSettings = { ...settings.get(), ...UNPAIRED_SETTINGS };
    return [
      update,
      prepareCancellations(app, { ...getOwnerRules(app), settings: unpairedSettings }),
    ];
  });
  requestRun(app);
  await dismissProblem(app, "pairingBroken");
  return outcome;
}

export function unpairAssistant(app: App): Promise<void> {
  return updateSettings(app, UNPAIRED_SETTINGS);
}
