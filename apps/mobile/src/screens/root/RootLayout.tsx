import { useFonts } from "expo-font";
import { usePathname } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { useAppValue } from "@/components/appContext";
import { DialogProvider } from "@/ui/Dialog";
import { FONT_ASSETS } from "@/ui/fonts";
import { ToastHost } from "@/ui/Toast";

import { LoadErrorScreen } from "./ErrorScreens";
import { RootNavigator } from "./RootNavigator";
import { SystemAppearance } from "./SystemAppearance";
import { useForegroundRuns } from "./useForegroundRuns";

export function RootLayout(): ReactElement | null {
  useForegroundRuns();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const loadStatus = useAppValue(({ runtime }) => runtime.loadStatus.get());
  const pathname = usePathname();
  const isReady = areFontsLoaded && loadStatus !== "loading";

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (fontError !== null) throw fontError;
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DialogProvider>
          {loadStatus === "loaded" ? <RootNavigator /> : <LoadErrorScreen reason={loadStatus} />}
        </DialogProvider>
        <ToastHost hasFloatingButton={pathname === "/lists"} />
        {/* Last, so that the screens have subscribed to the theme when it first changes. */}
        <SystemAppearance />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
