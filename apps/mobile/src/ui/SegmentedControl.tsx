import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "./Text";
import { RADIUS } from "./theme";
import { Touchable } from "./Touchable";

export interface ChoiceProps<Value extends string | number> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
  role = "radio",
}: ChoiceProps<Value> & { role?: "radio" | "tab" }): ReactElement {
  return (
    <View role={role === "tab" ? "tablist" : "radiogroup"} aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role={role}
            aria-checked={role === "radio" ? isSelected : undefined}
            aria-selected={role === "tab" ? isSelected : undefined}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="control" color={isSelected ? "text" : "muted"} isCentered>
                {getLabel(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: RADIUS.field,
    backgroundColor: theme.colors.fill,
  },
  target: { flexGrow: 1, padding: 4 },
  segment: { paddingHorizontal: 8, paddingVertical: 10, borderRadius: RADIUS.field - 4 },
  selectedSegment: {
    backgroundColor: theme.colors.raisedFill,
    boxShadow: "0 1px 3px rgba(0, 0, 0, 0.16)",
  },
}));
