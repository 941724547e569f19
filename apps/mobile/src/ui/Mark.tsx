import type { ReactElement } from "react";
import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import mark from "./mark.json";
import type { ColorName } from "./theme";

/** The side of the square that `mark.json` is drawn in. */
const VIEW_BOX_SIZE = 100;
const VIEW_BOX = `0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;

export function Rings({ size, color }: { size: number; color: ColorName }): ReactElement {
  const { theme } = useUnistyles();
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      {mark.rings.map(({ radius, opacity }) => (
        <Circle
          key={radius}
          cx="50%"
          cy="50%"
          r={radius}
          fill="none"
          stroke={theme.colors[color]}
          strokeOpacity={opacity}
          strokeWidth={VIEW_BOX_SIZE / size}
        />
      ))}
    </Svg>
  );
}

/** The app's mark: a tile inside rings. `icon` replaces its speech bubble. */
export function Mark({ size, icon }: { size: number; icon?: IconName }): ReactElement {
  const { theme } = useUnistyles();
  const glyphSize = Math.round(size * 0.18);
  return (
    <View aria-hidden style={styles.mark}>
      <Rings size={size} color="accent" />
      <View style={styles.tile(Math.round(size / 3))}>
        {icon === undefined ? (
          <Svg width={glyphSize} height={glyphSize} viewBox={VIEW_BOX}>
            <Path d={mark.bubblePath} fill={theme.colors.onAccent} fillRule="evenodd" />
          </Svg>
        ) : (
          <Icon name={icon} color="onAccent" size={glyphSize} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  mark: { alignItems: "center", justifyContent: "center" },
  tile: (size: number) => ({
    position: "absolute",
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: size * 0.3,
    backgroundColor: theme.colors.accent,
  }),
}));
