import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { RADIUS, type ColorName } from "./theme";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;
const TIMING = { duration: 140 };

type ToggleColors = Record<"track" | "outline" | "thumb", ColorName>;

const OFF_COLORS: ToggleColors = { track: "fill", outline: "muted", thumb: "muted" };
const ON_COLORS: ToggleColors = { track: "accent", outline: "accent", thumb: "onAccent" };
const ON_BRAND_COLORS: ToggleColors = { track: "onBrand", outline: "onBrand", thumb: "brand" };

export interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** The background is the brand colour while the toggle is on. */
  isOnBrand?: boolean;
}

export function Toggle({ label, isOn, onChange, isOnBrand = false }: ToggleProps): ReactElement {
  const onColors = isOnBrand ? ON_BRAND_COLORS : ON_COLORS;
  const colors = isOn ? onColors : OFF_COLORS;
  const thumbMotion = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : 0.7, TIMING) },
    ],
  }));

  function handlePress(): void {
    void selectionAsync();
    onChange(!isOn);
  }

  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={handlePress}>
      <View style={styles.track(colors.track, colors.outline)}>
        <Animated.View style={thumbMotion}>
          <View style={styles.thumb(colors.thumb)} />
        </Animated.View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (color: ColorName, outlineColor: ColorName) => ({
    width: 52,
    flexDirection: "row",
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.full,
    borderColor: theme.colors[outlineColor],
    backgroundColor: theme.colors[color],
  }),
  thumb: (color: ColorName) => ({
    width: 24,
    height: 24,
    borderRadius: RADIUS.full,
    backgroundColor: theme.colors[color],
  }),
}));
