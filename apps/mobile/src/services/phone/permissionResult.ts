import { type PermissionResponse, PermissionStatus } from "expo";

import type { PermissionResult } from "../permissions";

export function getPermissionResult(response: PermissionResponse): PermissionResult {
  if (response.status === PermissionStatus.GRANTED) return "granted";
  // `granted` stays true when Android's settings turn off a permitted app's notifications.
  return response.canAskAgain && !response.granted ? "denied" : "blocked";
}
