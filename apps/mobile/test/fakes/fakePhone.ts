import { CallType, PRESENTATION_ALLOWED, type CallLogRow } from "@/domain/callLog";
import type { PushGateway } from "@/services/pushGateway";
import type { Logger, Services } from "@/services/services";
import type { TimePicker } from "@/services/timePicker";

import { Emitter } from "./emitter";
import { FakeCallEvents } from "./fakeCallEvents";
import { FakeCallScreening } from "./fakeCallScreening";
import type { FakeClock } from "./fakeClock";
import { FakeContactsLookup } from "./fakeContactsLookup";
import { FakeDevice } from "./fakeDevice";
import { FakeExternalApps } from "./fakeExternalApps";
import { FakeNotifications } from "./fakeNotifications";
import { FakePermissions } from "./fakePermissions";
import { createFakeQrScanner } from "./fakeQrScanner";
import { FakeScheduler } from "./fakeScheduler";
import { FakeSmsSender } from "./fakeSmsSender";
import { FakeStorage } from "./fakeStorage";

export const HIDDEN_CALLER = { number: "", presentation: 2 };

/** A phone's hardware and operating system. It outlives the app's processes. */
export class FakePhone<Gateway extends PushGateway = PushGateway> implements Services {
  readonly callEvents = new FakeCallEvents();
  readonly callScreening = new FakeCallScreening();
  readonly contacts = new FakeContactsLookup();
  readonly device = new FakeDevice();
  readonly externalApps = new FakeExternalApps();
  readonly notifications = new FakeNotifications();
  readonly permissions = new FakePermissions();
  readonly qrScanner = createFakeQrScanner();
  readonly scheduler = new FakeScheduler();
  readonly smsSender = new FakeSmsSender();
  readonly storage = new FakeStorage();
  readonly clock: FakeClock;
  readonly pushGateway: Gateway;

  readonly loggedErrors: unknown[] = [];
  logger: Logger = { logError: (_message, error) => this.loggedErrors.push(error) };
  timePicker: TimePicker = { pickTime: async () => null };

  isAirplaneModeOn = false;
  private readonly reconnects = new Emitter();
  readonly network = { onReconnect: this.reconnects.addListener };

  constructor(clock: FakeClock, pushGateway: Gateway) {
    this.clock = clock;
    this.pushGateway = pushGateway;
  }

  /** Writes a call log row without waking the app. By default, the call was missed just now. */
  addCallLogRow(row: Partial<CallLogRow> & Pick<CallLogRow, "number">): void {
    this.callEvents.rows.push({
      startedAt: this.clock.now(),
      type: CallType.missed,
      presentation: PRESENTATION_ALLOWED,
      region: "US",
      durationSeconds: 0,
      accountPackage: "com.android.phone",
      subscriptionId: this.device.simCards[0]?.subscriptionId ?? null,
      ...row,
    });
  }

  /** Writes a call log row and wakes the app, if the app has asked to be woken. */
  async endCall(row: Partial<CallLogRow> & Pick<CallLogRow, "number">): Promise<void> {
    this.addCallLogRow(row);
    if (this.callEvents.isMonitoring) await this.scheduler.runTask();
  }

  missCall(number: string): Promise<void> {
    return this.endCall({ number });
  }

  isCallSilenced(callerId: string): boolean {
    const hasRole = this.permissions.granted.includes("callScreening");
    return hasRole && this.callScreening.shouldSilenceCall(callerId, this.clock.now());
  }

  setAirplaneMode(isOn: boolean): void {
    this.isAirplaneModeOn = isOn;
    this.smsSender.errorCode = isOn ? "radio_off" : null;
    if (!isOn) this.reconnects.emit();
  }

  /** Moves the clock forward, and runs the task for each alarm and network trigger on the way. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTime = this.clock.now() + durationMs;
    for (;;) {
      const triggerTime = this.scheduler.takeDueTrigger(endTime, !this.isAirplaneModeOn);
      this.clock.setTime(Math.max(this.clock.now(), triggerTime ?? endTime));
      if (triggerTime === null) return;
      await this.scheduler.runTask();
    }
  }
}
