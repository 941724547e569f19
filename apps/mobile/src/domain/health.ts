export interface PowerStatus {
  batteryUse: "unrestricted" | "optimized" | "restricted";
  /** Whether Android resets the app's permissions after months without use. */
  canHibernate: boolean;
}
