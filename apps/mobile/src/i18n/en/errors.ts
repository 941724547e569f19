export const errors = {
  load: {
    failed: {
      title: "Couldn't open your data",
      description:
        "Nothing has been lost, but no texts or alerts go out until it opens. Check that your phone has free space.",
    },
    unreadable: {
      title: "Some saved settings are damaged",
      description:
        "No texts or alerts go out for now. You can reset those settings and keep your log and lists. Then check your phone's recent calls.",
    },
    newer_format: {
      title: "Update Ringback",
      description: "Your data was saved by a newer version. It's safe, and opens once you update.",
    },
  },
  resetDamaged: "Reset damaged settings",
  unexpected: {
    title: "Something went wrong",
    description: "Your data is safe. Try again, and restart Ringback if this keeps happening.",
  },
  unknownLink: {
    title: "That link doesn't work",
    description: "It may be incomplete, or meant for a newer version of Ringback.",
    action: "Go to Ringback",
  },
  runFailed: "Ringback couldn't check for missed calls. Make sure your phone has free space.",
  unreadableRecords: {
    notice: {
      one: "1 saved item is damaged and can't be shown.",
      other: "%{count} saved items are damaged and can't be shown.",
    },
    action: "Remove",
    title: "Remove the damaged items?",
    message:
      "Check your lists afterwards. If a private or blocked number is missing, add it again.",
  },
};
