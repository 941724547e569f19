import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useAppValue } from "@/components/appContext";
import { LIST_ICONS } from "@/components/listIcons";
import { getListEntries, LIST_NAMES, parseListName } from "@/domain/numberList";
import { translate } from "@/i18n";
import { Button } from "@/ui/Button";
import { CardSegment } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { LargeHeader } from "@/ui/Header";
import { ScreenFrame } from "@/ui/Screen";
import { Footnote } from "@/ui/Section";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { RADIUS, SCREEN_PADDING } from "@/ui/theme";
import { VirtualList } from "@/ui/VirtualList";

import { ListEntryRow } from "./ListEntryRow";

const ADD_BUTTON_CLEARANCE = 72;

export function ListsScreen(): ReactElement {
  const list = parseListName(useLocalSearchParams().list);
  const entries = getListEntries(
    useAppValue(({ stores }) => stores.lists.getAll()),
    list,
  );
  const items = entries.map((entry, index) => ({
    id: entry.id,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));

  return (
    <ScreenFrame>
      <LargeHeader title={translate("lists.title")} />
      <View style={styles.tabs}>
        <SegmentedControl
          role="tab"
          label={translate("lists.title")}
          values={LIST_NAMES}
          selectedValue={list}
          getLabel={(name) => translate(`lists.names.${name}`)}
          onSelect={(name) => router.setParams({ list: name })}
        />
      </View>
      <VirtualList
        key={list}
        items={items}
        renderItem={({ entry, isFirst, isLast }) => (
          <CardSegment isFirst={isFirst} isLast={isLast}>
            <ListEntryRow entry={entry} />
          </CardSegment>
        )}
        estimatedItemHeight={65}
        bottomInset={ADD_BUTTON_CLEARANCE}
        header={
          <View style={styles.description}>
            <Footnote>{translate(`lists.descriptions.${list}`)}</Footnote>
          </View>
        }
        emptyState={
          <EmptyState
            icon={LIST_ICONS[list].icon}
            title={translate(`lists.emptyTitles.${list}`)}
            description={translate(`lists.emptyDescriptions.${list}`)}
          />
        }
      />
      <View style={styles.addButton}>
        <Button
          icon="add"
          label={translate("lists.add")}
          onPress={() => router.navigate({ pathname: "/add-number", params: { list } })}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_PADDING },
  description: { paddingVertical: 12 },
  addButton: {
    position: "absolute",
    right: SCREEN_PADDING,
    bottom: SCREEN_PADDING,
    borderRadius: RADIUS.button,
    boxShadow: "0 4px 12px rgba(0, 0, 0, 0.22)",
  },
});
