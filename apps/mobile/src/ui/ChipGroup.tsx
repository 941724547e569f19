import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ChoiceProps } from "./SegmentedControl";
import { Text } from "./Text";
import { RADIUS, SCREEN_PADDING } from "./theme";
import { Touchable } from "./Touchable";

/** A single choice that spans the screen's width and scrolls sideways. */
export function ChipGroup<Value extends string | number>(props: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.chips}>
          {props.values.map((value) => (
            <Chip
              key={value}
              label={props.getLabel(value)}
              isSelected={value === props.selectedValue}
              onPress={() => props.onSelect(value)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="control" color={isSelected ? "background" : "muted"} isCentered>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: "row", gap: 6, paddingHorizontal: SCREEN_PADDING },
  chip: {
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: RADIUS.full,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  selectedChip: { borderColor: theme.colors.text, backgroundColor: theme.colors.text },
}));
