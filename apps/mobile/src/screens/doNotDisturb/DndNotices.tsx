import { router } from "expo-router";
import type { ReactElement } from "react";

import { useAppValue, use24HourClock, useNow } from "@/components/appContext";
import { useGrantPermission } from "@/components/useGrantPermission";
import { useOpenSystemSettings } from "@/components/useOpenSystemSettings";
import { findMissingDndPermission } from "@/domain/permissions";
import { getAllowedNumbers } from "@/domain/screening";
import { translate } from "@/i18n";
import { formatTime } from "@/i18n/format";
import { Notice } from "@/ui/Notice";

/** Says where calls behave otherwise than Do Not Disturb promises. */
export function DndNotices(): ReactElement | null {
  const diagnostics = useAppValue(({ runtime }) => runtime.diagnostics.get());
  const granted = useAppValue(({ runtime }) => runtime.device.get().grantedPermissions);
  const allowedCount = useAppValue(
    ({ stores }) => getAllowedNumbers(stores.settings.get(), stores.lists.getAll()).length,
  );
  const now = useNow();
  const uses24HourClock = use24HourClock();
  const grantPermission = useGrantPermission();
  const openSystemSettings = useOpenSystemSettings();
  if (findMissingDndPermission(granted) !== null) return null;
  // Android may keep an emergency call from the screening service, but not from these two.
  const canDetectEmergencyCalls = granted.includes("phoneState") && granted.includes("callLog");
  const suspendedUntil = diagnostics?.silencingSuspendedUntil ?? 0;
  const systemCallFilter = diagnostics?.systemCallFilter ?? "everyone";

  return (
    <>
      {suspendedUntil > now && (
        <Notice
          tone="accent"
          icon="medkit-outline"
          text={translate("doNotDisturb.emergency", {
            time: formatTime(suspendedUntil, uses24HourClock),
          })}
        />
      )}
      {!canDetectEmergencyCalls && (
        <Notice
          icon="medkit-outline"
          text={translate("doNotDisturb.emergencyUndetectable")}
          action={{
            label: translate("common.fix"),
            onPress: () => router.navigate("/permissions"),
          }}
        />
      )}
      {allowedCount === 0 && (
        <Notice
          icon="people-outline"
          text={translate("doNotDisturb.emptyWhitelist")}
          action={{
            label: translate("lists.add"),
            onPress: () =>
              router.navigate({ pathname: "/add-number", params: { list: "whitelist" } }),
          }}
        />
      )}
      {!granted.includes("dndAccess") && (
        <Notice
          tone="muted"
          icon="moon-outline"
          text={translate("doNotDisturb.noDndAccess")}
          action={{ label: translate("common.grant"), onPress: () => grantPermission("dndAccess") }}
        />
      )}
      {systemCallFilter !== "everyone" && (
        <Notice
          icon="notifications-off-outline"
          text={translate(`doNotDisturb.systemFilter.${systemCallFilter}`)}
          action={{
            label: translate("common.fix"),
            onPress: () => openSystemSettings("doNotDisturb"),
          }}
        />
      )}
    </>
  );
}
