import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { requestPermission } from "@/automation/actions/permissionActions";
import { updateSettings } from "@/automation/actions/settingsActions";
import type { App } from "@/automation/app";
import { useApp } from "@/components/appContext";
import { useAction } from "@/components/useAction";
import { translate } from "@/i18n";
import { RowGroup } from "@/ui/Card";
import { Mark } from "@/ui/Mark";
import { LinkRow, Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

const TALL_SCREEN_HEIGHT = 760;

async function startAssistantMode(app: App): Promise<void> {
  await updateSettings(app, { mode: "assistant" });
  await requestPermission(app, "notifications");
}

export function WelcomeScreen(): ReactElement {
  const { supportsOwnerMode } = useApp().services.device;
  const runAction = useAction();
  const { height } = useWindowDimensions();

  return (
    <Screen>
      <View style={styles.introduction}>
        <Mark size={height < TALL_SCREEN_HEIGHT ? 144 : 280} />
        <Text variant="display" role="heading" isCentered style={styles.title}>
          {translate("welcome.title")}
        </Text>
        <Text color="muted" isCentered style={styles.description}>
          {translate("welcome.description")}
        </Text>
      </View>
      <RowGroup>
        {supportsOwnerMode ? (
          <LinkRow
            icon="call-outline"
            title={translate("welcome.owner")}
            caption={translate("welcome.ownerCaption")}
            onPress={() => router.navigate("/permissions")}
          />
        ) : (
          <View accessible role="button" aria-disabled>
            <Row
              icon="call-outline"
              tone="muted"
              title={translate("welcome.owner")}
              caption={translate("welcome.ownerUnavailable")}
            />
          </View>
        )}
      </RowGroup>
      <RowGroup>
        <LinkRow
          icon="notifications-outline"
          title={translate("welcome.assistant")}
          caption={translate("welcome.assistantCaption")}
          onPress={() => runAction(startAssistantMode)}
        />
      </RowGroup>
      <Text variant="caption" color="muted" isCentered>
        {translate(supportsOwnerMode ? "welcome.footnote" : "welcome.footnoteAssistantOnly")}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 16,
  },
  title: { marginTop: 24, marginBottom: 12 },
  description: { maxWidth: 330 },
});
