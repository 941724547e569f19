import { useEffect } from "react";

import type { PermissionResult } from "@/services/permissions";
import type { QrScanner, ViewfinderProps } from "@/services/qrScanner";

import { Emitter } from "./emitter";

export interface FakeQrScanner extends QrScanner {
  permissionResult: PermissionResult;
  /** Emits the text of a QR code in front of the camera. */
  scans: Emitter<string>;
}

export function createFakeQrScanner(): FakeQrScanner {
  const scans = new Emitter<string>();
  return {
    scans,
    permissionResult: "granted",
    async requestCameraPermission() {
      return this.permissionResult;
    },
    Viewfinder({ onScan }: ViewfinderProps) {
      useEffect(() => scans.addListener(onScan), [onScan]);
      return null;
    },
  };
}
