import type { AttemptResult } from "@/domain/replyAttempt";
import { selectSimCard } from "@/domain/simCard";
import { SmsSendError } from "@/services/smsSender";

import type { App } from "./app";

/** The one path to the radio. It reports every failure in its result. */
export async function sendSms(
  { services, runtime }: App,
  sms: { number: string; text: string; subscriptionId: number | null },
): Promise<AttemptResult> {
  const selection = selectSimCard(runtime.device.get().simCards, sms.subscriptionId);
  if ("errorCode" in selection) return selection.errorCode;
  try {
    return await services.smsSender.send(sms.number, sms.text, selection.subscriptionId);
  } catch (error) {
    if (error instanceof SmsSendError) return error.code;
    services.logger.logError("SmsSender.send rejected without a result code", error);
    return "unconfirmed";
  }
}
