import { useState, type ReactElement } from "react";
import { Modal, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useApp } from "@/components/appContext";
import { createPairingLink, parsePairingCode } from "@/domain/pairingCode";
import { translate } from "@/i18n";
import { BackHeader } from "@/ui/Header";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { RADIUS, THEMES } from "@/ui/theme";

interface CodeScannerProps {
  onScanCode: (code: string) => void;
  onClose: () => void;
}

export function CodeScanner({ onScanCode, onClose }: CodeScannerProps): ReactElement {
  const { Viewfinder } = useApp().services.qrScanner;
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  function handleScan(text: string): void {
    const result = parsePairingCode(text);
    if ("code" in result && text === createPairingLink(result.code)) onScanCode(result.code);
    else setHasSeenOtherCode(true);
  }

  const title = translate("pairing.scanner.title");
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Screen header={<BackHeader title={title} onBack={onClose} />}>
        <View style={styles.viewfinder}>
          <Viewfinder onScan={handleScan} />
          <View style={styles.target} />
        </View>
        <Text color="muted" isCentered>
          {translate("pairing.scanner.hint")}
        </Text>
        {hasSeenOtherCode && (
          <Notice icon="qr-code-outline" text={translate("pairing.scanner.otherCode")} />
        )}
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  viewfinder: {
    aspectRatio: 1,
    overflow: "hidden",
    borderRadius: RADIUS.card,
    backgroundColor: THEMES.dark.colors.fill,
  },
  target: {
    position: "absolute",
    inset: "16%",
    borderWidth: 3,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.onBrand,
    pointerEvents: "none",
  },
}));
