import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS } from "../scripts/chromium.mjs";

const PREVIEW_PORT = 18081;
const RELAY_ADDRESS = "127.0.0.1:18080";

const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgres://localhost");
databaseUrl.pathname = "/ringback_e2e";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: "100%",
  timeout: 180_000,
  expect: { timeout: 45_000 },
  reporter: "dot",
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 45_000,
    locale: "en-US",
    timezoneId: "America/Los_Angeles",
    permissions: ["clipboard-read", "clipboard-write"],
  },
  projects: [
    {
      name: "flows",
      testIgnore: "screens.spec.ts",
      use: { viewport: { width: 1200, height: 940 } },
    },
    { name: "bench", testMatch: "*.bench.ts", use: { viewport: { width: 412, height: 892 } } },
    { name: "light", testMatch: "screens.spec.ts", use: { colorScheme: "light" } },
    { name: "dark", testMatch: "screens.spec.ts", use: { colorScheme: "dark" } },
  ],
  webServer: [
    {
      command: "cargo run --quiet --example dev",
      cwd: "../../server",
      env: { BIND_ADDRESS: RELAY_ADDRESS, DATABASE_URL: databaseUrl.href, RUST_LOG: "error" },
      url: `http://${RELAY_ADDRESS}/health`,
      timeout: 900_000,
    },
    {
      // Metro caches inlined environment variables, so the export starts from an empty cache.
      command: `npx expo export --platform web --clear && npx sirv dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      cwd: "../dev",
      env: { EXPO_PUBLIC_API_URL: `http://${RELAY_ADDRESS}` },
      port: PREVIEW_PORT,
      timeout: 900_000,
    },
  ],
});
