import { useState, type ReactElement } from "react";

import type { App } from "@/automation/app";
import { useAction } from "@/components/useAction";
import { useOpenSystemSettings } from "@/components/useOpenSystemSettings";
import { formatCodeInput, formatPairingCode, parsePairingCode } from "@/domain/pairingCode";
import { translate } from "@/i18n";
import { Button, ButtonRow } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { TextField } from "@/ui/TextField";
import { showToast } from "@/ui/Toast";

import { CodeScanner } from "./CodeScanner";

interface PairingCodeFieldProps {
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
  onSubmitEditing: () => void;
}

/** Takes a code that is typed, pasted or scanned. */
export function PairingCodeField({ onChange, ...fieldProps }: PairingCodeFieldProps): ReactElement {
  const [scanStatus, setScanStatus] = useState<"idle" | "scanning" | "denied">("idle");
  const runAction = useAction();
  const openSystemSettings = useOpenSystemSettings();

  function acceptCode(code: string): void {
    setScanStatus("idle");
    onChange(formatPairingCode(code));
  }

  async function pasteCode({ services }: App): Promise<void> {
    const result = parsePairingCode(await services.externalApps.readClipboard());
    if ("code" in result) acceptCode(result.code);
    else showToast(translate("pairing.errors.nothingToPaste"), { isError: true });
  }

  async function startScan({ services }: App): Promise<void> {
    const result = await services.qrScanner.requestCameraPermission();
    setScanStatus(result === "granted" ? "scanning" : "denied");
  }

  return (
    <>
      <TextField
        label={translate("pairing.code")}
        placeholder={translate("pairing.codePlaceholder")}
        variant="code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(text) => onChange(formatCodeInput(text))}
        {...fieldProps}
      />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon="clipboard-outline"
          label={translate("pairing.paste")}
          onPress={() => runAction(pasteCode, "pairing.errors.nothingToPaste")}
        />
        <Button
          isCompact
          variant="secondary"
          icon="scan-outline"
          label={translate("pairing.scan")}
          onPress={() => runAction(startScan, "common.openFailed")}
        />
      </ButtonRow>
      {scanStatus === "denied" && (
        <Notice
          icon="camera-outline"
          text={translate("pairing.scanner.cameraDenied")}
          action={{
            label: translate("settings.title"),
            onPress: () => openSystemSettings("appInfo"),
          }}
        />
      )}
      {scanStatus === "scanning" && (
        <CodeScanner onScanCode={acceptCode} onClose={() => setScanStatus("idle")} />
      )}
    </>
  );
}
