import { useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { StyleSheet } from "react-native-unistyles";

import { translate } from "@/i18n";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SwipeToDeleteProps {
  /** Names the item for screen readers. */
  itemLabel: string;
  onDelete: () => void;
  children: ReactNode;
}

/** A swipe or a tap reveals Delete. Screen readers get it as an action of the row. */
export function SwipeToDelete({ itemLabel, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const deleteLabel = translate("common.delete");

  const renderDeleteButton = (): ReactElement => (
    <Touchable
      aria-label={translate("common.deleteItem", { item: itemLabel })}
      onPress={onDelete}
      style={styles.deleteButton}
    >
      <Icon name="trash-outline" color="onAccent" />
      <Text variant="label" color="onAccent">
        {deleteLabel}
      </Text>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
    >
      <View style={styles.row}>
        <Touchable
          accessibilityActions={[{ name: "delete", label: deleteLabel }]}
          onAccessibilityAction={(event) => event.nativeEvent.actionName === "delete" && onDelete()}
          onPress={() => swipeableRef.current?.openRight()}
        >
          {children}
        </Touchable>
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { backgroundColor: theme.colors.card },
  deleteButton: {
    minWidth: 88,
    alignItems: "center",
    paddingHorizontal: 12,
    backgroundColor: theme.colors.danger,
  },
}));
