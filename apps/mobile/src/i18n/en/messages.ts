export const messages = {
  title: "Messages",
  defaults: {
    known: "Hi {name}, sorry I missed your call. I'll call you back as soon as I can.",
    unknown: "Sorry I missed your call. Text me what it's about and I'll get back to you.",
    afterHours:
      "Thanks for calling. You've reached me outside my usual hours, and I'll get back to you when I'm next in.",
  },
  labels: {
    knownMessage: "Known-contact message",
    unknownMessage: "Unknown-number message",
    afterHoursMessage: "After-hours message",
  },
  placeholders: {
    knownMessage: "Write the text that your contacts get",
    unknownMessage: "Write the text that unknown numbers get",
    afterHoursMessage: "Write the text that callers get after hours",
  },
  insertName: "Insert {name}",
  counter: "%{length} / %{maxLength} · %{segmentCount} SMS",
  preview: "Preview",
  previewName: "Maya",
  longMessage: "This goes out as %{count} SMS, and your carrier may charge for each.",
  nonGsmCharacter:
    "The special character %{character} makes this %{count} SMS. Replace it to send fewer.",
  invisibleNonGsmCharacter:
    "A pasted special space or hidden character means less fits in each SMS.",
  errors: {
    empty: "Message can't be empty",
    too_long: "Message can't be longer than %{maxLength} characters",
    name_not_allowed: "Remove {name}. Unknown numbers have no name.",
    unknown_placeholder:
      "Remove the brackets. Only {name} can be filled in, and only for contacts.",
    only_name: "Add some words. Without a name, this message would be empty.",
  },
  footnote: "Texts go out from your number, at your usual rates.",
  saved: { one: "Message saved", other: "Messages saved" },
};
