export const settings = {
  title: "Settings",
  shortcutCaption: "Appearance, mode and your data",
  appearance: "Appearance",
  appearances: { system: "System", light: "Light", dark: "Dark" },
  phoneSection: "This phone",
  pairingCodeCaption: "Share it, or get a new one",
  dataSection: "Your data",
  erasedData: {
    owner:
      "Replies and Do Not Disturb stop. Your reply texts, lists, log and pairing are erased from this phone.",
    assistant:
      "Your alerts are erased, and your pairing code stops working for everyone you cover.",
  },
  switchMode: {
    action: "Switch mode",
    captions: {
      owner: "Text your own missed callers instead",
      assistant: "Use this phone as the assistant instead",
    },
    titles: { owner: "Switch to taking calls?", assistant: "Switch to assistant mode?" },
    confirm: "Erase and switch",
  },
  reset: {
    action: "Reset all data",
    caption: "Erase everything and start again",
    title: "Reset all data?",
    confirm: "Erase everything",
  },
  appSection: "App",
  about: {
    title: "About",
    caption: "Version, privacy and limits",
    version: "Version %{version}",
    privacy: "Privacy",
    onPhone: "Kept on your phone",
    onPhoneCaption:
      "Contacts, call history, lists and the log stay here. There's no account and no tracking.",
    shared: "Shared with an assistant",
    sharedCaption:
      "An alert holds the caller's number and name, the time and who they called. It passes through our server and the notification services of Expo and Google or Apple.",
    erased: "Erased from our server",
    erasedCaption:
      "Numbers and names go as soon as the assistant's phone has them, or after 30 days.",
    limits: "Limits",
    flooding: "Text limits",
    floodingCaption:
      "Repeat calls within %{windowMinutes} minutes get one text. At most %{textsPerHour} automatic texts go out an hour.",
    costs: "No costly numbers",
    costsCaption: "Short codes, premium-rate and satellite numbers are never texted.",
    late: "Calls noticed late",
    lateCaption: "A call noticed over an hour late is logged, and you decide whether to text.",
    history: "Keeps the last %{entryCount} calls",
    historyCaption: "Older calls and alerts make room for new ones.",
  },
};
