import type { ReactElement } from "react";

import { resetData, switchMode } from "@/automation/actions/resetActions";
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

  const switchQuestion = {
    title: translate(`settings.switchMode.titles.${otherMode}`),
    message,
    confirmLabel: translate("settings.switchMode.confirm"),
  };
  const resetQuestion = {
    title: translate("settings.reset.title"),
    message,
    confirmLabel: translate("settings.reset.confirm"),
  };

  return (
    <Section title={translate("settings.dataSection")}>
      <RowGroup>
        {supportsOwnerMode && (
          <PressableRow
            icon="swap-horizontal-outline"
            title={translate("settings.switchMode.action")}
            caption={translate(`settings.switchMode.captions.${otherMode}`)}
            onPress={() => runConfirmedAction(switchQuestion, (app) => switchMode(app, otherMode))}
          />
        )}
        <PressableRow
          icon="trash-outline"
          tone="danger"
          title={translate("settings.reset.action")}
          caption={translate("settings.reset.caption")}
          onPress={() => runConfirmedAction(resetQuestion, resetData)}
        />
      </RowGroup>
    </Section>
  );
}
