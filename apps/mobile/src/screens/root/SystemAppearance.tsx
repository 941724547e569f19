import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement } from "react";
import { UnistylesRuntime, useUnistyles } from "react-native-unistyles";

import { useApp, useAppValue } from "@/components/appContext";

/** Applies the appearance setting to the theme, the status bar and the window's background. */
export function SystemAppearance(): ReactElement {
  const appearance = useAppValue(({ stores }) => stores.settings.get().appearance);
  const { device } = useApp().services;
  const { theme } = useUnistyles();

  useEffect(() => {
    device.setAppearance(appearance);
    UnistylesRuntime.setAdaptiveThemes(appearance === "system");
    if (appearance !== "system") UnistylesRuntime.setTheme(appearance);
  }, [appearance, device]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme.colors.background]);

  return <StatusBar style={theme.isDark ? "light" : "dark"} />;
}
