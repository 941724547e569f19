import { router } from "expo-router";
import type { ReactElement } from "react";

import { isAutomationActive } from "@/automation/deviceState";
import { useAppValue, useSettings } from "@/components/appContext";
import { ContactsAccessNotice } from "@/components/ContactsAccessNotice";
import { useBackgroundRisks } from "@/components/useBackgroundRisks";
import { useSaveSettings } from "@/components/useSaveSettings";
import { findMissingDndPermission } from "@/domain/permissions";
import { translate } from "@/i18n";
import { Notice } from "@/ui/Notice";

export function HomeNotices(): ReactElement {
  const { dndOn, isPairingBroken, assistantLabel } = useSettings();
  const granted = useAppValue(({ runtime }) => runtime.device.get().grantedPermissions);
  const [backgroundRisk] = useBackgroundRisks();
  const saveSettings = useSaveSettings();
  const isActive = useAppValue(isAutomationActive);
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
      <ContactsAccessNotice text={translate("home.notices.noContacts")} />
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
