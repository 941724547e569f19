import { useEffect, useRef, useState } from "react";

import { pairAssistant } from "@/automation/actions/pairingActions";
import { updateSettings } from "@/automation/actions/settingsActions";
import type { App } from "@/automation/app";
import type { RelayOutcome } from "@/automation/ownerRequest";
import { useSettings } from "@/components/appContext";
import { useBusyAction } from "@/components/useAction";
import { useDiscardGuard } from "@/components/useDiscardGuard";
import { sanitizeLabel } from "@/domain/alert";
import { formatCodeInput, parsePairingCode } from "@/domain/pairingCode";
import type { AlertScope } from "@/domain/settings";
import { translate } from "@/i18n";
import { showToast } from "@/ui/Toast";

interface PairingFields {
  code: string;
  assistantLabel: string;
  ownerLabel: string;
  alertScope: AlertScope;
}

type FieldErrors = Partial<Record<keyof PairingFields, string>>;

interface PairingFormState {
  fields: PairingFields;
  errors: FieldErrors;
  isSending: boolean;
  /** The form then only saves the names and the scope, without a test alert. */
  isCodeUnchanged: boolean;
  isRelayUnavailable: boolean;
  changeFields: (changes: Partial<PairingFields>) => void;
  submitForm: () => void;
}

function validateFields(fields: PairingFields, outcome: RelayOutcome | null): FieldErrors {
  const errors: FieldErrors = {};
  const codeResult = parsePairingCode(fields.code);
  if ("error" in codeResult) errors.code = translate(`pairing.errors.${codeResult.error}`);
  if (outcome === "not_recognised") errors.code = translate("pairing.errors.not_recognised");
  for (const name of ["assistantLabel", "ownerLabel"] as const) {
    if (sanitizeLabel(fields[name]) === "") errors[name] = translate(`pairing.errors.${name}`);
  }
  return errors;
}

export function usePairingForm(initialCode: string, onPaired: () => void): PairingFormState {
  const settings = useSettings();
  const [edits, setEdits] = useState<Partial<PairingFields>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [outcome, setOutcome] = useState<RelayOutcome | null>(null);
  const [isSending, runAction] = useBusyAction();
  useDiscardGuard(Object.values(edits).some((value) => value !== ""));
  const requestControllerRef = useRef<AbortController>(null);
  // Leaving the form discards a pairing whose test alert is still in flight.
  useEffect(() => () => requestControllerRef.current?.abort(), []);

  const fields = {
    code: formatCodeInput(initialCode),
    assistantLabel: settings.assistantLabel ?? "",
    ownerLabel: settings.ownerLabel,
    alertScope: settings.alertScope,
    ...edits,
  };

  const codeResult = parsePairingCode(fields.code);
  const isCodeUnchanged =
    "code" in codeResult &&
    codeResult.code === settings.assistantToken &&
    !settings.isPairingBroken;

  async function pairWithFields(app: App): Promise<void> {
    setHasSubmitted(true);
    setOutcome(null);
    if ("error" in codeResult || Object.keys(validateFields(fields, null)).length > 0) return;

    const assistantLabel = sanitizeLabel(fields.assistantLabel);
    const pairing = {
      assistantToken: codeResult.code,
      assistantLabel,
      ownerLabel: sanitizeLabel(fields.ownerLabel),
      alertScope: fields.alertScope,
    };
    if (isCodeUnchanged) {
      await updateSettings(app, pairing);
      return onPaired();
    }

    const controller = new AbortController();
    requestControllerRef.current = controller;
    const relayOutcome = await pairAssistant(app, pairing, controller.signal);
    setOutcome(relayOutcome);
    if (relayOutcome !== "accepted" || controller.signal.aborted) return;
    showToast(translate("pairing.pairedWith", { assistant: assistantLabel }));
    onPaired();
  }

  return {
    fields,
    errors: hasSubmitted ? validateFields(fields, outcome) : {},
    isSending,
    isCodeUnchanged,
    isRelayUnavailable: outcome === "unavailable",
    changeFields: (changes) => {
      setOutcome(null);
      setEdits((currentEdits) => ({ ...currentEdits, ...changes }));
    },
    submitForm: () => runAction(pairWithFields),
  };
}
