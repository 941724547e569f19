import { router } from "expo-router";
import type { ReactElement } from "react";

import { resetData, switchMode } from "@/automation/actions/resetActions";
import type { App } from "@/automation/app";
import { useApp } from "@/components/appContext";
import { useConfirmedAction } from "@/components/useAction";
import type { Mode } from "@/domain/settings";
import { translate } from "@/i18n";
import { RowGroup } from "@/ui/Card";
import { PressableRow } from "@/ui/Row";
import { Section } from "@/ui/Section";

export function DataSection({ mode }: { mode: Mode }): ReactElement {
  const { supportsOwnerMode } = useApp().services.device;
  const runConfirmedAction = useConfirmedAction();
  const otherMode = mode === "owner" ? "assistant" : "owner";
  const message = translate(`settings.erasedData.${mode}`);

  const switchConfirmation = {
    title: translate(`settings.switchMode.titles.${otherMode}`),
    message,
    confirmLabel: translate("settings.switchMode.confirm"),
  };
  const resetConfirmation = {
    title: translate("settings.reset.title"),
    message,
    confirmLabel: translate("settings.reset.confirm"),
  };

  async function switchToOtherMode(app: App): Promise<void> {
    await switchMode(app, otherMode);
    if (otherMode === "owner") router.replace("/permissions");
  }

  return (
    <Section title={translate("settings.dataSection")}>
      <RowGroup>
        {supportsOwnerMode && (
          <PressableRow
            icon="swap-horizontal-outline"
            title={translate("settings.switchMode.action")}
            caption={translate(`settings.switchMode.captions.${otherMode}`)}
            onPress={() => runConfirmedAction(switchConfirmation, switchToOtherMode)}
          />
        )}
        <PressableRow
          icon="trash-outline"
          tone="danger"
          title={translate("settings.reset.action")}
          caption={translate("settings.reset.caption")}
          onPress={() => runConfirmedAction(resetConfirmation, resetData)}
        />
      </RowGroup>
    </Section>
  );
}
