import type { ReactElement } from "react";

import { useAppValue, useSettings } from "@/components/appContext";
import { useGrantPermission } from "@/components/useGrantPermission";
import { useSaveSettings } from "@/components/useSaveSettings";
import { findMissingDndPermission } from "@/domain/permissions";
import type { Settings } from "@/domain/settings";
import { translate } from "@/i18n";
import { SwitchCard, type SwitchCardStatus } from "@/ui/SwitchCard";
import { showToast } from "@/ui/Toast";

function getStatus({ dndOn, privateNumbersRing }: Settings): SwitchCardStatus {
  if (!dndOn) {
    return {
      title: translate("common.off"),
      description: translate("doNotDisturb.offDescription"),
    };
  }
  return {
    title: translate("common.on"),
    description: translate(
      privateNumbersRing ? "doNotDisturb.onWithPrivateDescription" : "doNotDisturb.onDescription",
    ),
  };
}

export function DndCard(): ReactElement {
  const settings = useSettings();
  const missingPermission = useAppValue(({ runtime }) =>
    findMissingDndPermission(runtime.device.get().grantedPermissions),
  );
  const saveSettings = useSaveSettings();
  const grantPermission = useGrantPermission();
  const label = translate("doNotDisturb.title");

  if (missingPermission === null) {
    return (
      <SwitchCard
        label={label}
        isOn={settings.dndOn}
        onChange={(dndOn) => saveSettings({ dndOn })}
        status={getStatus(settings)}
      />
    );
  }

  const permission = translate(`permissions.names.${missingPermission}`);
  return (
    <SwitchCard
      label={label}
      isOn={settings.dndOn}
      onChange={(isOn) =>
        isOn
          ? showToast(translate("permissions.grantFirst", { permission }), { isError: true })
          : saveSettings({ dndOn: false })
      }
      status={{
        title: translate("permissions.missingNamed", { permission }),
        description: translate(
          missingPermission === "contacts"
            ? "doNotDisturb.needsContacts"
            : "doNotDisturb.needsRole",
        ),
        fix: {
          label: translate("permissions.grantNamed", { permission }),
          onPress: () => grantPermission(missingPermission),
        },
      }}
    />
  );
}
