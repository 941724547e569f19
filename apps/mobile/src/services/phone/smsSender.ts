import type { RadioErrorCode } from "@/domain/logEntry";

import { getTelephony, type SmsReport } from "../../../modules/telephony";
import { type SmsSender, SmsSendError } from "../smsSender";

/** Android's `Activity.RESULT_OK`. */
const RESULT_OK = -1;

/** The result codes of Android's `SmsManager` that have a cause the user can act on. */
const ERROR_CODE_BY_RESULT_CODE: Partial<Record<number, RadioErrorCode>> = {
  2: "radio_off", // RESULT_ERROR_RADIO_OFF
  4: "no_service", // RESULT_ERROR_NO_SERVICE
  5: "limit_exceeded", // RESULT_ERROR_LIMIT_EXCEEDED
  9: "radio_off", // RESULT_RADIO_NOT_AVAILABLE
  100: "radio_off", // RESULT_RIL_RADIO_NOT_AVAILABLE
  106: "limit_exceeded", // RESULT_RIL_REQUEST_RATE_LIMITED
  116: "no_service", // RESULT_RIL_NETWORK_NOT_READY
  135: "no_service", // RESULT_RIL_NO_NETWORK_FOUND
};

/** Returns `null` when the radio confirmed every part. */
function findReportErrorCode({ partCount, resultCodes }: SmsReport): RadioErrorCode | null {
  if (resultCodes.length < partCount) return "unconfirmed";
  const failureCode = resultCodes.find((resultCode) => resultCode !== RESULT_OK);
  if (failureCode === undefined) return null;
  if (resultCodes.includes(RESULT_OK)) return "unconfirmed";
  return ERROR_CODE_BY_RESULT_CODE[failureCode] ?? "generic_failure";
}

function getRejectionErrorCode(error: unknown): RadioErrorCode {
  const nativeCode = error instanceof Error && "code" in error ? error.code : null;
  if (nativeCode === "ERR_SMS_PERMISSION_DENIED") return "permission_denied";
  if (nativeCode === "ERR_SMS_REJECTED") return "generic_failure";
  // Any other rejection can come after the text was handed to the radio.
  return "unconfirmed";
}

async function sendSms(number: string, text: string, subscriptionId: number): Promise<"sent"> {
  let report: SmsReport;
  try {
    report = await getTelephony().sendSms(number, text, subscriptionId);
  } catch (error) {
    throw new SmsSendError(getRejectionErrorCode(error), { cause: error });
  }
  const errorCode = findReportErrorCode(report);
  if (errorCode !== null) throw new SmsSendError(errorCode);
  return "sent";
}

export const smsSender: SmsSender = { send: sendSms };
