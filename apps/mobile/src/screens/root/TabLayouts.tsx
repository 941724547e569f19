import type { ReactElement } from "react";

import { translate } from "@/i18n";
import { TabLayout, type TabDefinition } from "@/ui/TabLayout";

import { useNotificationTaps } from "./useNotificationTaps";

const SETTINGS_TAB = {
  label: translate("settings.title"),
  icon: "settings-outline",
  selectedIcon: "settings",
} as const;

const OWNER_TABS: TabDefinition[] = [
  { routeName: "home", label: translate("home.tab"), icon: "home-outline", selectedIcon: "home" },
  { routeName: "log", label: translate("log.title"), icon: "time-outline", selectedIcon: "time" },
  {
    routeName: "lists",
    label: translate("lists.title"),
    icon: "people-outline",
    selectedIcon: "people",
  },
  { routeName: "settings", ...SETTINGS_TAB },
];

const ASSISTANT_TABS: TabDefinition[] = [
  {
    routeName: "alerts",
    label: translate("assistant.title"),
    icon: "notifications-outline",
    selectedIcon: "notifications",
  },
  { routeName: "assistant-settings", ...SETTINGS_TAB },
];

export function OwnerTabs(): ReactElement {
  useNotificationTaps("/home");
  return <TabLayout tabs={OWNER_TABS} />;
}

export function AssistantTabs(): ReactElement {
  useNotificationTaps("/alerts");
  return <TabLayout tabs={ASSISTANT_TABS} />;
}
