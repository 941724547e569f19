import pLimit from "p-limit";

import type { OwnerRules } from "@/domain/queuedWork";
import type { Services } from "@/services/services";
import { createRuntimeState, type RuntimeState } from "@/state/runtimeState";
import { createStores, type Stores } from "@/state/stores";

/** Runs the jobs that it is given one at a time, in order. */
type SerialQueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** One process of the app. Every use case takes it as its first argument. */
export interface App {
  services: Services;
  stores: Stores;
  runtime: RuntimeState;
  /** Separate queues, so that a slow relay never delays a text, nor a slow radio an alert. */
  queues: Record<"load" | "scan" | "texts" | "alerts" | "native", SerialQueue>;
}

export function createApp(services: Services): App {
  return {
    services,
    stores: createStores(services),
    runtime: createRuntimeState(services),
    queues: {
      load: pLimit(1),
      scan: pLimit(1),
      texts: pLimit(1),
      alerts: pLimit(1),
      native: pLimit(1),
    },
  };
}

export function getOwnerRules({ stores }: App): OwnerRules {
  return { settings: stores.settings.get(), getMembership: stores.lists.getMembership };
}
