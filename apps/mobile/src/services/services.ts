import type { CallEvents } from "./callEvents";
import type { CallScreening } from "./callScreening";
import type { ContactsLookup } from "./contactsLookup";
import type { Device } from "./device";
import type { ExternalApps } from "./externalApps";
import type { Network } from "./network";
import type { Notifications } from "./notifications";
import type { Permissions } from "./permissions";
import type { PushGateway } from "./pushGateway";
import type { QrScanner } from "./qrScanner";
import type { Scheduler } from "./scheduler";
import type { SmsSender } from "./smsSender";
import type { KeyValueStorage } from "./storage";
import type { TimePicker } from "./timePicker";

export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  now(): number;
}

export interface Logger {
  logError(message: string, error: unknown): void;
}

/** Every device and network capability of the app. An entry point builds it. */
export interface Services {
  callEvents: CallEvents;
  callScreening: CallScreening;
  clock: Clock;
  contacts: ContactsLookup;
  device: Device;
  externalApps: ExternalApps;
  logger: Logger;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  pushGateway: PushGateway;
  qrScanner: QrScanner;
  scheduler: Scheduler;
  smsSender: SmsSender;
  storage: KeyValueStorage;
  timePicker: TimePicker;
}
