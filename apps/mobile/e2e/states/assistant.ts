import {
  changePhone,
  delayRelay,
  pressButton,
  revokePermission,
  runSteps,
  selectTab,
  takeRelayOffline,
  type ScreenState,
  type Step,
} from "./screenState";

const chooseAssistantMode = pressButton("I'm the assistant");
const registerAssistant = runSteps(chooseAssistantMode, (preview) =>
  preview.getText("Connected.").waitFor(),
);

const loadAlerts: Step = async (preview) => {
  await registerAssistant(preview);
  await preview.pressSimulatorButton("Load sample data");
  await preview.getText("Handled").waitFor();
};

const sendTestAlert = changePhone(({ phone, app }) =>
  phone.pushGateway.send(app.stores.registration.get().pairingCode!, {
    id: crypto.randomUUID(),
    ownerLabel: "Dr. Alvarez",
    number: null,
    name: null,
    callAt: new Date(phone.clock.now()).toISOString(),
    isTest: true,
  }),
);

export const ASSISTANT_STATES: ScreenState[] = [
  ["assistant-registering", "Getting your pairing code", runSteps(delayRelay, chooseAssistantMode)],
  [
    "assistant-offline-without-code",
    "No code yet",
    runSteps(takeRelayOffline, chooseAssistantMode),
  ],
  ["assistant-no-alerts", "No alerts yet.", registerAssistant],
  ["assistant-alerts", "For Dr. Chen", loadAlerts],
  ["assistant-offline", "New alerts will appear", runSteps(loadAlerts, takeRelayOffline)],
  [
    "assistant-notifications-off",
    "Notifications are off",
    runSteps(loadAlerts, revokePermission("Notifications")),
  ],
  [
    "assistant-test-alert",
    "It works.",
    runSteps(registerAssistant, sendTestAlert, pressButton("Test alert")),
  ],
  ["assistant-actions", "Mark as handled", runSteps(loadAlerts, pressButton("Maya Okafor"))],
  [
    "assistant-handled",
    "will see this as handled",
    runSteps(loadAlerts, pressButton("Priya Raman")),
  ],
  [
    "assistant-code",
    "Your pairing code",
    runSteps(loadAlerts, selectTab("Settings"), pressButton("Pairing code")),
  ],
  ["assistant-new-code", "Get a new code?", runSteps(registerAssistant, pressButton("New code"))],
];
