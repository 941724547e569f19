import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { IconName } from "./Icon";
import { Mark } from "./Mark";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

interface EmptyStateProps {
  icon?: IconName;
  title: string;
  description: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Mark size={128} icon={icon} />
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text variant="note" color="muted" isCentered style={styles.description}>
        {description}
      </Text>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View style={[styles.state, styles.loading]}>
      <Spinner />
      <Text variant="note" color="muted" accessibilityLiveRegion="polite" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 16 },
  loading: { minHeight: 200 },
  description: { maxWidth: 320 },
  actions: { minWidth: 200, gap: 8, marginTop: 12 },
});
