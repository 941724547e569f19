export const doNotDisturb = {
  title: "Do Not Disturb",
  onDescription: "Only your whitelist rings.",
  onWithPrivateDescription: "Only your whitelist and private numbers ring.",
  offDescription: "Switch on to silence everyone but your whitelist.",
  needsRole: "Ringback must be your call-screening app to silence calls.",
  needsContacts: "Android needs contacts access to silence saved callers.",
  outcomes: "What happens to a call",
  listed: "On your whitelist",
  listedCaption: "Rings as usual",
  others: "Everyone else",
  othersCaption: "Silenced, then texted as a missed call",
  othersCaptionPaused: "Silenced, and not texted while automation is off",
  privateRing: "Private numbers ring too",
  privateRingCaption: "They stay hidden from your assistant",
  emptyWhitelist: "Your whitelist is empty, so every call is silenced.",
  emergency: "After your emergency call, everyone rings until %{time}.",
  emergencyUndetectable:
    "Allow Phone state and Call log, so that emergency services can always call you back.",
  noDndAccess:
    "Without Do Not Disturb access, Ringback can't warn you if your phone mutes your whitelist.",
  systemFilter: {
    contacts:
      "Your phone's own Do Not Disturb mutes whitelisted callers who aren't in your contacts.",
    starred:
      "Your phone's own Do Not Disturb mutes whitelisted callers who aren't starred contacts.",
    nobody: "Your phone's own Do Not Disturb mutes every call, even from your whitelist.",
  },
  footnote:
    "On some phones, callers who hide their number still ring. For 2 hours after you call an emergency number, every call rings. Android allows one call-screening app, so Ringback replaces any spam blocker.",
};
