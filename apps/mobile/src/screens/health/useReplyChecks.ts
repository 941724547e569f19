import { router } from "expo-router";

import { useAppValue, use24HourClock, useNow, useSettings } from "@/components/appContext";
import { useBackgroundRisks } from "@/components/useBackgroundRisks";
import { useGrantPermission } from "@/components/useGrantPermission";
import { useOpenSystemSettings } from "@/components/useOpenSystemSettings";
import type { PowerStatus } from "@/domain/health";
import { findMissingPermission } from "@/domain/permissions";
import { translate } from "@/i18n";
import { formatShortDateTime, formatSimCard } from "@/i18n/format";
import type { LabelledAction } from "@/ui/Section";

import type { HealthCheck } from "./healthCheck";

function createFix(onPress: () => void): LabelledAction {
  return { label: translate("common.fix"), onPress };
}

function usePermissionCheck(): HealthCheck {
  const granted = useAppValue(({ runtime }) => runtime.device.get().grantedPermissions);
  const grantPermission = useGrantPermission();
  const check = { title: translate("permissions.title"), icon: "key-outline" } as const;
  const { dndOn } = useSettings();
  const missingPermission = findMissingPermission(granted, dndOn);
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
  const risks = useBackgroundRisks();
  const openSystemSettings = useOpenSystemSettings();
  const check = { title: translate("health.sim.title"), icon: "cellular-outline" } as const;
  if (risks.includes("no_sim")) {
    return {
      ...check,
      caption: translate("health.sim.none"),
      fix: createFix(() => openSystemSettings("sim")),
    };
  }
  if (risks.includes("sims_disabled")) {
    return {
      ...check,
      caption: translate("health.sim.allDisabled"),
      fix: createFix(() => router.navigate("/reply-rules")),
    };
  }
  return {
    ...check,
    caption: simCards.map(formatSimCard).join("\n"),
    fix: null,
  };
}

/** Returns the checks of what a text needs in order to go out while the app is closed. */
export function useReplyChecks({ batteryUse, canHibernate }: PowerStatus): HealthCheck[] {
  const lastRunAt = useAppValue(({ stores }) => stores.automationState.get().lastBackgroundRunAt);
  const isRunOverdue = useBackgroundRisks().includes("not_running");
  const now = useNow();
  const uses24HourClock = use24HourClock();
  const openSystemSettings = useOpenSystemSettings();
  const permissionCheck = usePermissionCheck();
  const simCheck = useSimCheck();
  const batteryFix = createFix(() => openSystemSettings("battery"));
  const lastRun =
    lastRunAt === null
      ? translate("health.backgroundRun.never")
      : formatShortDateTime(lastRunAt, now, uses24HourClock);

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
