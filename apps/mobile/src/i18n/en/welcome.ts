export const welcome = {
  title: "Every missed call\ngets a reply",
  description:
    "Ringback texts callers when you can't pick up, and can tell your assistant who called.",
  owner: "I take the calls",
  ownerCaption: "Text my missed callers back",
  ownerUnavailable: "Needs Android. iPhone doesn't let apps see calls or send texts.",
  assistant: "I'm the assistant",
  assistantCaption: "Get alerts about someone's missed calls",
  footnote: "No account needed. You can switch later in Settings.",
  footnoteAssistantOnly: "No account needed.",
};
