import * as v from "valibot";

import { receivedAlertSchema, type ReceivedAlert } from "@/domain/alert";
import { PERMISSION_NAMES } from "@/domain/permissions";
import { replyRecordSchema, type ReplyRecord } from "@/domain/replyHistory";
import { settingsSchema, type Settings } from "@/domain/settings";
import { compareByLatestCall, DAY_MS } from "@/domain/time";
import type { Services } from "@/services/services";

import { CollectionStore } from "./collectionStore";
import { Database } from "./database";
import { DEFAULT_SETTINGS } from "./defaultSettings";
import { HandledCallStore } from "./handledCallStore";
import { ListStore } from "./listStore";
import { LoadError } from "./loadError";
import { LogStore } from "./logStore";
import { RecordStore } from "./recordStore";

/** A change to a stored key or schema raises this, and adds its migration to `loadStores`. */
const FORMAT_VERSION = 1;

const formatSchema = v.object({ version: v.number() });

/** Times are epoch milliseconds. */
const automationStateSchema = v.object({
  /** Calls that started before this time count as handled, and have no marker. */
  scanStart: v.nullable(v.number()),
  automationEnabledAt: v.nullable(v.number()),
  lastBackgroundRunAt: v.nullable(v.number()),
  /** The missing permission that the owner has been notified of. */
  notifiedPermission: v.nullable(v.picklist(PERMISSION_NAMES)),
});

const registrationSchema = v.object({
  pairingCode: v.nullable(v.string()),
  /** The registration was lost, so the assistant must share the new code. */
  isCodeReplaced: v.boolean(),
  /** The relay has not yet confirmed the deletion of an earlier registration. */
  isDeletionPending: v.boolean(),
});

/** The state that is kept in storage. */
export interface Stores {
  database: Database;
  format: RecordStore<v.InferOutput<typeof formatSchema>>;
  settings: RecordStore<Settings>;
  automationState: RecordStore<v.InferOutput<typeof automationStateSchema>>;
  registration: RecordStore<v.InferOutput<typeof registrationSchema>>;
  lists: ListStore;
  log: LogStore;
  handledCalls: HandledCallStore;
  /** The recent replies of cleared log entries, for the duplicate window and the rate limit. */
  clearedReplies: CollectionStore<ReplyRecord>;
  receivedAlerts: CollectionStore<ReceivedAlert>;
}

export function createStores({ storage, logger }: Pick<Services, "storage" | "logger">): Stores {
  const database = new Database(storage, logger);
  return {
    database,
    format: new RecordStore(database, "format", formatSchema, { version: FORMAT_VERSION }),
    settings: new RecordStore(database, "settings", settingsSchema, DEFAULT_SETTINGS),
    automationState: new RecordStore(database, "automationState", automationStateSchema, {
      scanStart: null,
      automationEnabledAt: null,
      lastBackgroundRunAt: null,
      notifiedPermission: null,
    }),
    registration: new RecordStore(database, "registration", registrationSchema, {
      pairingCode: null,
      isCodeReplaced: false,
      isDeletionPending: false,
    }),
    lists: new ListStore(database),
    log: new LogStore(database),
    handledCalls: new HandledCallStore(database),
    clearedReplies: new CollectionStore(database, {
      keyPrefix: "clearedReply/",
      schema: replyRecordSchema,
      getId: (reply) => reply.id,
    }),
    receivedAlerts: new CollectionStore<ReceivedAlert>(database, {
      keyPrefix: "alert/",
      schema: receivedAlertSchema,
      getId: (alert) => alert.id,
      compareRecords: compareByLatestCall,
    }),
  };
}

/** Loads every record, except the log entries that are too old to hold queued work. */
export async function loadStores(stores: Stores, now: number): Promise<void> {
  const { database, format, automationState } = stores;
  await database.loadKeys();
  await format.load();
  const { version } = format.get();
  if (version > FORMAT_VERSION) {
    throw new LoadError("newer_format", `Storage format ${version} exceeds ${FORMAT_VERSION}`);
  }
  if (!database.hasKey(format.key)) await format.update({ version });

  await stores.settings.load();
  await automationState.load();
  await stores.registration.load();
  await stores.lists.load();
  await stores.clearedReplies.load();
  await stores.receivedAlerts.load();
  await stores.log.loadEntriesSince(Math.min(automationState.get().scanStart ?? now, now - DAY_MS));
}
