import dayjs from "dayjs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { use24HourClock, useSettings } from "@/components/appContext";
import { useAction } from "@/components/useAction";
import { useSaveSettings } from "@/components/useSaveSettings";
import { copyMondayTimes, endsNextDay, type DayHours } from "@/domain/replyHours";
import { translate } from "@/i18n";
import { formatMinuteOfDay } from "@/i18n/format";
import { Button } from "@/ui/Button";
import { RowGroup } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { Toggle } from "@/ui/Toggle";

export function WeeklyHoursEditor(): ReactElement {
  const { weeklyHours } = useSettings();
  const saveSettings = useSaveSettings();

  function saveDayHours(weekday: number, changes: Partial<DayHours>): void {
    saveSettings((settings) => ({
      weeklyHours: settings.weeklyHours.map((hours, index) =>
        index === weekday ? { ...hours, ...changes } : hours,
      ),
    }));
  }

  const [sundayRow, ...otherRows] = weeklyHours.map((hours, weekday) => (
    <DayRow
      key={weekday}
      weekday={weekday}
      hours={hours}
      onChange={(changes) => saveDayHours(weekday, changes)}
    />
  ));
  return (
    <>
      <RowGroup>{[...otherRows, sundayRow]}</RowGroup>
      <Button
        isCompact
        variant="secondary"
        label={translate("replyRules.copyMonday")}
        onPress={() =>
          saveSettings((settings) => ({ weeklyHours: copyMondayTimes(settings.weeklyHours) }))
        }
      />
    </>
  );
}

interface DayRowProps {
  weekday: number;
  hours: DayHours;
  onChange: (changes: Partial<DayHours>) => void;
}

function DayRow(props: DayRowProps): ReactElement {
  const { weekday, hours, onChange } = props;
  const day = dayjs().day(weekday);
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <Text variant="title" style={styles.day}>
          {day.format("ddd")}
        </Text>
        {hours.isOpen ? (
          <View style={styles.times}>
            <TimeButton {...props} field="startMinute" />
            <Text variant="caption" color="muted" aria-hidden>
              –
            </Text>
            <TimeButton {...props} field="endMinute" />
          </View>
        ) : (
          <Text variant="caption" color="muted">
            {translate("replyRules.closed")}
          </Text>
        )}
        {hours.isOpen && endsNextDay(hours) && (
          <Text variant="caption" color="muted">
            {translate("replyRules.endsOn", { day: day.add(1, "day").format("dddd") })}
          </Text>
        )}
      </View>
      <Toggle
        label={day.format("dddd")}
        isOn={hours.isOpen}
        onChange={(isOpen) => onChange({ isOpen })}
      />
    </View>
  );
}

function TimeButton({
  weekday,
  hours,
  onChange,
  field,
}: DayRowProps & { field: "startMinute" | "endMinute" }): ReactElement {
  const runAction = useAction();
  const time = formatMinuteOfDay(hours[field], use24HourClock());
  const day = dayjs().day(weekday).format("dddd");

  function pickTime(): void {
    runAction(async ({ services }) => {
      const minute = await services.timePicker.pickTime(hours[field]);
      if (minute !== null) onChange({ [field]: minute });
    }, "common.openFailed");
  }

  return (
    <Button
      isCompact
      variant="neutral"
      label={time}
      accessibilityLabel={translate(`replyRules.${field}`, { day, time })}
      onPress={pickTime}
    />
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  day: { minWidth: 44 * runtime.fontScale },
  times: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 4,
  },
}));
