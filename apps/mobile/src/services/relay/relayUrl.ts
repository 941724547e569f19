/** A development build reaches the default after `adb reverse tcp:8080 tcp:8080`. */
export const RELAY_URL: string = process.env.EXPO_PUBLIC_API_URL || "http://127.0.0.1:8080";
