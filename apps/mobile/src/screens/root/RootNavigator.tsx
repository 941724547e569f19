import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useUnistyles } from "react-native-unistyles";

import { useApp, useAppValue } from "@/components/appContext";
import { SHEET_ROUTE_OPTIONS } from "@/ui/Sheet";

export function RootNavigator(): ReactElement {
  const { device } = useApp().services;
  const mode = useAppValue(({ stores }) => stores.settings.get().mode);
  const { theme } = useUnistyles();
  const prefersReducedMotion = useReducedMotion();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: prefersReducedMotion ? "none" : "default",
        contentStyle: { backgroundColor: theme.colors.background },
      }}
    >
      {/* A route that a guard removes gives way to the first route, which redirects. */}
      <Stack.Screen name="index" options={{ animation: "none" }} />
      <Stack.Protected guard={mode === null}>
        <Stack.Screen name="welcome" options={{ animation: "fade" }} />
      </Stack.Protected>

      <Stack.Protected guard={mode === "owner"}>
        <Stack.Screen name="(owner)" options={{ animation: "fade" }} />
        <Stack.Screen name="add-number" />
        <Stack.Screen name="after-hours-message" />
        <Stack.Screen name="callbacks" />
        <Stack.Screen name="do-not-disturb" />
        <Stack.Screen name="health" />
        <Stack.Screen name="messages" />
        <Stack.Screen name="pairing" />
        <Stack.Screen name="reply-rules" />
        <Stack.Screen name="test-text" />
        <Stack.Screen name="entry/[id]" options={SHEET_ROUTE_OPTIONS} />
        <Stack.Screen name="log-options" options={SHEET_ROUTE_OPTIONS} />
      </Stack.Protected>

      <Stack.Protected guard={mode === "assistant"}>
        <Stack.Screen name="(assistant)" options={{ animation: "fade" }} />
        <Stack.Screen name="alert/[id]" options={SHEET_ROUTE_OPTIONS} />
        <Stack.Screen name="pairing-code" options={SHEET_ROUTE_OPTIONS} />
      </Stack.Protected>

      <Stack.Protected guard={mode !== "assistant" && device.supportsOwnerMode}>
        <Stack.Screen name="permissions" />
      </Stack.Protected>
    </Stack>
  );
}
