import type { AlertPayload, AlertReceipt } from "@/domain/alert";
import { toTimestamp } from "@/domain/time";
import { RelayError, type AlertHandler, type PushGateway } from "@/services/pushGateway";
import type { Clock } from "@/services/services";

const CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

interface QueuedAlert extends AlertReceipt {
  payload: AlertPayload;
}

export interface FakeRegistration {
  token: string;
  alerts: QueuedAlert[];
}

function createRandomToken(): string {
  const pickCharacter = (): string =>
    CODE_ALPHABET.charAt(Math.floor(Math.random() * CODE_ALPHABET.length));
  return Array.from({ length: 16 }, pickCharacter).join("");
}

/** The server's state, in memory. Gateways that share one can pair with each other. */
export class FakeRelay {
  readonly registrations = new Set<FakeRegistration>();

  addRegistration(): FakeRegistration {
    const registration = { token: createRandomToken(), alerts: [] };
    this.registrations.add(registration);
    return registration;
  }

  getRegistration(token: string): FakeRegistration {
    const registration = [...this.registrations].find((candidate) => candidate.token === token);
    if (registration === undefined) throw new RelayError("rejected", "The token is unknown");
    return registration;
  }

  queueAlert(token: string, payload: AlertPayload): void {
    const { alerts } = this.getRegistration(token);
    if (alerts.some((alert) => alert.id === payload.id)) return;
    alerts.push({ id: payload.id, payload, receivedAt: null, handledAt: null });
  }
}

/** One phone's connection to a `FakeRelay`. It can be set to delay, go offline or refuse. */
export class FakePushGateway implements PushGateway {
  delayMs = 0;
  isOffline = false;
  isRefusing = false;
  readonly relay: FakeRelay;
  private readonly clock: Clock;
  private registration: FakeRegistration | null = null;
  private alertHandler: AlertHandler | null = null;

  constructor(clock: Clock, relay: FakeRelay = new FakeRelay()) {
    this.clock = clock;
    this.relay = relay;
  }

  async send(token: string, payload: AlertPayload): Promise<void> {
    await this.simulateRequest();
    this.relay.queueAlert(token, payload);
  }

  async getReceipts(token: string, ids: readonly string[]): Promise<AlertReceipt[]> {
    await this.simulateRequest();
    return this.relay.getRegistration(token).alerts.filter((alert) => ids.includes(alert.id));
  }

  async getToken(): Promise<string> {
    await this.simulateRequest();
    if (this.registration !== null && this.relay.registrations.has(this.registration)) {
      this.registration.token = createRandomToken();
    } else {
      this.registration = this.relay.addRegistration();
    }
    return this.registration.token;
  }

  async syncPushToken(): Promise<void> {
    await this.authenticateDevice();
  }

  onAlert(handler: AlertHandler): void {
    this.alertHandler = handler;
  }

  async fetchAlerts(): Promise<void> {
    const { alerts } = await this.authenticateDevice();
    for (const alert of alerts.filter(({ receivedAt }) => receivedAt === null)) {
      await this.alertHandler?.(alert.payload);
      alert.receivedAt = toTimestamp(this.clock.now());
    }
  }

  async markHandled(ids: readonly string[]): Promise<void> {
    const { alerts } = await this.authenticateDevice();
    for (const alert of alerts.filter(({ id }) => ids.includes(id))) {
      alert.handledAt ??= toTimestamp(this.clock.now());
    }
  }

  async unregisterDevice(): Promise<void> {
    if (this.registration === null) return;
    await this.simulateRequest();
    this.relay.registrations.delete(this.registration);
    this.registration = null;
  }

  private async simulateRequest(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.isOffline) throw new RelayError("unavailable", "The request failed: isOffline is set");
    if (this.isRefusing) throw new RelayError("rejected", "The request failed: isRefusing is set");
  }

  private async authenticateDevice(): Promise<FakeRegistration> {
    await this.simulateRequest();
    if (this.registration === null || !this.relay.registrations.has(this.registration)) {
      throw new RelayError("unauthorized", "The device is not registered");
    }
    return this.registration;
  }
}
