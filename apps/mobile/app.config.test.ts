import createConfig from "./app.config";

const VARIABLE_NAMES = [
  "EAS_BUILD_PROFILE",
  "EAS_PROJECT_ID",
  "EXPO_PUBLIC_API_URL",
  "GOOGLE_SERVICES_JSON",
];

function createConfigWith(variables) {
  for (const name of VARIABLE_NAMES) delete process.env[name];
  Object.assign(process.env, variables);
  return createConfig();
}

it.each(["preview", "production"])("fails a %s build without a relay URL", (profile) => {
  expect(() => createConfigWith({ EAS_BUILD_PROFILE: profile })).toThrow(
    `EXPO_PUBLIC_API_URL must be the relay's https:// URL for the EAS build profile "${profile}"`,
  );
});

it.each(["http://relay.example.com", "relay.example.com", "https://"])(
  "fails a release build with the relay URL %s",
  (apiUrl) => {
    const variables = { EAS_BUILD_PROFILE: "production", EXPO_PUBLIC_API_URL: apiUrl };

    expect(() => createConfigWith(variables)).toThrow(`but it is "${apiUrl}"`);
  },
);

it("accepts a release build with an HTTPS relay URL", () => {
  const variables = {
    EAS_BUILD_PROFILE: "production",
    EXPO_PUBLIC_API_URL: "https://relay.example.com",
  };

  expect(() => createConfigWith(variables)).not.toThrow();
});

it("needs no relay URL for a development build", () => {
  expect(() => createConfigWith({ EAS_BUILD_PROFILE: "development" })).not.toThrow();
});

it("needs no relay URL outside EAS", () => {
  expect(() => createConfigWith({})).not.toThrow();
});

it("takes the project id from EAS_PROJECT_ID", () => {
  const config = createConfigWith({ EAS_PROJECT_ID: "project-1" });

  expect(config.extra.eas.projectId).toBe("project-1");
});

it("takes the Firebase configuration's path from GOOGLE_SERVICES_JSON", () => {
  const config = createConfigWith({ GOOGLE_SERVICES_JSON: "./google-services.json" });

  expect(config.android.googleServicesFile).toBe("./google-services.json");
});
