import type { PowerStatus } from "@/domain/health";
import type { Appearance } from "@/domain/settings";
import type { SimCard } from "@/domain/simCard";
import type { Device, SystemSettingsPage } from "@/services/device";

export const PERSONAL_SIM: SimCard = {
  subscriptionId: 1,
  slotIndex: 0,
  label: "Personal",
  region: "US",
  isDefaultForSms: true,
};

export const WORK_SIM: SimCard = {
  subscriptionId: 7,
  slotIndex: 1,
  label: "Work",
  region: "US",
  isDefaultForSms: false,
};

export class FakeDevice implements Device {
  supportsOwnerMode = true;
  localeRegion: string | null = "US";
  hourCycle: 12 | 24 = 12;
  appearance: Appearance = "system";
  simCards: SimCard[] = [PERSONAL_SIM];
  powerStatus: PowerStatus = { batteryUse: "unrestricted", canHibernate: false };
  openedSettingsPages: SystemSettingsPage[] = [];

  getLocaleRegion(): string | null {
    return this.localeRegion;
  }

  uses24HourClock(): boolean {
    return this.hourCycle === 24;
  }

  setAppearance(appearance: Appearance): void {
    this.appearance = appearance;
  }

  async getSimCards(): Promise<SimCard[]> {
    return this.simCards;
  }

  async getPowerStatus(): Promise<PowerStatus> {
    return this.powerStatus;
  }

  async openSettings(page: SystemSettingsPage): Promise<void> {
    this.openedSettingsPages.push(page);
  }
}
