import { PermissionStatus } from "expo";
import * as ExpoNotifications from "expo-notifications";

import type { PermissionName } from "@/domain/permissions";

import { getTelephony } from "../../../modules/telephony";
import type { PermissionResult, Permissions } from "../permissions";
import { createNotificationChannels } from "./notificationChannels";
import { getPermissionResult } from "./permissionResult";

/** A refusal that arrives sooner than this cannot have come from the user. */
const MIN_DIALOG_DURATION_MS = 700;

async function isGranted(name: PermissionName): Promise<boolean> {
  switch (name) {
    case "notifications":
      return (await ExpoNotifications.getPermissionsAsync()).status === PermissionStatus.GRANTED;
    case "callScreening":
    case "dndAccess":
      return getTelephony().isSpecialAccessGranted(name);
    default:
      return getTelephony().isPermissionGranted(name);
  }
}

async function requestNotifications(): Promise<PermissionResult> {
  // Android shows no dialog for an app without a channel.
  await createNotificationChannels();
  return getPermissionResult(await ExpoNotifications.requestPermissionsAsync());
}

/** Android reports "Don't ask again" as an ordinary refusal, so only its speed identifies it. */
async function requestCallScreeningRole(): Promise<PermissionResult> {
  const requestedAt = Date.now();
  await getTelephony().requestSpecialAccess("callScreening");
  const durationMs = Date.now() - requestedAt;
  if (await isGranted("callScreening")) return "granted";
  return durationMs < MIN_DIALOG_DURATION_MS ? "blocked" : "denied";
}

async function requestDndAccess(): Promise<PermissionResult> {
  await getTelephony().requestSpecialAccess("dndAccess");
  return (await isGranted("dndAccess")) ? "granted" : "denied";
}

async function requestPermission(name: PermissionName): Promise<PermissionResult> {
  switch (name) {
    case "notifications":
      return requestNotifications();
    case "callScreening":
      return requestCallScreeningRole();
    case "dndAccess":
      return requestDndAccess();
    default:
      return getPermissionResult(await getTelephony().requestPermission(name));
  }
}

export const permissions: Permissions = { isGranted, requestPermission };
