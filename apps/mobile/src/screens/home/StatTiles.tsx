import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useAppValue, useIs24HourClock, useNow } from "@/components/appContext";
import { useWaitingCallers } from "@/components/useWaitingCallers";
import { countTextsToday, getDayStart } from "@/domain/activity";
import { translate } from "@/i18n";
import { formatCount, formatDate, formatTime } from "@/i18n/format";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { RADIUS } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

export function StatTiles(): ReactElement {
  return (
    <View style={styles.tiles}>
      <TextsTodayTile />
      <CallbacksTile />
    </View>
  );
}

function TextsTodayTile(): ReactElement {
  const entries = useAppValue(({ stores }) => stores.log.getAll());
  const is24HourClock = useIs24HourClock();
  const { count, lastSentAt } = countTextsToday(entries, useNow());
  return (
    <StatTile
      label={translate("home.textsToday")}
      count={count}
      caption={
        lastSentAt === null
          ? translate("home.noTextsToday")
          : translate("home.lastTextAt", { time: formatTime(lastSentAt, is24HourClock) })
      }
      onPress={() => router.navigate("/log")}
    />
  );
}

function CallbacksTile(): ReactElement {
  const callbacks = useWaitingCallers();
  const is24HourClock = useIs24HourClock();
  const now = useNow();
  const [oldestCallAt] = callbacks.map((callback) => callback.firstCallAt).sort();

  function getCaption(): string {
    if (oldestCallAt === undefined) return translate("home.noCallbacks");
    const isToday = oldestCallAt >= getDayStart(now);
    const time = isToday ? formatTime(oldestCallAt, is24HourClock) : formatDate(oldestCallAt, now);
    return translate("home.oldestCallback", { time });
  }

  return (
    <StatTile
      label={translate("callbacks.title")}
      count={callbacks.length}
      caption={getCaption()}
      onPress={() => router.navigate("/callbacks")}
    />
  );
}

interface StatTileProps {
  label: string;
  count: number;
  caption: string;
  onPress: () => void;
}

function StatTile({ label, count, caption, onPress }: StatTileProps): ReactElement {
  return (
    <Touchable aria-label={`${label}: ${count}. ${caption}`} onPress={onPress} style={styles.tile}>
      <View style={styles.label}>
        <Text variant="overline" color="muted">
          {label}
        </Text>
        <Icon name="chevron-forward" color="muted" size={13} />
      </View>
      <Text variant="display">{formatCount(count)}</Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  tile: {
    flexGrow: 1,
    flexBasis: 132 * runtime.fontScale,
    justifyContent: "flex-start",
    gap: 2,
    padding: 16,
    paddingRight: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  label: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
}));
