import { LegendList } from "@legendapp/list/react-native";
import type { ReactElement } from "react";
import { RefreshControl, ScrollView, View } from "react-native";

import { SCREEN_PADDING } from "./theme";

const LIST_STYLE = { flex: 1 };

export interface ListLayoutProps {
  header?: ReactElement;
  /** Shown when the list has no items. */
  emptyState: ReactElement | null;
  estimatedItemHeight: number;
  /** Space for what overlaps the end of the list, such as a floating button. */
  bottomInset?: number;
  refresh?: { refreshing: boolean; onRefresh: () => void };
}

interface VirtualListProps<Item> extends ListLayoutProps {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Reuses mounted items for other records. Only for items without state of their own. */
  recycleItems?: boolean;
}

/** Fills the rest of a screen, and mounts only the items near the viewport. */
export function VirtualList<Item extends { id: string }>({
  items,
  renderItem,
  recycleItems = false,
  header,
  emptyState,
  estimatedItemHeight,
  bottomInset = 0,
  refresh,
}: VirtualListProps<Item>): ReactElement {
  const contentStyle = {
    flexGrow: 1,
    paddingLeft: SCREEN_PADDING,
    paddingRight: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING + bottomInset,
  };

  if (items.length === 0) {
    // In a plain scroll view, the empty state can fill and centre in the remaining height.
    return (
      <ScrollView
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh && <RefreshControl {...refresh} />}
      >
        {header}
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <View testID="virtual-list" style={LIST_STYLE}>
      <LegendList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        recycleItems={recycleItems}
        estimatedItemSize={estimatedItemHeight}
        ListHeaderComponent={header}

        {...refresh}
        style={LIST_STYLE}
        contentContainerStyle={contentStyle}
      />
    </View>
  );
}
