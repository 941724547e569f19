import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "./Button";
import { Rings } from "./Mark";
import type { LabelledAction } from "./Section";
import { Text } from "./Text";
import { RADIUS } from "./theme";
import { Toggle, type ToggleProps } from "./Toggle";

const RINGS_SIZE = 360;

export interface SwitchCardStatus {
  title: string;
  description: string;
  /** Present when something keeps the feature from working. */
  fix?: LabelledAction;
}

interface SwitchCardProps extends Pick<ToggleProps, "label" | "isOn" | "onChange"> {
  status: SwitchCardStatus;
}

/** A screen's main switch, with its status line. */
export function SwitchCard({ label, isOn, onChange, status }: SwitchCardProps): ReactElement {
  const { title, description, fix } = status;
  const isActive = isOn && fix === undefined;
  const textColor = isActive ? "onBrand" : "text";
  return (
    <View style={[styles.card, isActive && styles.activeCard]}>
      {isActive && (
        <View aria-hidden style={styles.rings}>
          <Rings size={RINGS_SIZE} color="onBrand" />
        </View>
      )}
      <View style={styles.header}>
        <Text variant="title" color={textColor}>
          {label}
        </Text>
        <Toggle label={label} isOn={isOn} onChange={onChange} isOnBrand={isActive} />
      </View>
      <Text
        variant={fix === undefined ? "display" : "heading"}
        color={fix === undefined ? textColor : "warning"}
        accessibilityLiveRegion="polite"
      >
        {title}
      </Text>
      <Text variant="note" color={isActive ? "onBrand" : "muted"}>
        {description}
      </Text>
      {fix !== undefined && (
        <View style={styles.fix}>
          <Button {...fix} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    overflow: "hidden",
    gap: 2,
    padding: 20,
    paddingTop: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  activeCard: { borderColor: theme.colors.brand, backgroundColor: theme.colors.brand },
  // Centred on the toggle.
  rings: {
    position: "absolute",
    top: 36 - RINGS_SIZE / 2,
    right: 46 - RINGS_SIZE / 2,
    opacity: 0.6,
  },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 12 },
  fix: { marginTop: 12 },
}));
