import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useAppValue } from "@/components/appContext";
import { formatPairingCode } from "@/domain/pairingCode";
import { translate } from "@/i18n";
import { Button } from "@/ui/Button";
import { RowGroup } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { IconTile } from "@/ui/Tile";
import { Touchable } from "@/ui/Touchable";

import { useShareCode } from "./useShareCode";

const STATUS_COLORS = { connecting: "muted", connected: "success", offline: "warning" } as const;

/** The code and the connection in one row, for when the alerts need the space. */
export function PairingCodeSummary({ code }: { code: string }): ReactElement {
  const relayStatus = useAppValue(({ runtime }) => runtime.relayStatus.get());
  const shareCode = useShareCode(code);
  return (
    <RowGroup>
      <View style={styles.summary}>
        <Touchable
          accessibilityHint={translate("assistant.showCode")}
          onPress={() => router.navigate("/pairing-code")}
          style={styles.code}
        >
          <IconTile icon="qr-code-outline" />
          <View style={styles.text}>
            <Text variant="codeSmall">{formatPairingCode(code)}</Text>
            <Text variant="captionBold" color={STATUS_COLORS[relayStatus]}>
              {translate(`assistant.connection.${relayStatus}`)}
            </Text>
          </View>
        </Touchable>
        <View style={styles.shareButton}>
          <Button
            isCompact
            variant="secondary"
            label={translate("assistant.share")}
            onPress={shareCode}
          />
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  code: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 216 * runtime.fontScale,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  text: { flex: 1 },
  // Fills its line only after wrapping below the code.
  shareButton: { flexGrow: 1 },
}));
