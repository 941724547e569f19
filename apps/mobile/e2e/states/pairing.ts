import {
  changePhone,
  delayRelay,
  pairAssistant,
  pressButton,
  reloadPage,
  runSteps,
  startAsOwner,
  takeRelayOffline,
  type ScreenState,
  type Step,
} from "./screenState";

const openPairing = runSteps(startAsOwner, pressButton("Assistant"));
const submitUnknownCode: Step = (preview) => preview.submitPairingForm("7KQ4-M9XD-2HTB-W6RA");

export const PAIRING_STATES: ScreenState[] = [
  ["pairing-unpaired", "Pair with your assistant", openPairing],
  ["pairing-incomplete", "Enter your name", runSteps(openPairing, pressButton("Send test alert"))],
  ["pairing-sending", "Sending…", runSteps(openPairing, delayRelay, submitUnknownCode)],
  ["pairing-not-recognised", "Code not recognised", runSteps(openPairing, submitUnknownCode)],
  [
    "pairing-offline",
    "Check that you're online",
    runSteps(openPairing, takeRelayOffline, submitUnknownCode),
  ],
  ["pairing-scanning", "Point your camera", runSteps(openPairing, pressButton("Scan"))],
  [
    "pairing-camera-denied",
    "can't use the camera",
    runSteps(
      openPairing,
      changePhone(({ phone }) => (phone.qrScanner.permissionResult = "denied")),
      pressButton("Scan"),
    ),
  ],
  ["pairing-paired", "Sees you as", runSteps(startAsOwner, pairAssistant)],
  [
    "pairing-unpair",
    "Unpair from Front desk?",
    runSteps(startAsOwner, pairAssistant, pressButton("Unpair")),
  ],
  // The fake relay loses its registrations on a reload.
  ["pairing-broken", "isn't getting alerts", runSteps(startAsOwner, pairAssistant, reloadPage)],
];
