import { LegendList } from "@legendapp/list/react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { SCREEN_PADDING } from "./theme";

const LIST_STYLE = { flex: 1 };

export interface ListLayoutProps {
  header?: ReactElement;
  /** Shown when the list has no items. */
  emptyState: ReactElement | null;
  estimatedItemHeight: number;
  /** Space for what overlaps the end of the list, such as a floating button. */
  bottomInset?: number;
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
}

interface VirtualListProps<Item> extends ListLayoutProps {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** Fills the rest of a screen, and mounts only the items near the viewport. */
export function VirtualList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  emptyState,
  estimatedItemHeight,
  bottomInset = 0,
  refresh,
}: VirtualListProps<Item>): ReactElement {
  return (
    <View testID="virtual-list" style={LIST_STYLE}>
      <LegendList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        recycleItems={false}
        estimatedItemSize={estimatedItemHeight}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        refreshing={refresh?.isRefreshing}
        onRefresh={refresh?.onRefresh}
        style={LIST_STYLE}
        contentContainerStyle={{
          flexGrow: 1,
          paddingLeft: SCREEN_PADDING,
          paddingRight: SCREEN_PADDING,
          paddingBottom: SCREEN_PADDING + bottomInset,
        }}
      />
    </View>
  );
}
