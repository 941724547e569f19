import { router } from "expo-router";

import { processPendingWork } from "@/automation/processPendingWork";
import { useAppValue, useSettings } from "@/components/appContext";
import { useAction, useBusyAction } from "@/components/useAction";
import { countUnreceivedAlerts } from "@/domain/health";
import { translate } from "@/i18n";

import type { HealthCheck } from "./healthCheck";

function useRelayCheck(assistant: string): HealthCheck {
  const { isPairingBroken } = useSettings();
  const lastStatus = useAppValue(({ runtime }) => runtime.relayStatus.get());
  const [isRetrying, runAction] = useBusyAction();
  const status = isRetrying ? "connecting" : lastStatus;
  const check = { title: translate("health.relay.title"), icon: "cloud-outline" } as const;

  if (isPairingBroken) {
    return {
      ...check,
      caption: translate("health.relay.broken"),
      fix: { label: translate("common.fix"), onPress: () => router.navigate("/pairing") },
    };
  }
  const retryConnection = (): void => runAction(processPendingWork);
  return {
    ...check,
    caption: translate(`health.relay.${status}`, { assistant }),
    isRunning: status === "connecting",
    fix:
      status === "offline" ? { label: translate("common.retry"), onPress: retryConnection } : null,
  };
}

function useDeliveryCheck(assistant: string): HealthCheck {
  const count = useAppValue(({ stores, runtime }) =>
    countUnreceivedAlerts(stores.log.getAll(), assistant, runtime.now.get()),
  );
  const runAction = useAction();
  const check = {
    title: translate("health.delivery.title"),
    icon: "notifications-outline",
  } as const;
  if (count === 0) return { ...check, caption: translate("health.delivery.complete"), fix: null };

  const reminder = translate("health.delivery.reminder");
  return {
    ...check,
    caption: translate("health.delivery.overdue", { assistant, count }),
    fix: {
      label: translate("health.delivery.remind"),
      onPress: () =>
        runAction((app) => app.services.externalApps.shareText(reminder), "common.openFailed"),
    },
  };
}

/** Returns the checks of the path to the assistant, or none while no assistant is paired. */
export function useAssistantChecks(): HealthCheck[] {
  const { assistantLabel } = useSettings();
  const relayCheck = useRelayCheck(assistantLabel ?? "");
  const deliveryCheck = useDeliveryCheck(assistantLabel ?? "");
  return assistantLabel === null ? [] : [relayCheck, deliveryCheck];
}
