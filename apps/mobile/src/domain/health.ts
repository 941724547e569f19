import { getCallbackWindowEntries } from "./callback";
import type { LogEntry } from "./logEntry";
import type { SimCard } from "./simCard";
import { DAY_MS, toTimestamp } from "./time";

export interface PowerStatus {
  batteryUse: "unrestricted" | "optimized" | "restricted";
  /** Whether Android resets the app's permissions after months without use. */
  canHibernate: boolean;
}

export interface BackgroundState {
  powerStatus: PowerStatus;
  simCards: readonly SimCard[];
  disabledSubscriptionIds: readonly number[];
  /** When automation was switched on (epoch ms), or `null` while it is off. */
  automationEnabledAt: number | null;
  lastBackgroundRunAt: number | null;
}

export type BackgroundRisk =
  | "no_sim"
  | "sims_disabled"
  | "battery_restricted"
  | "not_running"
  | "battery_optimized"
  | "hibernation";

/** Returns what stops or will stop replies while the app is closed, most urgent first. */
export function findBackgroundRisks(state: BackgroundState, now: number): BackgroundRisk[] {
  const { powerStatus, simCards, automationEnabledAt, lastBackgroundRunAt } = state;
  const isRunOverdue =
    automationEnabledAt !== null &&
    now - Math.max(automationEnabledAt, lastBackgroundRunAt ?? 0) > DAY_MS;

  const risks: BackgroundRisk[] = [];
  if (simCards.length === 0) risks.push("no_sim");
  else if (simCards.every((sim) => state.disabledSubscriptionIds.includes(sim.subscriptionId))) {
    risks.push("sims_disabled");
  }
  if (powerStatus.batteryUse === "restricted") risks.push("battery_restricted");
  if (isRunOverdue) risks.push("not_running");
  if (powerStatus.batteryUse === "optimized") risks.push("battery_optimized");
  if (powerStatus.canHibernate) risks.push("hibernation");
  return risks;
}

/** Counts the recent alerts for `assistantLabel` that their phone has not fetched in a day. */
export function countUnreceivedAlerts(
  entries: readonly LogEntry[],
  assistantLabel: string | null,
  now: number,
): number {
  const overdueBefore = toTimestamp(now - DAY_MS);
  return getCallbackWindowEntries(entries, now).filter(
    (entry) =>
      entry.alertStatus === "sent" &&
      entry.assistantLabel === assistantLabel &&
      entry.alertReceivedAt === null &&
      entry.loggedAt < overdueBefore,
  ).length;
}
