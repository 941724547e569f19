import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "app.ringback";
const ACCENT_COLOR = "#2450DB";

/** Android 10, the first version with the call-screening role. */
const MIN_SDK_VERSION = 29;

/** A full log takes up to about 12 MB. This is a limit, not an allocation. */
const STORAGE_LIMIT_MB = 100;

/** Expo's template and libraries add these, and the app uses none of them. */
const BLOCKED_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.WRITE_CONTACTS",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

const PLUGINS: ExpoConfig["plugins"] = [
  "expo-router",
  "expo-background-task",
  ["expo-build-properties", { android: { minSdkVersion: MIN_SDK_VERSION } }],
  [
    "expo-camera",
    {
      cameraPermission: "Ringback uses the camera to scan your assistant's pairing code.",
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  ["expo-contacts", { contactsPermission: "Ringback uses your contacts to recognise callers." }],
  [
    "expo-notifications",
    { icon: "./assets/notification-icon.png", color: ACCENT_COLOR, defaultChannel: "alerts" },
  ],
  ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
  [
    "expo-splash-screen",
    {
      image: "./assets/splash-icon.png",
      imageWidth: 160,
      backgroundColor: "#F4F6FA",
      dark: { image: "./assets/splash-icon.png", backgroundColor: "#0B0E15" },
    },
  ],
  ["./plugins/withAsyncStorageLimit", { megabytes: STORAGE_LIMIT_MB }],
  "./plugins/withDeviceTransferDisabled",
  "./plugins/withOptionalCamera",
];

/** A release build refuses cleartext HTTP, so with any other address no alert would be sent. */
function assertReleaseApiUrl(): void {
  const profile = process.env.EAS_BUILD_PROFILE;
  if (!profile || profile === "development") return;

  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (apiUrl.startsWith("https://") && URL.canParse(apiUrl)) return;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the relay's https:// URL for the EAS build profile "${profile}", ` +
      `but it is "${apiUrl}". See docs/building.md.`,
  );
}

export default function createConfig(): ExpoConfig {
  assertReleaseApiUrl();

  return {
    name: "Ringback",
    slug: "ringback",
    scheme: "ringback",
    version,
    platforms: ["android", "ios"],
    icon: "./assets/icon.png",
    userInterfaceStyle: "automatic",
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/monochrome-icon.png",
        backgroundColor: ACCENT_COLOR,
      },
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    plugins: PLUGINS,
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
}
