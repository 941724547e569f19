import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import type { ColorName } from "./theme";

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ color = "accent" }: { color?: ColorName }): ReactElement {
  const { theme } = useUnistyles();
  return <ActivityIndicator color={theme.colors[color]} aria-hidden />;
}
