import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MIN_TOUCH_SIZE } from "./theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum touch size, and pressed and disabled states. */
export function Touchable({ style, role = "button", ...props }: TouchableProps): ReactElement {
  const isUnavailable = props.disabled === true && !props["aria-busy"];
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, (pressed || isUnavailable) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
  dimmed: { opacity: 0.55 },
});
