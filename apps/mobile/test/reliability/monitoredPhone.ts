import { isMissedCall } from "@/domain/callLog";
import type { ListName } from "@/domain/numberList";
import { HOUR_MS, MINUTE_MS, toTimestamp } from "@/domain/time";

import { createOwnerPhone, TestPhone } from "../testPhone";

/**
 * An owner's phone that keeps its own model of the owner's choices, and compares everything that
 * leaves the phone with it.
 */
export class MonitoredPhone extends TestPhone {
  isAutomationOn = true;
  readonly listsByNumber = new Map<string, ListName>();
  private readonly eligibleCalls: { number: string; callAt: string }[] = [];
  private readonly violations: string[] = [];

  constructor() {
    super();
    const sendText = this.smsSender.send.bind(this.smsSender);
    this.smsSender.send = (number, ...rest) => {
      this.checkOutput("text", number, ["blocked"]);
      return sendText(number, ...rest);
    };
    const sendAlert = this.pushGateway.send.bind(this.pushGateway);
    this.pushGateway.send = (token, payload) => {
      if (payload.number !== null)
        this.checkOutput("alert", payload.number, ["blocked", "private"]);
      return sendAlert(token, payload);
    };
  }

  override addCallLogRow(row: Parameters<TestPhone["addCallLogRow"]>[0]) {
    super.addCallLogRow(row);
    const call = this.callEvents.rows.at(-1)!;
    if (
      isMissedCall(call) &&
      this.isAutomationOn &&
      this.listsByNumber.get(call.number) !== "blocked"
    ) {
      this.eligibleCalls.push({ number: call.number, callAt: toTimestamp(call.startedAt) });
    }
  }

  override addToList(list: ListName, number: string) {
    this.listsByNumber.set(number, list);
    return super.addToList(list, number);
  }

  /** Ends every outage, and gives a new process the time to finish all queued work. */
  async finishQueuedWork() {
    this.storage.failsWrites = false;
    this.setAirplaneMode(false);
    await this.rebootPhone();
    await this.advanceTime(HOUR_MS);
    await this.openApp();
    await this.app.stores.log.loadAllEntries();
  }

  /** Returns a description of each broken invariant. */
  findViolations() {
    const loggedCalls = this.getEntries().map(({ number, callAt }) => ({ number, callAt }));
    const violations = [...this.violations];
    if (JSON.stringify(loggedCalls) !== JSON.stringify(this.eligibleCalls)) {
      violations.push(
        `the log holds ${loggedCalls.length} of ${this.eligibleCalls.length} eligible calls`,
      );
    }
    for (const number of new Set(this.getTextedNumbers())) {
      const textCount = this.getTextedNumbers().filter((texted) => texted === number).length;
      const allowedCount = this.countAllowedTexts(number);
      if (textCount > allowedCount)
        violations.push(`${number} got ${textCount} texts, not ${allowedCount}`);
    }
    return violations;
  }

  /** Allows one text per entry that reports one, if it is outside the previous one's window. */
  private countAllowedTexts(number: string) {
    const callTimes = this.getEntries()
      .filter(
        (entry) =>
          entry.number === number &&
          (entry.smsStatus === "sent" || entry.smsError === "unconfirmed"),
      )
      .map((entry) => Date.parse(entry.callAt));
    return callTimes.filter((time, index) => time - (callTimes[index - 1] ?? 0) > 10 * MINUTE_MS)
      .length;
  }

  private checkOutput(kind: string, number: string, forbiddenLists: (ListName | undefined)[]) {
    const list = this.listsByNumber.get(number);
    if (!this.isAutomationOn) this.violations.push(`${kind} for ${number} while automation is off`);
    if (forbiddenLists.includes(list)) this.violations.push(`${kind} for ${list} number ${number}`);
  }
}

export async function createMonitoredPhones() {
  const owner = new MonitoredPhone();
  await createOwnerPhone(owner);
  return { owner, assistant: await owner.pairNewAssistant() };
}
