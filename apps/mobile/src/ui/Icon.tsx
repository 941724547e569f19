import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { useUnistyles } from "react-native-unistyles";

import type { ColorName } from "./theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, color = "text", size = 20 }: IconProps): ReactElement {
  const { theme } = useUnistyles();
  return <Ionicons name={name} size={size} color={theme.colors[color]} aria-hidden />;
}
