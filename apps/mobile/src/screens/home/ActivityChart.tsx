import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useAppValue, useNow } from "@/components/appContext";
import { CHART_DAY_COUNT, countCallsByDay } from "@/domain/activity";
import { translate } from "@/i18n";
import { formatCount, formatDate } from "@/i18n/format";
import { Card } from "@/ui/Card";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import type { ColorName } from "@/ui/theme";

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;

export function ActivityChart(): ReactElement | null {
  const entries = useAppValue(({ stores }) => stores.log.getAll());
  const now = useNow();
  const days = countCallsByDay(entries, now).map(({ dayStart, callCount }) => ({
    date: formatDate(dayStart, now),
    count: callCount,
  }));
  const totalCount = days.reduce((sum, day) => sum + day.count, 0);
  if (totalCount === 0) return null;
  const peakDay = days.reduce((peak, day) => (day.count >= peak.count ? day : peak));

  return (
    <Section title={translate("home.chart.title", { count: CHART_DAY_COUNT })}>
      <Card>
        <View style={styles.line}>
          <Text variant="title">
            {translate("home.chart.total", { count: totalCount, total: formatCount(totalCount) })}
          </Text>
          <Text variant="caption" color="muted">
            {translate("home.chart.peak", peakDay)}
          </Text>
        </View>
        <View
          accessible
          role="img"
          aria-label={days.map((day) => translate("home.chart.day", day)).join(", ")}
          style={styles.bars}
        >
          {days.map(({ date, count }) => (
            <View
              key={date}
              style={styles.bar(count / peakDay.count, count > 0 ? "accent" : "fill")}
            />
          ))}
        </View>
        <View aria-hidden style={styles.line}>
          <Text variant="caption" color="muted">
            {days[0]?.date}
          </Text>
          <Text variant="caption" color="muted">
            {translate("common.day.today")}
          </Text>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12,
  },
  bars: {
    height: MAX_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 6,
    marginBottom: -4,
  },
  bar: (fraction: number, color: ColorName) => ({
    flex: 1,
    height: MIN_BAR_HEIGHT + fraction * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
    borderRadius: 4,
    backgroundColor: theme.colors[color],
  }),
}));
