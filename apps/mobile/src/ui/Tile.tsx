import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import { RADIUS, type Tone } from "./theme";

/** With larger text, tiles are hidden so that the text gets their width. */
const MAX_FONT_SCALE = 1.5;

interface TileProps {
  tone: Tone;
  isRound?: boolean;
  children: ReactNode;
}

/** The decorative shape at the start of a row. */
export function Tile({ tone, isRound = false, children }: TileProps): ReactElement {
  return (
    <View aria-hidden style={styles.tile(tone, isRound ? RADIUS.full : RADIUS.tile)}>
      {children}
    </View>
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = "accent" }: IconTileProps): ReactElement {
  return (
    <Tile tone={tone}>
      <Icon name={icon} color={tone} />
    </Tile>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  tile: (tone: Tone, borderRadius: number) => ({
    display: runtime.fontScale > MAX_FONT_SCALE ? "none" : "flex",
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius,
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
}));
