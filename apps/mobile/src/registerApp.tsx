import "@/ui/theme";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import type { App } from "@/automation/app";
import { startApp } from "@/automation/startApp";
import { AppContext } from "@/components/appContext";
import type { Services } from "@/services/services";

/** Defines the background task and the root component. An entry file calls it while it loads. */
export function registerApp(services: Services): App {
  const app = startApp(services);
  const routes = require.context("../app", true, /\.tsx?$/);

  function Root(): ReactElement {
    return (
      <AppContext value={app}>
        <ExpoRoot context={routes} />
      </AppContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(Root);
  return app;
}
