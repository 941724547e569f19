import { render } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";

import { qrScanner } from "./qrScanner";

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

it("reports a permanently denied camera as blocked", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: false,
    canAskAgain: false,
  });

  expect(await qrScanner.requestCameraPermission()).toBe("blocked");
});

it("passes a scanned code's text to onScan", () => {
  const onScan = jest.fn();
  render(<qrScanner.Viewfinder onScan={onScan} />);
  const [cameraProps] = CameraView.mock.lastCall;

  cameraProps.onBarcodeScanned({ type: "qr", data: "7KQ4M9XD2HTBW6RE" });

  expect(onScan).toHaveBeenCalledWith("7KQ4M9XD2HTBW6RE");
});
