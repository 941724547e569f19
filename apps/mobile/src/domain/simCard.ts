import type { SimErrorCode } from "./logEntry";

const FALLBACK_REGION = "US";

export interface SimCard {
  subscriptionId: number;
  /** Zero-based. */
  slotIndex: number;
  /** The name that the system settings show for the SIM. It may be empty. */
  label: string;
  /** The upper-case ISO 3166-1 alpha-2 code of the SIM's country. */
  region: string | null;
  isDefaultForSms: boolean;
}

type SimSelection = { subscriptionId: number } | { errorCode: SimErrorCode };

/** Selects the SIM that was called. If that is unknown: the default SMS SIM, else the only one. */
export function selectSimCard(
  simCards: readonly SimCard[],
  calledSubscriptionId: number | null,
): SimSelection {
  if (calledSubscriptionId !== null) {
    const calledSim = simCards.find((sim) => sim.subscriptionId === calledSubscriptionId);
    return calledSim ?? { errorCode: "sim_inactive" };
  }
  const [firstSim] = simCards;
  if (firstSim === undefined) return { errorCode: "no_sim" };
  if (simCards.length === 1) return firstSim;
  return simCards.find((sim) => sim.isDefaultForSms) ?? { errorCode: "no_default_sim" };
}

export function getHomeSim(simCards: readonly SimCard[]): SimCard | undefined {
  return simCards.find((sim) => sim.isDefaultForSms) ?? simCards[0];
}

/** Returns the region of typed and contact numbers: the SIM's, else the locale's. */
export function getHomeRegion(simCards: readonly SimCard[], localeRegion: string | null): string {
  return getHomeSim(simCards)?.region ?? localeRegion ?? FALLBACK_REGION;
}
