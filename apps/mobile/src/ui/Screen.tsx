import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { SCREEN_PADDING } from "./theme";

/** Keeps a focused field's error and counter in view above the keyboard. */
const FIELD_CLEARANCE = 72;
const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

/** The background and safe area of a screen whose content scrolls by itself. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return <View style={styles.frame(top, left, right)}>{children}</View>;
}

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCROLL_CONTENT_STYLE}
      >
        <View style={styles.content(footer === undefined ? bottom : 0)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer !== undefined && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            style={styles.footer(bottom)}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (paddingTop: number, paddingLeft: number, paddingRight: number) => ({
    flex: 1,
    paddingTop,
    paddingLeft,
    paddingRight,
    backgroundColor: theme.colors.background,
  }),
  content: (bottomInset: number) => ({
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING + bottomInset,
  }),
  footer: (bottomInset: number) => ({
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
    paddingBottom: SCREEN_PADDING + bottomInset,
    backgroundColor: theme.colors.background,
  }),
}));
