import { useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { useSettings } from "@/components/appContext";
import { translate } from "@/i18n";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { BackHeader } from "@/ui/Header";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

import { PairingCodeField } from "./PairingCodeField";
import { ScopeSection } from "./ScopeSection";
import { TestAlertButton } from "./TestAlertButton";
import { UnpairButton } from "./UnpairButton";
import { usePairingForm } from "./usePairingForm";

const MAX_LABEL_LENGTH = 100;

interface PairingFormProps {
  initialCode: string;
  onPaired: () => void;
}

export function PairingForm({ initialCode, onPaired }: PairingFormProps): ReactElement {
  const { assistantLabel: pairedAssistant, isPairingBroken } = useSettings();
  const {
    fields,
    errors,
    isSending,
    isCodeUnchanged,
    isRelayUnavailable,
    changeFields,
    submitForm,
  } = usePairingForm(initialCode, onPaired);
  const assistantLabelRef = useRef<TextInput>(null);
  const ownerLabelRef = useRef<TextInput>(null);

  return (
    <Screen
      header={<BackHeader title={translate("pairing.title")} />}
      footer={
        isCodeUnchanged ? (
          <Button label={translate("common.save")} onPress={submitForm} />
        ) : (
          <>
            {isRelayUnavailable ? (
              <Notice icon="cloud-offline-outline" text={translate("pairing.unavailable")} />
            ) : (
              <Text variant="caption" color="muted" isCentered>
                {translate("pairing.pairHint")}
              </Text>
            )}
            <TestAlertButton isSending={isSending} onPress={submitForm} />
          </>
        )
      }
    >
      {pairedAssistant !== null && !isCodeUnchanged && (
        <Notice
          tone={isPairingBroken ? "danger" : "accent"}
          icon={isPairingBroken ? "unlink-outline" : "information-circle-outline"}
          text={translate(isPairingBroken ? "home.notices.pairingBroken" : "pairing.replaces", {
            assistant: pairedAssistant,
          })}
        />
      )}
      <Section title={translate("pairing.formTitle")}>
        <Card>
          {pairedAssistant === null && (
            <Text variant="note" color="muted">
              {translate("pairing.formHint")}
            </Text>
          )}
          <PairingCodeField
            value={fields.code}
            error={errors.code}
            onChange={(code) => changeFields({ code })}
            onSubmitEditing={() => assistantLabelRef.current?.focus()}
          />
          <TextField
            ref={assistantLabelRef}
            label={translate("pairing.assistantLabel")}
            placeholder={translate("pairing.assistantPlaceholder")}
            autoCapitalize="words"
            maxLength={MAX_LABEL_LENGTH}
            enterKeyHint="next"
            submitBehavior="submit"
            value={fields.assistantLabel}
            error={errors.assistantLabel}
            onChangeText={(assistantLabel) => changeFields({ assistantLabel })}
            onSubmitEditing={() => ownerLabelRef.current?.focus()}
          />
          <TextField
            ref={ownerLabelRef}
            label={translate("pairing.ownerLabel")}
            placeholder={translate("pairing.ownerPlaceholder")}
            autoCapitalize="words"
            autoComplete="name"
            maxLength={MAX_LABEL_LENGTH}
            enterKeyHint="done"
            value={fields.ownerLabel}
            error={errors.ownerLabel}
            onChangeText={(ownerLabel) => changeFields({ ownerLabel })}
          />
        </Card>
      </Section>
      <ScopeSection
        scope={fields.alertScope}
        onSelect={(alertScope) => changeFields({ alertScope })}
      />
      {pairedAssistant !== null && isPairingBroken && <UnpairButton assistant={pairedAssistant} />}
    </Screen>
  );
}
