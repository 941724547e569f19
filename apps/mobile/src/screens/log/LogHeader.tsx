import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { translate } from "@/i18n";
import { LargeHeader } from "@/ui/Header";
import { IconButton } from "@/ui/IconButton";
import { TextField } from "@/ui/TextField";
import { SCREEN_PADDING } from "@/ui/theme";

interface LogHeaderProps {
  hasEntries: boolean;
  /** `null` while the search field is closed. */
  query: string | null;
  onChangeQuery: (query: string | null) => void;
}

export function LogHeader({ hasEntries, query, onChangeQuery }: LogHeaderProps): ReactElement {
  if (!hasEntries) return <LargeHeader title={translate("log.title")} />;
  if (query === null) {
    return (
      <LargeHeader title={translate("log.title")}>
        <IconButton
          icon="search-outline"
          label={translate("log.search")}
          onPress={() => onChangeQuery("")}
        />
        <IconButton
          icon="ellipsis-vertical"
          label={translate("log.moreOptions")}
          onPress={() => router.navigate("/log-options")}
        />
      </LargeHeader>
    );
  }
  return (
    <View style={styles.search}>
      <TextField
        label={translate("log.search")}
        isLabelHidden
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        placeholder={translate("log.searchPlaceholder")}
        value={query}
        onChangeText={onChangeQuery}
        trailing={
          <IconButton
            icon="close"
            label={translate("log.closeSearch")}
            onPress={() => onChangeQuery(null)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 },
});
