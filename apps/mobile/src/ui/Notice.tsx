import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import type { LabelledAction } from "./Section";
import { Text } from "./Text";
import { RADIUS, type Tone } from "./theme";
import { Touchable } from "./Touchable";

export interface NoticeProps {
  text: string;
  icon: IconName;
  tone?: Tone;
  action?: LabelledAction;
}

export function Notice({ text, icon, tone = "warning", action }: NoticeProps): ReactElement {
  return (
    <View style={styles.notice(tone)}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <Text variant="note" color={tone} accessibilityLiveRegion="polite" style={styles.text}>
          {text}
        </Text>
        {action !== undefined && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="control" color={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  notice: (tone: Tone) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    paddingVertical: 12,
  },
  text: { flexGrow: 1, flexBasis: 156 * runtime.fontScale },
  action: { alignItems: "flex-end", marginVertical: -10, marginLeft: "auto" },
}));
