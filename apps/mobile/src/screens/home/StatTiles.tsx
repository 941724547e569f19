import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useAppValue, use24HourClock, useNow } from "@/components/appContext";
import { useOpenCallbacks } from "@/components/useOpenCallbacks";
import { countTextsToday, getDayStart } from "@/domain/activity";
import { translate } from "@/i18n";
import { formatCount, formatDate, formatTime } from "@/i18n/format";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { RADIUS } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

import { openLog } from "./openLog";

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
  const uses24HourClock = use24HourClock();
  const { count, lastSentAt } = countTextsToday(entries, useNow());
  return (
    <StatTile
      label={translate("home.textsToday")}
      count={count}
      caption={
        lastSentAt === null
          ? translate("home.noTextsToday")
          : translate("home.lastTextAt", { time: formatTime(lastSentAt, uses24HourClock) })
      }
      onPress={() => openLog(count > 0 ? "sent" : "all")}
    />
  );
}

function CallbacksTile(): ReactElement {
  const callbacks = useOpenCallbacks();
  const uses24HourClock = use24HourClock();
  const now = useNow();
  const isLogLoaded = useAppValue(({ runtime }) => runtime.fullLogStatus.get() === "loaded");
  const [oldestCallAt] = callbacks.map((callback) => callback.firstCallAt).sort();

  function getCaption(): string {
    if (oldestCallAt === undefined) {
      return translate(isLogLoaded ? "home.noCallbacks" : "home.noRecentCallbacks");
    }
    const isToday = oldestCallAt >= getDayStart(now);
    const time = isToday
      ? formatTime(oldestCallAt, uses24HourClock)
      : formatDate(oldestCallAt, now);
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
