import type { PermissionName } from "@/domain/permissions";
import type { PermissionResult, Permissions } from "@/services/permissions";

export class FakePermissions implements Permissions {
  granted: PermissionName[] = [];
  /** The user's answer to a request. */
  requestResult: PermissionResult = "granted";

  async isGranted(name: PermissionName): Promise<boolean> {
    return this.granted.includes(name);
  }

  async requestPermission(name: PermissionName): Promise<PermissionResult> {
    if (this.requestResult === "granted") this.setGranted(name, true);
    return this.granted.includes(name) ? "granted" : this.requestResult;
  }

  setGranted(name: PermissionName, isGranted: boolean): void {
    const otherNames = this.granted.filter((grantedName) => grantedName !== name);
    this.granted = isGranted ? [...otherNames, name] : otherNames;
  }
}
