import type { LogEntry } from "@/domain/logEntry";

import {
  changePhone,
  fillField,
  loadOwnerSample,
  loadPairedSample,
  pressButton,
  pressSheetButton,
  runSteps,
  selectOption,
  selectTab,
  startAsOwner,
  startAutomation,
  type ScreenState,
  type Step,
} from "./screenState";

const openEmptyLog = runSteps(startAsOwner, selectTab("Log"));
const openFilledLog = runSteps(loadOwnerSample, selectTab("Log"));
const openFailedEntry = runSteps(openFilledLog, pressButton("(415) 555-0142"));

function openEntryWith(changes: Partial<LogEntry>): Step {
  return async (preview) => {
    await startAutomation(preview);
    await preview.page.evaluate(async (entryChanges) => {
      const { phone, app } = globalThis.preview;
      await phone.missCall("+14155550188");
      await app.stores.log.putRecords((entries) =>
        entries.map((entry) => ({ ...entry, assistantLabel: "Front desk", ...entryChanges })),
      );
    }, changes);
    await preview.pressControl("Log", "tab");
    await preview.pressControl("Maya Okafor");
  };
}

const RECEIPT_TIME = "2027-01-07T22:41:30.000Z";

export const LOG_STATES: ScreenState[] = [
  [
    "log-loading",
    "Loading your log",
    runSteps(
      openEmptyLog,
      changePhone(({ app }) => app.runtime.fullLogStatus.set("loading")),
    ),
  ],
  [
    "log-load-failed",
    "couldn't be loaded",
    runSteps(
      openFilledLog,
      changePhone(({ app }) => app.runtime.fullLogStatus.set("failed")),
    ),
  ],
  ["log-empty", "No missed calls handled yet.", openEmptyLog],
  ["log-filled", "Alert withheld", runSteps(loadPairedSample, selectTab("Log"))],
  [
    "log-long-name",
    "Text sent",
    runSteps(
      openFilledLog,
      changePhone(({ phone }) => phone.missCall("+12025550190")),
      pressButton("Dr. Maximiliana"),
    ),
  ],
  ["log-no-match", "No calls match", runSteps(openFilledLog, selectOption("Pending"))],
  [
    "log-search",
    "Repeat call",
    runSteps(openFilledLog, pressButton("Search"), fillField("Search", "628")),
  ],
  ["log-options", "Export as CSV", runSteps(openFilledLog, pressButton("More options"))],
  [
    "log-clear",
    "Clear the log?",
    runSteps(openFilledLog, pressButton("More options"), pressSheetButton("Clear log")),
  ],

  ["log-detail-sent", "Sent to Front desk", openEntryWith({ alertStatus: "sent" })],
  [
    "log-detail-handled",
    "Marked as handled",
    openEntryWith({ alertStatus: "sent", alertHandledAt: RECEIPT_TIME }),
  ],
  ["log-detail-failed", "No signal · tried 3 times", openFailedEntry],
  [
    "log-detail-retrying",
    "next try at",
    runSteps(
      startAutomation,
      changePhone(({ phone }) => {
        phone.setAirplaneMode(true);
        return phone.missCall("+14155550188");
      }),
      pressButton("Maya Okafor"),
    ),
  ],
  [
    "log-detail-resending",
    "Sending…",
    runSteps(
      openFailedEntry,
      changePhone(({ phone }) => {
        phone.smsSender.resultPromise = new Promise(() => undefined);
      }),
      pressSheetButton("Resend"),
    ),
  ],
  [
    "log-detail-unconfirmed",
    "Couldn't confirm",
    openEntryWith({ smsStatus: "failed", smsError: "unconfirmed", alertStatus: "failed" }),
  ],
  ["log-detail-hidden", "Not texted", runSteps(openFilledLog, pressButton("Hidden number"))],
  [
    "log-detail-duplicate",
    "Not texted again",
    openEntryWith({
      smsStatus: "skipped_duplicate",
      attempts: 0,
      alertStatus: "sent",
      alertReceivedAt: RECEIPT_TIME,
    }),
  ],
  [
    "log-detail-private",
    "never shared",
    openEntryWith({ isPrivate: true, alertStatus: "withheld_private" }),
  ],
  ...(["unsafe_number", "expired", "rate_limit", "sim", "foreign", "after_hours"] as const).map(
    (reason): ScreenState => [
      `log-detail-skipped-${reason.replace("_", "-")}`,
      "Not texted",
      openEntryWith({ smsStatus: `skipped_${reason}`, attempts: 0 }),
    ],
  ),
  [
    "log-add-to-list",
    "Hidden from your assistant",
    runSteps(openFailedEntry, pressSheetButton("Add to list")),
  ],
  [
    "log-detail-blocked",
    "This number is blocked",
    runSteps(openFailedEntry, pressSheetButton("Add to list"), pressButton("Blocked")),
  ],
];
