import { router } from "expo-router";

import { useAppValue, useIs24HourClock, useNow, useSettings } from "@/components/appContext";
import { useOpenSystemSettings } from "@/components/useAction";
import { useBackgroundRisks } from "@/components/useBackgroundRisks";
import { useGrantPermission } from "@/components/useGrantPermission";
import type { PowerStatus } from "@/domain/health";
import { findMissingAutomationPermission } from "@/domain/permissions";
import { isSimDisabled } from "@/domain/queuedWork";
import { translate } from "@/i18n";
import { formatShortDateTime, joinCaption } from "@/i18n/format";
import type { LabelledAction } from "@/ui/Section";

import type { HealthCheck } from "./healthCheck";

function createFix(onPress: () => void): LabelledAction {
  return { label: translate("common.fix"), onPress };
}

function usePermissionCheck(): HealthCheck {
  const granted = useAppValue(({ runtime }) => runtime.device.get().grantedPermissions);
  const grantPermission = useGrantPermission();
  const check = { title: translate("permissions.title"), icon: "key-outline" } as const;
  // Without notifications, the owner would not learn of a failure while the app is closed.
  const missingPermission =
    findMissingAutomationPermission(granted) ??
    (granted.includes("notifications") ? null : "notifications");
  if (missingPermission === null) {
    return { ...check, caption: translate("health.permissionsGranted"), fix: null };
  }
  const permission = translate(`permissions.names.${missingPermission}`);
  return {
    ...check,
    caption: translate("permissions.missingNamed", { permission }),
    fix: { label: translate("common.grant"), onPress: () => grantPermission(missingPermission) },
  };
}

function useSimCheck(): HealthCheck {
  const simCards = useAppValue(({ runtime }) => runtime.device.get().simCards);
  const settings = useSettings();
  const openSystemSettings = useOpenSystemSettings();
  const check = { title: translate("health.sim.title"), icon: "cellular-outline" } as const;
  if (simCards.length === 0) {
    return {
      ...check,
      caption: translate("health.sim.none"),
      fix: createFix(() => openSystemSettings("sim")),
    };
  }
  if (simCards.every((sim) => isSimDisabled(settings, sim.subscriptionId))) {
    return {
      ...check,
      caption: translate("health.sim.allDisabled"),
      fix: createFix(() => router.navigate("/reply-rules")),
    };
  }
  return {
    ...check,
    caption: joinCaption(
      ...simCards.map(
        (sim) => sim.label || translate("replyRules.simSlot", { slot: sim.slotIndex + 1 }),
      ),
    ),
    fix: null,
  };
}

/** Returns the checks of what a text needs in order to go out while the app is closed. */
export function useReplyChecks({ batteryUse, canHibernate }: PowerStatus): HealthCheck[] {
  const lastRunAt = useAppValue(({ stores }) => stores.progress.get().lastBackgroundRunAt);
  const isRunOverdue = useBackgroundRisks().includes("not_running");
  const now = useNow();
  const is24HourClock = useIs24HourClock();
  const openSystemSettings = useOpenSystemSettings();
  const permissionCheck = usePermissionCheck();
  const simCheck = useSimCheck();
  const batteryFix = createFix(() => openSystemSettings("battery"));
  const lastRun =
    lastRunAt === null
      ? translate("health.backgroundRun.never")
      : formatShortDateTime(lastRunAt, now, is24HourClock);

  return [
    permissionCheck,
    {
      title: translate("health.battery.title"),
      icon: "battery-half-outline",
      caption: translate(`health.battery.${batteryUse}`),
      fix: batteryUse === "unrestricted" ? null : batteryFix,
    },
    {
      title: translate("health.hibernation.title"),
      icon: "bed-outline",
      caption: translate(canHibernate ? "health.hibernation.on" : "health.hibernation.off"),
      fix: canHibernate ? createFix(() => openSystemSettings("hibernation")) : null,
    },
    simCheck,
    {
      title: translate("health.backgroundRun.title"),
      icon: "sync-outline",
      caption: isRunOverdue ? translate("health.backgroundRun.overdue") : lastRun,
      fix: isRunOverdue ? batteryFix : null,
    },
  ];
}
