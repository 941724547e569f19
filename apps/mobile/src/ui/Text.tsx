import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { LIMITED_FONT_SCALE, TYPOGRAPHY, type ColorName } from "./theme";

const LARGE_FONT_SIZE = 20;

type TextVariant = keyof typeof TYPOGRAPHY;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={
        TYPOGRAPHY[variant].fontSize >= LARGE_FONT_SIZE ? LIMITED_FONT_SCALE : undefined
      }
      style={[styles.text(variant, color), isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName) => ({
    ...TYPOGRAPHY[variant],
    color: theme.colors[color],
    flexShrink: 1,
  }),
  centered: { textAlign: "center" },
}));
