import {
  changePhone,
  fillField,
  loadOwnerSample,
  loadPairedSample,
  pressButton,
  reloadPage,
  revokePermission,
  runSteps,
  scrollToText,
  startAsOwner,
  startAutomation,
  takeRelayOffline,
  toggleSwitch,
  type ScreenState,
} from "./screenState";

const restrictBackgroundUse = changePhone(
  ({ phone }) => (phone.device.powerStatus = { batteryUse: "restricted", canHibernate: true }),
);
const openHealthCheck = pressButton("Health check");
const openTestText = runSteps(startAutomation, openHealthCheck, pressButton("Send a test text"));
const sendTestText = runSteps(
  fillField("Phone number", "202 555 0143"),
  pressButton("Send test text"),
);

export const HOME_STATES: ScreenState[] = [
  ["home-active", "Active", loadPairedSample],
  ["home-shortcuts", "Reply rules", runSteps(loadPairedSample, scrollToText("Do Not Disturb"))],
  ["home-empty", "No missed calls handled yet.", startAutomation],
  ["home-paused", "Paused", startAsOwner],
  ...["Phone state", "Call log", "Send SMS"].map((name): ScreenState => [
    `home-missing-${name.toLowerCase().replace(" ", "-")}`,
    `Missing permission: ${name}`,
    runSteps(startAutomation, revokePermission(name)),
  ]),
  [
    "home-no-contacts",
    "Contacts access is off",
    runSteps(startAutomation, revokePermission("Contacts")),
  ],
  // The fake relay loses its registrations on a reload.
  ["home-pairing-broken", "isn't getting alerts", runSteps(loadPairedSample, reloadPage)],
  [
    "home-dnd-on",
    "Do Not Disturb is on.",
    runSteps(
      loadOwnerSample,
      pressButton("Do Not Disturb"),
      toggleSwitch("Do Not Disturb"),
      pressButton("Back"),
      scrollToText("Active"),
    ),
  ],
  [
    "home-background-risk",
    "Battery use is restricted",
    runSteps(loadOwnerSample, restrictBackgroundUse),
  ],
  [
    "home-damaged-record",
    "1 saved item is damaged",
    runSteps(
      startAutomation,
      changePhone(({ phone }) => phone.storage.items.set("log/2027", "{")),
      reloadPage,
    ),
    /unreadable/,
  ],

  ["callbacks-empty", "Nobody is waiting", runSteps(startAsOwner, pressButton("To call back"))],
  ["callbacks-filled", "2 calls", runSteps(loadOwnerSample, pressButton("To call back"))],
  [
    "callbacks-done",
    "marked as done",
    runSteps(loadOwnerSample, pressButton("To call back"), pressButton("Done with Maya")),
  ],
  [
    "callbacks-premium-rate",
    "may cost extra",
    runSteps(
      startAutomation,
      changePhone(({ phone }) => phone.missCall("+19005550123")),
      pressButton("To call back"),
      pressButton("Call (900)"),
    ),
  ],

  ["health-good", "Everything is in order.", runSteps(startAutomation, openHealthCheck)],
  [
    "health-problems",
    "4 things need your attention.",
    runSteps(loadPairedSample, restrictBackgroundUse, takeRelayOffline, openHealthCheck),
  ],
  ["health-test-text-sent", "Check that it arrived", runSteps(openTestText, sendTestText)],
  [
    "health-test-text-failed",
    "Airplane mode was on",
    runSteps(
      openTestText,
      (preview) => preview.pressSimulatorButton("Second SIM"),
      changePhone(({ phone }) => phone.setAirplaneMode(true)),
      sendTestText,
    ),
  ],
];
