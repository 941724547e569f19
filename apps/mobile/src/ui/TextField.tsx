import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { RADIUS, TYPOGRAPHY, type ColorName } from "./theme";

export interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  /** The label is then only announced, for a field that a section title already names. */
  isLabelHidden?: boolean;
  error?: string | null;
  variant?: "body" | "code";
  /** Buttons inside the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error = null,
  variant = "body",
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { theme } = useUnistyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="captionBold" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          (isFocused || error !== null) && styles.outline(error === null ? "accent" : "danger"),
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.colors.muted}
          cursorColor={theme.colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input(variant), inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== null && (
        <View style={styles.error}>
          <Icon name="alert-circle" color="danger" size={18} />
          <Text variant="captionBold" color="danger" role="alert" accessibilityLiveRegion="polite">
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 8 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    padding: 1,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  },
  outline: (color: ColorName) => ({ padding: 0, borderWidth: 2, borderColor: theme.colors[color] }),
  input: (variant: "body" | "code") => ({
    ...TYPOGRAPHY[variant],
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 13,
    paddingVertical: 12,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: theme.colors.text,
  }),
  multilineInput: { minHeight: 72, maxHeight: 220, textAlignVertical: "top" },
  error: { flexDirection: "row", gap: 6 },
}));
