import { useState } from "react";

import type { App } from "@/automation/app";
import { translate, type TranslationKey } from "@/i18n";
import { useConfirmation, type ConfirmationOptions } from "@/ui/Dialog";
import { showToast } from "@/ui/Toast";

import { useApp } from "./appContext";

type Action = (app: App) => Promise<unknown>;
type RunAction = (action: Action, failureKey?: TranslationKey) => void;

/** Returns a function that runs a user's action and tells the user if it fails. */
export function useAction(): RunAction {
  const app = useApp();
  return (action, failureKey = "common.saveFailed") => {
    action(app).catch((error: unknown) => {
      app.services.logger.logError("A user action failed", error);
      showToast(translate(failureKey), { isError: true });
    });
  };
}

/** Like `useAction`, and also returns whether an action is running. */
export function useBusyAction(): [isBusy: boolean, runAction: RunAction] {
  const runAction = useAction();
  const [isBusy, setIsBusy] = useState(false);
  const runBusyAction: RunAction = (action, failureKey) => {
    if (isBusy) return;
    setIsBusy(true);
    runAction((app) => action(app).finally(() => setIsBusy(false)), failureKey);
  };
  return [isBusy, runBusyAction];
}

/** Like `useAction`, for a destructive action that runs only if the user confirms `confirmation`. */
export function useConfirmedAction(): (confirmation: ConfirmationOptions, action: Action) => void {
  const runAction = useAction();
  const askConfirmation = useConfirmation();
  return (confirmation, action) =>
    runAction(async (app) => {
      if (await askConfirmation({ ...confirmation, isDestructive: true })) await action(app);
    });
}
