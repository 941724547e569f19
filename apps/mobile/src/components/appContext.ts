import { useValue } from "@legendapp/state/react";
import { createContext, use } from "react";

import type { App } from "@/automation/app";
import type { Settings } from "@/domain/settings";

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (app === null) throw new Error("useApp needs an AppContext");
  return app;
}

/** Returns what `select` reads from the app's state, and renders again when that value changes. */
export function useAppValue<Value>(select: (app: App) => Value): Value {
  const app = useApp();
  return useValue(() => select(app));
}

export function useSettings(): Settings {
  return useAppValue(({ stores }) => stores.settings.get());
}

export function useNow(): number {
  return useAppValue(({ runtime }) => runtime.now.get());
}

export function useHomeRegion(): string {
  return useAppValue(({ runtime }) => runtime.device.get().homeRegion);
}

export function use24HourClock(): boolean {
  return useAppValue(({ runtime }) => runtime.device.get().uses24HourClock);
}
