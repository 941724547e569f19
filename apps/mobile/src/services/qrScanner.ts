import type { ComponentType } from "react";

import type { PermissionResult } from "./permissions";

export interface ViewfinderProps {
  /** Called with the decoded text, repeatedly while a code is in view. */
  onScan: (text: string) => void;
}

export interface QrScanner {
  requestCameraPermission(): Promise<PermissionResult>;
  /** The camera image. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
