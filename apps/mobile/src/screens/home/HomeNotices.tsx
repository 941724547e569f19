import { router } from "expo-router";
import type { ReactElement } from "react";

import { useAppValue, useSettings } from "@/components/appContext";
import { useSaveSettings } from "@/components/useAction";
import { useBackgroundRisks } from "@/components/useBackgroundRisks";
import { useGrantPermission } from "@/components/useGrantPermission";
import { findMissingAutomationPermission, findMissingDndPermission } from "@/domain/permissions";
import { translate } from "@/i18n";
import { Notice } from "@/ui/Notice";

export function HomeNotices(): ReactElement {
  const { automationOn, dndOn, isPairingBroken, assistantLabel } = useSettings();
  const granted = useAppValue(({ runtime }) => runtime.device.get().grantedPermissions);
  const [backgroundRisk] = useBackgroundRisks();
  const grantPermission = useGrantPermission();
  const saveSettings = useSaveSettings();
  const isActive = automationOn && findMissingAutomationPermission(granted) === null;
  const canSilenceCalls = findMissingDndPermission(granted) === null;

  return (
    <>
      {isPairingBroken && (
        <Notice
          tone="danger"
          icon="unlink-outline"
          text={translate("home.notices.pairingBroken", { assistant: assistantLabel ?? "" })}
          action={{
            label: translate("home.notices.pairAgain"),
            onPress: () => router.navigate("/pairing"),
          }}
        />
      )}
      {isActive && backgroundRisk !== undefined && (
        <Notice
          icon="pulse-outline"
          text={translate(`health.risks.${backgroundRisk}`)}
          action={{ label: translate("common.fix"), onPress: () => router.navigate("/health") }}
        />
      )}
      {!granted.includes("contacts") && (
        <Notice
          icon="people-outline"
          text={translate("home.notices.noContacts")}
          action={{ label: translate("common.grant"), onPress: () => grantPermission("contacts") }}
        />
      )}
      {dndOn && canSilenceCalls && (
        <Notice
          tone="accent"
          icon="moon-outline"
          text={translate("home.notices.dndOn")}
          action={{
            label: translate("home.notices.turnOff"),
            onPress: () => saveSettings({ dndOn: false }),
          }}
        />
      )}
      {dndOn && !canSilenceCalls && (
        <Notice
          icon="moon-outline"
          text={translate("home.notices.dndPaused")}
          action={{
            label: translate("common.fix"),
            onPress: () => router.navigate("/do-not-disturb"),
          }}
        />
      )}
    </>
  );
}
