import type { ReactElement } from "react";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Tile } from "./Tile";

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
    <Tile isRound tone={initials === "" ? "muted" : "accent"}>
      {initials === "" ? (
        <Icon name={icon} color="muted" />
      ) : (
        <Text variant="control" color="accent" allowFontScaling={false}>
          {initials}
        </Text>
      )}
    </Tile>
  );
}
