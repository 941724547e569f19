import type { ReactElement } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { StyleSheet } from "react-native-unistyles";

import { renewPairingCode } from "@/automation/actions/assistantActions";
import type { App } from "@/automation/app";
import { processPendingWork } from "@/automation/processPendingWork";
import { useAppValue } from "@/components/appContext";
import { useAction, useBusyAction, useConfirmedAction } from "@/components/useAction";
import { createPairingLink, formatPairingCode } from "@/domain/pairingCode";
import { translate } from "@/i18n";
import { Button, ButtonRow } from "@/ui/Button";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { RADIUS, THEMES } from "@/ui/theme";
import { showToast } from "@/ui/Toast";

import { useShareCode } from "./useShareCode";

/** Scanners need dark modules on a light ground, in either theme. */
const QR_COLORS = THEMES.light.colors;

export function PairingCodePanel(): ReactElement {
  const code = useAppValue(({ stores }) => stores.registration.get().pairingCode);
  const isOffline = useAppValue(({ runtime }) => runtime.relayStatus.get() === "offline");
  const [isRetrying, runAction] = useBusyAction();

  if (code !== null) return <PairingCode code={code} />;
  if (!isOffline) return <LoadingState label={translate("assistant.registering")} />;
  return (
    <EmptyState
      icon="cloud-offline"
      title={translate("assistant.noCode")}
      description={translate("assistant.noCodeDescription")}
    >
      <Button
        variant="secondary"
        label={translate("common.retry")}
        isBusy={isRetrying}
        onPress={() => runAction(processPendingWork)}
      />
    </EmptyState>
  );
}

function PairingCode({ code }: { code: string }): ReactElement {
  const shareCode = useShareCode(code);
  const runAction = useAction();
  const runConfirmedAction = useConfirmedAction();
  const renewalConfirmation = {
    title: translate("assistant.newCode.title"),
    message: translate("assistant.newCode.message"),
    confirmLabel: translate("assistant.newCode.confirm"),
  };

  async function copyCode({ services }: App): Promise<void> {
    await services.externalApps.writeClipboard(formatPairingCode(code));
    showToast(translate("assistant.copied"));
  }

  return (
    <View style={styles.panel}>
      <Section
        title={translate("assistant.codeTitle")}
        action={{
          label: translate("assistant.newCode.action"),
          onPress: () => runConfirmedAction(renewalConfirmation, renewPairingCode),
        }}
      >
        <View
          accessible
          role="img"
          aria-label={translate("assistant.qrCode")}
          style={styles.qrCode}
        >
          <QRCode
            value={createPairingLink(code)}
            size={145}
            color={QR_COLORS.text}
            backgroundColor={QR_COLORS.card}
          />
        </View>
        <Text variant="codeLarge" selectable isCentered>
          {formatPairingCode(code)}
        </Text>
        <ButtonRow>
          <Button
            icon="share-social-outline"
            label={translate("assistant.share")}
            onPress={shareCode}
          />
          <Button
            variant="secondary"
            icon="copy-outline"
            label={translate("assistant.copy")}
            onPress={() => runAction(copyCode, "assistant.copyFailed")}
          />
        </ButtonRow>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: -6 },
  qrCode: {
    alignSelf: "center",
    marginTop: 4,
    padding: 14,
    borderRadius: RADIUS.field,
    backgroundColor: QR_COLORS.card,
  },
});
