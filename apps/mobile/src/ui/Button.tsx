import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { RADIUS, type ColorName } from "./theme";
import { Touchable } from "./Touchable";

const VARIANT_COLORS = {
  primary: { background: "accent", content: "onAccent" },
  secondary: { background: "accentSoft", content: "accent" },
  neutral: { background: "fill", content: "text" },
  destructive: { background: "dangerSoft", content: "danger" },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** For use inside a row. The touch target keeps its full size. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      ignoresDoubleTap
      onPress={onPress}
    >
      <View style={[styles.surface(background), isCompact && styles.compactSurface]}>
        {isBusy && <Spinner color={content} />}
        {!isBusy && icon !== undefined && <Icon name={icon} color={content} />}
        <Text variant={isCompact ? "control" : "title"} color={content} isCentered>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Shows buttons side by side, and wraps them when their labels need the width. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={styles.rowItem}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  surface: (background: ColorName) => ({
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
    backgroundColor: theme.colors[background],
  }),
  compactSurface: { minHeight: 36, borderRadius: RADIUS.tile },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  rowItem: { flexGrow: 1, minWidth: "28%", maxWidth: "100%" },
}));
