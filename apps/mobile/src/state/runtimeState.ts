import type { PowerStatus } from "@/domain/health";
import type { PermissionName } from "@/domain/permissions";
import type { SystemCallFilter } from "@/domain/screening";
import { getHomeRegion, type SimCard } from "@/domain/simCard";
import type { Services } from "@/services/services";

import type { LoadErrorReason } from "./loadError";
import { createObservableValue, type ObservableValue } from "./observableValue";

type LoadStatus = "loading" | "loaded" | "failed";

interface DeviceState {
  grantedPermissions: readonly PermissionName[];
  simCards: readonly SimCard[];
  homeRegion: string;
  uses24HourClock: boolean;
}

/** System settings that only screens show. */
interface Diagnostics {
  powerStatus: PowerStatus;
  systemCallFilter: SystemCallFilter | null;
  silencingSuspendedUntil: number | null;
}

type RelayStatus = "connecting" | "connected" | "offline";

/** The state that lasts as long as the process. */
export interface RuntimeState {
  loadStatus: ObservableValue<LoadStatus | LoadErrorReason>;
  fullLogStatus: ObservableValue<LoadStatus>;
  /** The time of the latest run, which screens use as the current time. */
  now: ObservableValue<number>;
  /** The runs that have failed since the last successful one. */
  failedRunCount: ObservableValue<number>;
  device: ObservableValue<DeviceState>;
  diagnostics: ObservableValue<Diagnostics | null>;
  /** The result of the latest sync with the relay. */
  relayStatus: ObservableValue<RelayStatus>;
  /** False when the relay could not be given the assistant's push token. */
  canReceivePush: ObservableValue<boolean>;
}

export function createRuntimeState({ clock, device }: Services): RuntimeState {
  return {
    loadStatus: createObservableValue<LoadStatus | LoadErrorReason>("loading"),
    fullLogStatus: createObservableValue<LoadStatus>("loading"),
    now: createObservableValue(clock.now()),
    failedRunCount: createObservableValue(0),
    device: createObservableValue<DeviceState>({
      grantedPermissions: [],
      simCards: [],
      homeRegion: getHomeRegion([], device.getLocaleRegion()),
      uses24HourClock: device.uses24HourClock(),
    }),
    diagnostics: createObservableValue<Diagnostics | null>(null),
    relayStatus: createObservableValue<RelayStatus>("connecting"),
    canReceivePush: createObservableValue(true),
  };
}
