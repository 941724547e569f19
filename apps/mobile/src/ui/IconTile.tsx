import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { RADIUS, type Tone } from "./theme";

/** With larger text, tiles are hidden so that the text gets their width. */
const MAX_FONT_SCALE = 1.5;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = "accent" }: IconTileProps): ReactElement {
  return (
    <View style={styles.tile(tone, RADIUS.tile)}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

/** Returns the first letters of the first and the last word. */
function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return [letters[0], letters.slice(1).at(-1)].join("").toUpperCase();
}

interface AvatarProps {
  name: string | null;
  /** Shown when `name` has no letters. */
  icon?: IconName;
}

export function Avatar({ name, icon = "person-outline" }: AvatarProps): ReactElement {
  const initials = getInitials(name ?? "");
  return (
    <View aria-hidden style={styles.tile(initials === "" ? "muted" : "accent", RADIUS.full)}>
      {initials === "" ? (
        <Icon name={icon} color="muted" />
      ) : (
        <Text variant="control" color="accent" allowFontScaling={false}>
          {initials}
        </Text>
      )}
    </View>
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
