import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { recordTap } from "./doubleTap";
import { MIN_TOUCH_SIZE } from "./theme";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** For a control that can appear under the finger between the two taps of a double tap. */
  ignoresDoubleTap?: boolean;
}

/** The base of every control: a role, the minimum touch size, and pressed and disabled states. */
export function Touchable({
  style,
  role = "button",
  ignoresDoubleTap = false,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const isUnavailable = props.disabled === true && !props["aria-busy"];
  return (
    <Pressable
      role={role}
      onPress={(event) => {
        const isDoubleTap = recordTap(event.nativeEvent);
        if (!isDoubleTap || !ignoresDoubleTap) onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, (pressed || isUnavailable) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
  dimmed: { opacity: 0.55 },
});
