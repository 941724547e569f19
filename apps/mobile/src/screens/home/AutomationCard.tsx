import { router } from "expo-router";
import type { ReactElement } from "react";

import { enableAutomation } from "@/automation/actions/settingsActions";
import type { App } from "@/automation/app";
import { getMissingPermission } from "@/automation/deviceState";
import { useAppValue, useNow, useSettings } from "@/components/appContext";
import { useAction } from "@/components/useAction";
import { useSaveSettings } from "@/components/useSaveSettings";
import type { PermissionName } from "@/domain/permissions";
import { isAfterHours, type Settings } from "@/domain/settings";
import { translate, type TranslationKey } from "@/i18n";
import { SwitchCard, type SwitchCardStatus } from "@/ui/SwitchCard";
import { showToast } from "@/ui/Toast";

function getActiveDescriptionKey(settings: Settings, now: number): TranslationKey {
  if (!isAfterHours(settings, now)) return "home.activeDescription";
  return settings.repliesAfterHours
    ? "home.afterHoursDescription"
    : "home.afterHoursSkipDescription";
}

function getStatus(
  settings: Settings,
  missingPermission: PermissionName | null,
  now: number,
): SwitchCardStatus {
  if (missingPermission !== null) {
    const permission = translate(`permissions.names.${missingPermission}`);
    return {
      title: translate("permissions.missingNamed", { permission }),
      description: translate("home.missingPermissionDescription"),
      fix: {
        label: translate("home.reviewPermissions"),
        onPress: () => router.navigate("/permissions"),
      },
    };
  }
  if (!settings.automationOn) {
    return { title: translate("home.paused"), description: translate("home.pausedDescription") };
  }
  return {
    title: translate("home.active"),
    description: translate(getActiveDescriptionKey(settings, now)),
  };
}

async function switchAutomationOn(app: App): Promise<void> {
  const missingPermission = await enableAutomation(app);
  if (missingPermission === null) return;
  const permission = translate(`permissions.names.${missingPermission}`);
  showToast(translate("permissions.grantFirst", { permission }), { isError: true });
}

export function AutomationCard(): ReactElement {
  const settings = useSettings();
  const missingPermission = useAppValue(getMissingPermission);
  const now = useNow();
  const runAction = useAction();
  const saveSettings = useSaveSettings();

  return (
    <SwitchCard
      label={translate("home.automation")}
      isOn={settings.automationOn}
      onChange={(isOn) =>
        isOn ? runAction(switchAutomationOn) : saveSettings({ automationOn: false })
      }
      status={getStatus(settings, missingPermission, now)}
    />
  );
}
