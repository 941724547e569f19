import type { ReactElement } from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { toast, Toaster } from "sonner-native";

import { Icon } from "./Icon";
import type { LabelledAction } from "./Section";
import { Text } from "./Text";
import { RADIUS, SCREEN_PADDING } from "./theme";
import { Touchable } from "./Touchable";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Keeps toasts above the tab bar and a footer's button. */
const BOTTOM_CLEARANCE = 80;
const FLOATING_BUTTON_CLEARANCE = 64;
const ANIMATION = { enter: FadeIn, exit: FadeOut };

interface ToastOptions {
  isError?: boolean;
  action?: LabelledAction;
}

export function showToast(text: string, { isError = false, action }: ToastOptions = {}): void {
  // The keyboard would cover the toast.
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(text);
  const dismissingAction = action && {
    label: action.label,
    onPress: (): void => {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  const toastId = toast.custom(<Toast text={text} isError={isError} action={dismissingAction} />, {
    duration: isError || action !== undefined ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function ToastHost({ hasFloatingButton }: { hasFloatingButton: boolean }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const offset = bottom + BOTTOM_CLEARANCE + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
  return (
    <Toaster position="bottom-center" offset={offset} visibleToasts={1} animation={ANIMATION} />
  );
}

function Toast({ text, isError, action }: ToastOptions & { text: string }): ReactElement {
  return (
    <View style={styles.toast}>
      <Icon name={isError ? "alert-circle" : "checkmark-circle"} color="background" />
      <Text variant="note" color="background" style={styles.text}>
        {text}
      </Text>
      {action !== undefined && (
        <Touchable onPress={action.onPress}>
          <Text variant="control" color="background" isCentered style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginHorizontal: SCREEN_PADDING,
    paddingHorizontal: 16,
    borderRadius: RADIUS.button,
    backgroundColor: theme.colors.text,
  },
  text: { flex: 1, paddingVertical: 14 },
  action: { textDecorationLine: "underline" },
}));
