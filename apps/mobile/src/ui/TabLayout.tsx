import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { LIMITED_FONT_SCALE, RADIUS } from "./theme";
import { Touchable } from "./Touchable";

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

interface TabLayoutProps {
  tabs: readonly TabDefinition[];
}

export function TabLayout({ tabs }: TabLayoutProps): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: TabLayoutProps & BottomTabBarProps): ReactElement {
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={styles.bar(insets.bottom)}>
      {tabs.map(({ routeName, label, icon, selectedIcon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? "accent" : "muted";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={styles.indicator(isSelected)}>
              <Icon name={isSelected ? selectedIcon : icon} color={color} size={22} />
            </View>
            <Text variant="label" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (bottomInset: number) => ({
    flexDirection: "row",
    paddingBottom: bottomInset,
    borderTopWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  }),
  tab: { flex: 1, minHeight: 64, alignItems: "center", gap: 2, paddingVertical: 7 },
  indicator: (isSelected: boolean) => ({
    width: 60,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
    backgroundColor: isSelected ? theme.colors.accentSoft : theme.colors.card,
  }),
}));
