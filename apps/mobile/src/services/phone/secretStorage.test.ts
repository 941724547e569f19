import * as SecureStore from "expo-secure-store";

import { secretStorage } from "./secretStorage";

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

it("reads the secret that was written", async () => {
  await secretStorage.writeSecret("secret-1");

  expect(await secretStorage.readSecret()).toBe("secret-1");
});

it("reads null after the secret is deleted", async () => {
  await secretStorage.writeSecret("secret-1");

  await secretStorage.deleteSecret();

  expect(await secretStorage.readSecret()).toBeNull();
});

it("keeps the secret readable while the phone is locked", async () => {
  await secretStorage.writeSecret("secret-1");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), "secret-1", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
