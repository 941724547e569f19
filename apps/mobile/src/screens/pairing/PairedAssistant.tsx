import type { ReactElement } from "react";

import { sendTestAlert } from "@/automation/actions/pairingActions";
import type { App } from "@/automation/app";
import type { RelayOutcome } from "@/automation/ownerRequest";
import { useSettings } from "@/components/appContext";
import { useBusyAction } from "@/components/useAction";
import { useSaveSettings } from "@/components/useSaveSettings";
import { translate, type TranslationKey } from "@/i18n";
import { Avatar } from "@/ui/Avatar";
import { Badge } from "@/ui/Badge";
import { RowGroup } from "@/ui/Card";
import { BackHeader } from "@/ui/Header";
import { LinkRow, Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { showToast } from "@/ui/Toast";

import { ScopeSection } from "./ScopeSection";
import { TestAlertButton } from "./TestAlertButton";
import { UnpairButton } from "./UnpairButton";

const OUTCOME_KEYS: Record<RelayOutcome, TranslationKey> = {
  accepted: "pairing.testSent",
  unavailable: "pairing.unavailable",
  not_recognised: "pairing.errors.not_recognised",
};

interface PairedAssistantProps {
  token: string;
  assistant: string;
  onEdit: () => void;
}

export function PairedAssistant({ token, assistant, onEdit }: PairedAssistantProps): ReactElement {
  const { ownerLabel, alertScope } = useSettings();
  const saveSettings = useSaveSettings();
  const [isSending, runAction] = useBusyAction();

  async function testPairing(app: App): Promise<void> {
    const outcome = await sendTestAlert(app, token, ownerLabel);
    showToast(translate(OUTCOME_KEYS[outcome]), { isError: outcome !== "accepted" });
  }

  return (
    <Screen
      header={<BackHeader title={translate("pairing.title")} />}
      footer={<TestAlertButton isSending={isSending} onPress={() => runAction(testPairing)} />}
    >
      <Section title={translate("pairing.pairedTitle")}>
        <RowGroup>
          <Row
            leading={<Avatar name={assistant} />}
            title={assistant}
            caption={translate("pairing.seesYouAs", { owner: ownerLabel })}
            accessory={
              <Badge icon="checkmark" tone="success" label={translate("pairing.paired")} />
            }
          />
          <LinkRow icon="create-outline" title={translate("pairing.change")} onPress={onEdit} />
        </RowGroup>
      </Section>
      <ScopeSection scope={alertScope} onSelect={(scope) => saveSettings({ alertScope: scope })} />
      <UnpairButton assistant={assistant} />
    </Screen>
  );
}
