import {
  changePhone,
  pressButton,
  reloadPage,
  runSteps,
  selectOption,
  selectTab,
  startAsOwner,
  type ScreenState,
} from "./screenState";

const openPermissions = pressButton("I take the calls");
const openSettings = runSteps(startAsOwner, selectTab("Settings"));

export const APP_STATES: ScreenState[] = [
  [
    "app-storage-error",
    "Couldn't open your data",
    runSteps(
      changePhone(({ phone }) => (phone.storage.failsReads = true)),
      reloadPage,
    ),
    /failsReads/,
  ],
  [
    "app-damaged-settings",
    "settings are damaged",
    runSteps(
      changePhone(({ phone }) => phone.storage.items.set("settings", "{")),
      reloadPage,
    ),
    /unreadable/,
  ],
  [
    "app-unexpected-error",
    "Something went wrong",
    runSteps(
      changePhone(
        ({ phone }) =>
          Object.defineProperty(phone.device, "supportsOwnerMode", {
            get: () => {
              throw new Error("Injected fault");
            },
          }) && undefined,
      ),
      (preview) => preview.page.setViewportSize({ width: 412, height: 800 }),
    ),
    /Injected fault/,
  ],
  ["app-unknown-link", "That link doesn't work", (preview) => preview.page.goto("/unknown")],

  ["welcome-android", "Text my missed callers back", runSteps()],
  [
    "welcome-iphone",
    "Needs Android",
    runSteps(
      changePhone(({ phone }) => (phone.device.supportsOwnerMode = false)),
      reloadPage,
    ),
  ],

  ["permissions-none", "0 of 3", openPermissions],
  [
    "permissions-some",
    "2 of 3",
    runSteps(
      openPermissions,
      ...["Phone state", "Call log", "Contacts"].map((name) => pressButton(`Grant ${name}`)),
    ),
  ],
  ["permissions-all", "3 of 3", runSteps(openSettings, pressButton("Permissions"))],
  [
    "permissions-blocked",
    "Android won't ask",
    runSteps(
      openPermissions,
      changePhone(({ phone }) => (phone.permissions.requestResult = "blocked")),
      pressButton("Grant Send SMS"),
    ),
  ],

  ["settings-owner", "Health check", openSettings],
  [
    "settings-assistant",
    "Share it, or get a new one",
    runSteps(pressButton("I'm the assistant"), selectTab("Settings")),
  ],
  ["settings-appearance-dark", "Appearance", runSteps(openSettings, selectOption("Dark"))],
  [
    "settings-switch-mode",
    "Switch to assistant mode?",
    runSteps(openSettings, pressButton("Switch mode")),
  ],
  ["settings-reset", "Reset all data?", runSteps(openSettings, pressButton("Reset all data"))],
  ["settings-about", /Version \d/, runSteps(openSettings, pressButton("About"))],
];
