import type { PowerStatus } from "@/domain/health";
import type { Appearance } from "@/domain/settings";
import type { SimCard } from "@/domain/simCard";

/** Only `appInfo` exists on iOS. */
export type SystemSettingsPage =
  | "appInfo"
  | "battery"
  | "hibernation"
  | "sim"
  | "doNotDisturb"
  | "defaultApps";

/** The phone's hardware and system settings. */
export interface Device {
  /** False on iOS, where a method marked "Android only" must not be called. */
  readonly supportsOwnerMode: boolean;
  /** Returns the locale's upper-case ISO 3166-1 alpha-2 code. */
  getLocaleRegion(): string | null;
  uses24HourClock(): boolean;
  /** Applies `appearance` to the system's controls inside the app, such as its pickers. */
  setAppearance(appearance: Appearance): void;
  /** Returns the active SIMs, or none without the `phoneState` permission. Android only. */
  getSimCards(): Promise<SimCard[]>;
  /** Android only. */
  getPowerStatus(): Promise<PowerStatus>;
  openSettings(page: SystemSettingsPage): Promise<void>;
}
