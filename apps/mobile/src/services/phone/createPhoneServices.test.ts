import { createRelayGateway } from "@/services/relay/relayGateway";

import { createPhoneServices } from "./createPhoneServices";

// The Telephony module is not mocked, so it is absent here as it is on an iPhone.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-contacts", () => ({ ContactField: {} }));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("@/services/relay/relayGateway", () => ({ createRelayGateway: jest.fn() }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it("needs the native module only when an Android-only method is called", () => {
  const services = createPhoneServices();

  expect(() => services.device.getSimCards()).toThrow("Cannot find native module 'Telephony'");
});

it("connects to the relay at EXPO_PUBLIC_API_URL", () => {
  process.env.EXPO_PUBLIC_API_URL = "https://relay.example.com";

  createPhoneServices();

  expect(createRelayGateway).toHaveBeenLastCalledWith(
    expect.objectContaining({ baseUrl: "https://relay.example.com" }),
  );
});

it("connects to the local relay by default", () => {
  createPhoneServices();

  expect(createRelayGateway).toHaveBeenLastCalledWith(
    expect.objectContaining({ baseUrl: "http://127.0.0.1:8080" }),
  );
});
