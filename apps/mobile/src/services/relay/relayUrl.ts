/** A development build reaches the local relay here after `adb reverse tcp:8080 tcp:8080`. */
const LOCAL_RELAY_URL = "http://127.0.0.1:8080";

export function getRelayUrl(): string {
  return process.env.EXPO_PUBLIC_API_URL || LOCAL_RELAY_URL;
}
