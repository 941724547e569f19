import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { requestPermission } from "@/automation/actions/permissionActions";
import { updateSettings } from "@/automation/actions/settingsActions";
import type { App } from "@/automation/app";
import { hasPermission } from "@/automation/deviceState";
import { useAppValue, useSettings } from "@/components/appContext";
import { useAction, useBusyAction } from "@/components/useAction";
import { getPermissionSettingsPage } from "@/components/useGrantPermission";
import { useOpenSystemSettings } from "@/components/useOpenSystemSettings";
import {
  OPTIONAL_PERMISSIONS,
  REQUIRED_PERMISSIONS,
  type PermissionName,
} from "@/domain/permissions";
import { translate } from "@/i18n";
import { Badge } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { RowGroup } from "@/ui/Card";
import { BackHeader } from "@/ui/Header";
import type { IconName } from "@/ui/Icon";
import { navigateBack } from "@/ui/navigateBack";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  phoneState: "call-outline",
  callLog: "list-outline",
  sendSms: "chatbubble-outline",
  contacts: "people-outline",
  notifications: "notifications-outline",
  callScreening: "shield-checkmark-outline",
  dndAccess: "moon-outline",
};

async function continueAsOwner(app: App): Promise<void> {
  await updateSettings(app, { mode: "owner" });
  router.dismissTo("/home");
}

export function PermissionsScreen(): ReactElement {
  const runAction = useAction();
  const grantedCount = useAppValue(
    (app) => REQUIRED_PERMISSIONS.filter((name) => hasPermission(app, name)).length,
  );
  const { mode } = useSettings();
  const totalCount = REQUIRED_PERMISSIONS.length;

  return (
    <Screen
      header={<BackHeader title={translate("permissions.title")} />}
      footer={
        <Button
          label={translate(mode === null ? "permissions.continue" : "common.done")}
          onPress={mode === null ? () => runAction(continueAsOwner) : navigateBack}
        />
      }
    >
      <Section title={translate("permissions.required", { grantedCount, totalCount })}>
        <RowGroup>
          {REQUIRED_PERMISSIONS.map((name) => (
            <PermissionRow key={name} name={name} isRequired />
          ))}
        </RowGroup>
      </Section>
      <Section
        title={translate("permissions.optional")}
        footnote={translate("permissions.footnote")}
      >
        <RowGroup>
          {OPTIONAL_PERMISSIONS.map((name) => (
            <PermissionRow key={name} name={name} isRequired={false} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

interface PermissionRowProps {
  name: PermissionName;
  isRequired: boolean;
}

function PermissionRow({ name, isRequired }: PermissionRowProps): ReactElement {
  const isGranted = useAppValue((app) => hasPermission(app, name));
  const [isBlocked, setIsBlocked] = useState(false);
  const [isRequesting, runAction] = useBusyAction();
  const openSystemSettings = useOpenSystemSettings();
  const title = translate(`permissions.names.${name}`);

  async function grantPermission(app: App): Promise<void> {
    setIsBlocked((await requestPermission(app, name)) === "blocked");
  }

  if (isGranted) {
    return (
      <Row
        icon={PERMISSION_ICONS[name]}
        title={title}
        caption={translate(`permissions.purposes.${name}`)}
        accessory={
          <Badge icon="checkmark" tone="success" label={translate("permissions.granted")} />
        }
      />
    );
  }
  return (
    <View>
      <Row
        icon={PERMISSION_ICONS[name]}
        title={title}
        caption={
          <>
            <Text variant="captionBold" color="warning">
              {translate("permissions.missing")}
            </Text>
            {` · ${translate(`permissions.consequences.${name}`)}`}
          </>
        }
        accessory={
          <Button
            isCompact
            variant={isRequired ? "primary" : "secondary"}
            label={translate("common.grant")}
            accessibilityLabel={translate("permissions.grantNamed", { permission: title })}
            isDisabled={isRequesting}
            onPress={() => runAction(grantPermission, "common.openFailed")}
          />
        }
      />
      {isBlocked && (
        <View style={styles.steps}>
          <Notice
            icon="information-circle-outline"
            text={translate(
              name === "callScreening"
                ? "permissions.blockedRoleSteps"
                : "permissions.blockedSteps",
            )}
          />
          <Button
            variant="secondary"
            label={translate("common.openSettings")}
            onPress={() => openSystemSettings(getPermissionSettingsPage(name))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 8, paddingHorizontal: 16, paddingBottom: 16 },
});
