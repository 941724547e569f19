import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "./Text";

interface BubbleProps {
  text: string;
  /** For a message that was not sent. */
  isMuted?: boolean;
}

/** An outgoing message, as a messaging app shows it. */
export function Bubble({ text, isMuted = false }: BubbleProps): ReactElement {
  return (
    <View style={styles.bubble(isMuted)}>
      <Text color={isMuted ? "muted" : "onAccent"} selectable>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: (isMuted: boolean) => ({
    maxWidth: "88%",
    alignSelf: "flex-end",
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    borderBottomRightRadius: 4,
    backgroundColor: isMuted ? theme.colors.fill : theme.colors.accent,
  }),
}));
