import { router } from "expo-router";
import type { ReactElement } from "react";

import { useSettings } from "@/components/appContext";
import { HealthShortcut, PermissionsShortcut } from "@/components/ShortcutRows";
import { translate } from "@/i18n";
import { joinCaption } from "@/i18n/format";
import { RowGroup } from "@/ui/Card";
import { LinkRow } from "@/ui/Row";
import { Section } from "@/ui/Section";

export function Shortcuts(): ReactElement {
  const { knownMessage, assistantLabel, alertScope, dndOn } = useSettings();
  return (
    <Section title={translate("home.setUp")}>
      <RowGroup>
        <LinkRow
          icon="chatbubble-ellipses-outline"
          title={translate("messages.title")}
          caption={knownMessage}
          captionLineLimit={1}
          onPress={() => router.navigate("/messages")}
        />
        <LinkRow
          icon="person-add-outline"
          title={translate("pairing.title")}
          caption={
            assistantLabel === null
              ? translate("pairing.notPaired")
              : joinCaption(assistantLabel, translate(`pairing.scopeSummaries.${alertScope}`))
          }
          onPress={() => router.navigate("/pairing")}
        />
        <LinkRow
          icon="moon-outline"
          title={translate("doNotDisturb.title")}
          caption={translate(dndOn ? "common.on" : "common.off")}
          onPress={() => router.navigate("/do-not-disturb")}
        />
        <LinkRow
          icon="people-outline"
          title={translate("lists.shortcut")}
          caption={translate("lists.shortcutCaption")}
          onPress={() => router.navigate("/lists")}
        />
        <LinkRow
          icon="options-outline"
          title={translate("replyRules.title")}
          caption={translate("replyRules.shortcutCaption")}
          onPress={() => router.navigate("/reply-rules")}
        />
        <HealthShortcut />
        <PermissionsShortcut />
        <LinkRow
          icon="settings-outline"
          title={translate("settings.title")}
          caption={translate("settings.shortcutCaption")}
          onPress={() => router.navigate("/settings")}
        />
      </RowGroup>
    </Section>
  );
}
