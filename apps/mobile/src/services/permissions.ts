import type { PermissionName } from "@/domain/permissions";

/** `blocked`: the system shows no dialog, so only its settings can grant the permission. */
export type PermissionResult = "granted" | "denied" | "blocked";

/** Every permission but `notifications` is Android only. */
export interface Permissions {
  isGranted(name: PermissionName): Promise<boolean>;
  /** Resolves when the user has left the system's dialog or settings page. */
  requestPermission(name: PermissionName): Promise<PermissionResult>;
}
