import dayjs from "dayjs";

import type { App } from "@/automation/app";
import {
  getAlertBadge,
  getMessageKindLabel,
  getTextBadge,
  getUnsentReason,
  isSkipStatus,
} from "@/components/entryStatus";
import { createCsv, toTextCell } from "@/domain/csv";
import type { LogEntry } from "@/domain/logEntry";
import { translate, type TranslationKey } from "@/i18n";

const COLUMNS: [heading: TranslationKey, getCell: (entry: LogEntry) => string][] = [
  ["log.export.columns.time", (entry) => dayjs(entry.callAt).format("YYYY-MM-DD HH:mm:ss")],
  ["log.export.columns.name", (entry) => toTextCell(entry.name ?? "")],
  ["log.export.columns.number", (entry) => toTextCell(entry.number)],
  ["log.export.columns.messageKind", getMessageKindLabel],
  [
    "log.export.columns.text",
    (entry) => (isSkipStatus(entry.smsStatus) ? "" : toTextCell(entry.text)),
  ],
  ["log.export.columns.textStatus", (entry) => getTextBadge(entry).label],
  ["log.export.columns.reason", (entry) => getUnsentReason(entry) ?? ""],
  ["log.export.columns.alertStatus", (entry) => getAlertBadge(entry)?.label ?? ""],
  [
    "log.export.columns.isPrivate",
    (entry) => translate(entry.isPrivate ? "log.export.yes" : "log.export.no"),
  ],
];

export async function exportLog({ stores, runtime, services }: App): Promise<void> {
  if (runtime.fullLogStatus.get() !== "loaded") await stores.log.loadAllEntries();
  const headings = COLUMNS.map(([heading]) => translate(heading));
  const rows = stores.log.getAll().map((entry) => COLUMNS.map(([, getCell]) => getCell(entry)));
  const fileName = `ringback-log-${dayjs(services.clock.now()).format("YYYY-MM-DD")}.csv`;
  await services.externalApps.shareCsvFile(fileName, createCsv([headings, ...rows]));
}
