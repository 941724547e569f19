/** Automation runs only while all of these are granted. */
export const REQUIRED_PERMISSIONS = ["phoneState", "callLog", "sendSms"] as const;

/** Each of these gates only its own feature. */
export const OPTIONAL_PERMISSIONS = [
  "contacts",
  "notifications",
  "callScreening",
  "dndAccess",
] as const;

export const PERMISSION_NAMES = [...REQUIRED_PERMISSIONS, ...OPTIONAL_PERMISSIONS] as const;

/** Android does not screen saved callers for an app without contacts access. */
const DND_PERMISSIONS = ["callScreening", "contacts"] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** With several missing, names `sendSms` first, which users most readily connect with texting. */
export function findMissingAutomationPermission(
  granted: readonly PermissionName[],
): PermissionName | null {
  return REQUIRED_PERMISSIONS.findLast((name) => !granted.includes(name)) ?? null;
}

export function findMissingDndPermission(
  granted: readonly PermissionName[],
): PermissionName | null {
  return DND_PERMISSIONS.find((name) => !granted.includes(name)) ?? null;
}

/** Also considers the optional permissions, except those of a Do Not Disturb that is off. */
export function findMissingPermission(
  granted: readonly PermissionName[],
  isDndOn: boolean,
): PermissionName | null {
  const isUsed = (name: PermissionName): boolean =>
    isDndOn || (name !== "callScreening" && name !== "dndAccess");
  return PERMISSION_NAMES.find((name) => isUsed(name) && !granted.includes(name)) ?? null;
}
