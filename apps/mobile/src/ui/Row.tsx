import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import type { Tone } from "./theme";
import { IconTile } from "./Tile";
import { Toggle, type ToggleProps } from "./Toggle";
import { Touchable } from "./Touchable";

interface RowContent {
  title: string;
  caption?: ReactNode;
  icon?: IconName;
  tone?: Tone;
}

interface RowProps extends RowContent {
  titleLineLimit?: number;
  captionLineLimit?: number;
  /** Shown in place of the icon. */
  leading?: ReactNode;
  /** A badge or button. It moves below the text when the text needs the width. */
  accessory?: ReactNode;
  /** A control of fixed size, which stays at the end. */
  trailing?: ReactNode;
}

export function Row(props: RowProps): ReactElement {
  const { title, titleLineLimit, caption, captionLineLimit, icon, tone } = props;
  return (
    <View style={styles.row}>
      {icon === undefined ? props.leading : <IconTile icon={icon} tone={tone} />}
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="title" numberOfLines={titleLineLimit}>
            {title}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" color="muted" numberOfLines={captionLineLimit}>
              {caption}
            </Text>
          )}
        </View>
        {props.accessory}
      </View>
      {props.trailing}
    </View>
  );
}

interface PressableRowProps extends RowProps {
  onPress: () => void;
}

export function PressableRow({ onPress, ...props }: PressableRowProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Row {...props} />
    </Touchable>
  );
}

/** A row that opens another screen. */
export function LinkRow(props: PressableRowProps): ReactElement {
  return (
    <PressableRow {...props} trailing={<Icon name="chevron-forward" color="muted" size={18} />} />
  );
}

type ToggleRowProps = RowContent & Pick<ToggleProps, "isOn" | "onChange">;

export function ToggleRow({ isOn, onChange, ...content }: ToggleRowProps): ReactElement {
  return (
    <Row {...content} trailing={<Toggle label={content.title} isOn={isOn} onChange={onChange} />} />
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 64,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 108 * runtime.fontScale, paddingVertical: 4 },
}));
