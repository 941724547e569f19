import type { RadioErrorCode } from "@/domain/logEntry";
import { SmsSendError, type SmsSender } from "@/services/smsSender";

export interface FakeSms {
  number: string;
  text: string;
  subscriptionId: number;
}

export class FakeSmsSender implements SmsSender {
  attempts: FakeSms[] = [];
  sentTexts: FakeSms[] = [];
  errorCode: RadioErrorCode | null = null;
  /** The radio reports its result when this resolves. */
  resultPromise: Promise<void> = Promise.resolve();

  async send(number: string, text: string, subscriptionId: number): Promise<"sent"> {
    const sms = { number, text, subscriptionId };
    const { errorCode } = this;
    this.attempts.push(sms);
    if (errorCode === null) this.sentTexts.push(sms);
    await this.resultPromise;
    if (errorCode !== null) throw new SmsSendError(errorCode);
    return "sent";
  }
}
