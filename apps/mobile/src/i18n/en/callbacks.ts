export const callbacks = {
  title: "To call back",
  description: "Missed callers from the last 7 days. They leave this list once you've spoken.",
  callCount: { one: "1 call", other: "%{count} calls" },
  doneWith: "Done with %{caller}",
  markedDone: "%{caller} marked as done",
  empty: "All caught up",
  emptyDescription: "Nobody is waiting for you to call back.",
};
