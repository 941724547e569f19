import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="overline" color="muted" role="heading">
      {children}
    </Text>
  );
}

/** Explanatory text below a card. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="muted" style={styles.inset}>
      {children}
    </Text>
  );
}

interface SectionProps {
  title: string;
  action?: LabelledAction;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, action, footnote, children }: SectionProps): ReactElement {
  return (
    <View>
      <View style={[styles.header, styles.inset]}>
        <SectionLabel>{title}</SectionLabel>
        {action !== undefined && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="control" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      <View style={styles.content}>
        {children}
        {footnote !== undefined && <Footnote>{footnote}</Footnote>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    paddingVertical: 8,
  },
  action: { marginVertical: -14 },
  inset: { paddingHorizontal: 4 },
  content: { gap: 12 },
});
