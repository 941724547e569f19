import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useAppValue, useHomeRegion, use24HourClock } from "@/components/appContext";
import { CallerAvatar } from "@/components/CallerAvatar";
import {
  getAlertBadge,
  getMessageKindLabel,
  getTextBadge,
  getUnsentReason,
  isSkipStatus,
} from "@/components/entryStatus";
import { translate } from "@/i18n";
import { formatCaller, formatTime } from "@/i18n/format";
import { Badge } from "@/ui/Badge";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

export function LogRow({ id }: { id: string }): ReactElement | null {
  const entry = useAppValue(({ stores }) => stores.log.getById(id));
  const homeRegion = useHomeRegion();
  const uses24HourClock = use24HourClock();
  if (entry === undefined) return null;
  const alertBadge = getAlertBadge(entry);

  return (
    <Touchable testID="log-row" onPress={() => router.navigate(`/entry/${id}`)} style={styles.row}>
      <CallerAvatar entry={entry} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="title" numberOfLines={2} style={styles.caller}>
            {formatCaller(entry, homeRegion)}
          </Text>
          <Text variant="caption" color="muted">
            {formatTime(entry.callAt, uses24HourClock)}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {isSkipStatus(entry.smsStatus) ? getUnsentReason(entry) : getMessageKindLabel(entry)}
        </Text>
        <View style={styles.badges}>
          <Badge {...getTextBadge(entry)} />
          {entry.isPrivate && (
            <Badge icon="lock-closed" tone="private" label={translate("log.private")} />
          )}
          {alertBadge !== null && <Badge {...alertBadge} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  row: { flexDirection: "row", gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  content: { flex: 1 },
  titleLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  caller: { flexGrow: 1, flexBasis: 124 * runtime.fontScale },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
}));
