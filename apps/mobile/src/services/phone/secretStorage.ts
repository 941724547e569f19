import * as SecureStore from "expo-secure-store";

import type { SecretStorage } from "../storage";

const SECRET_KEY = "relay.deviceSecret";

// A background run reads the secret while the phone is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secretStorage: SecretStorage = {
  readSecret: () => SecureStore.getItemAsync(SECRET_KEY, OPTIONS),
  writeSecret: (secret) => SecureStore.setItemAsync(SECRET_KEY, secret, OPTIONS),
  deleteSecret: () => SecureStore.deleteItemAsync(SECRET_KEY, OPTIONS),
};
