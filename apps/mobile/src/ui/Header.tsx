import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { translate } from "@/i18n";

import { IconButton } from "./IconButton";
import { navigateBack } from "./navigateBack";
import { Text } from "./Text";

interface HeaderProps {
  title: string;
  /** Icon buttons. */
  children?: ReactNode;
}

/** The header of a tab. */
export function LargeHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="display" role="heading" style={[styles.title, styles.largeTitle]}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The header of a screen above the tabs. */
export function BackHeader({
  title,
  children,
  onBack = navigateBack,
}: HeaderProps & { onBack?: () => void }): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-back" label={translate("common.back")} onPress={onBack} />
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 8,
    paddingTop: 4,
  },
  title: { flex: 1, paddingLeft: 8 },
  largeTitle: { paddingLeft: 12 },
});
