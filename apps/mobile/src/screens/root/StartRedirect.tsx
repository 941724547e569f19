import { Redirect } from "expo-router";
import type { ReactElement } from "react";

import { useSettings } from "@/components/appContext";

const START_ROUTES = { owner: "/home", assistant: "/alerts" } as const;

export function StartRedirect(): ReactElement {
  const { mode } = useSettings();
  return <Redirect href={mode === null ? "/welcome" : START_ROUTES[mode]} />;
}
