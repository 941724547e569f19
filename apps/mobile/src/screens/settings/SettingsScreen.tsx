import { router } from "expo-router";
import type { ReactElement } from "react";

import { hasPermission } from "@/automation/deviceState";
import { useAppValue, useSettings } from "@/components/appContext";
import { HealthShortcut, PermissionsShortcut } from "@/components/ShortcutRows";
import { useGrantPermission } from "@/components/useGrantPermission";
import { useOpenSystemSettings } from "@/components/useOpenSystemSettings";
import { useSaveSettings } from "@/components/useSaveSettings";
import { APPEARANCES } from "@/domain/settings";
import { translate } from "@/i18n";
import { RowGroup } from "@/ui/Card";
import { LargeHeader } from "@/ui/Header";
import { LinkRow } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { SegmentedControl } from "@/ui/SegmentedControl";

import { DataSection } from "./DataSection";

export function SettingsScreen(): ReactElement {
  const { mode, appearance } = useSettings();
  const saveSettings = useSaveSettings();

  return (
    <Screen header={<LargeHeader title={translate("settings.title")} />}>
      <Section title={translate("settings.appearance")}>
        <SegmentedControl
          label={translate("settings.appearance")}
          values={APPEARANCES}
          selectedValue={appearance}
          getLabel={(value) => translate(`settings.appearances.${value}`)}
          onSelect={(value) => saveSettings({ appearance: value })}
        />
      </Section>
      <Section title={translate("settings.phoneSection")}>
        {mode === "assistant" ? (
          <AssistantRows />
        ) : (
          <RowGroup>
            <PermissionsShortcut />
            <HealthShortcut />
          </RowGroup>
        )}
      </Section>
      {mode !== null && <DataSection mode={mode} />}
      <Section title={translate("settings.appSection")}>
        <RowGroup>
          <LinkRow
            icon="information-circle-outline"
            title={translate("settings.about.title")}
            caption={translate("settings.about.caption")}
            onPress={() => router.navigate("/about")}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

function AssistantRows(): ReactElement {
  const canNotify = useAppValue((app) => hasPermission(app, "notifications"));
  const grantPermission = useGrantPermission();
  const openSystemSettings = useOpenSystemSettings();
  return (
    <RowGroup>
      <LinkRow
        icon="qr-code-outline"
        title={translate("pairing.code")}
        caption={translate("settings.pairingCodeCaption")}
        onPress={() => router.navigate("/pairing-code")}
      />
      <LinkRow
        icon="notifications-outline"
        title={translate("permissions.names.notifications")}
        caption={translate(canNotify ? "common.on" : "common.off")}
        onPress={() =>
          canNotify ? openSystemSettings("appInfo") : grantPermission("notifications")
        }
      />
    </RowGroup>
  );
}
