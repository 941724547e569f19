export const notifications = {
  channels: {
    alerts: "Missed-call alerts",
    problems: "Problems with replies",
  },
  textFailed: {
    title: "Text to %{caller} failed",
    body: "Tap to see why and resend it.",
  },
  automationPaused: {
    title: "Ringback is paused",
    body: "Missing permission: %{permission}. Callers get no text until you allow it.",
  },
  pairingBroken: {
    title: "Alerts aren't reaching your assistant",
    body: "Their code has changed. Ask for the new one and pair again.",
  },
  runFailed: {
    title: "Ringback couldn't check for missed calls",
    body: "Callers may be going unanswered. Tap to try again.",
  },
};
