import { Camera, CameraView } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { PermissionResult } from "../permissions";
import type { QrScanner, ViewfinderProps } from "../qrScanner";
import { getPermissionResult } from "./permissionResult";

async function requestCameraPermission(): Promise<PermissionResult> {
  return getPermissionResult(await Camera.requestCameraPermissionsAsync());
}

function Viewfinder({ onScan }: ViewfinderProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const qrScanner: QrScanner = { requestCameraPermission, Viewfinder };
