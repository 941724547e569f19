import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { RADIUS, type Tone } from "./theme";

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Badge({ label, icon, tone }: BadgeProps): ReactElement {
  return (
    <View style={styles.badge(tone)}>
      <Icon name={icon} color={tone} size={13} />
      <Text variant="label" color={tone} numberOfLines={2}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tone: Tone) => ({
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
}));
