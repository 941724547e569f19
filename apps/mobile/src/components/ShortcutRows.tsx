import { router } from "expo-router";
import type { ReactElement } from "react";

import { PERMISSION_NAMES } from "@/domain/permissions";
import { translate } from "@/i18n";
import { LinkRow } from "@/ui/Row";

import { useAppValue } from "./appContext";

export function PermissionsShortcut(): ReactElement {
  const grantedCount = useAppValue(({ runtime }) => runtime.device.get().grantedPermissions.length);
  return (
    <LinkRow
      icon="key-outline"
      title={translate("permissions.title")}
      caption={translate("permissions.summary", {
        grantedCount,
        totalCount: PERMISSION_NAMES.length,
      })}
      onPress={() => router.navigate("/permissions")}
    />
  );
}

export function HealthShortcut(): ReactElement {
  return (
    <LinkRow
      icon="pulse-outline"
      title={translate("health.title")}
      caption={translate("health.shortcutCaption")}
      onPress={() => router.navigate("/health")}
    />
  );
}
