import { getTelephony } from "../../../modules/telephony";
import { smsSender } from "./smsSender";

jest.mock("../../../modules/telephony");

const RESULT_OK = -1;
const RESULT_NO_SERVICE = 4;

const sendSms = jest.fn();

function sendText() {
  return smsSender.send("+12025550143", "I'll call back", 7);
}

beforeEach(() => {
  sendSms.mockReset();
  getTelephony.mockReturnValue({ sendSms });
});

it("sends on the given subscription", async () => {
  sendSms.mockResolvedValue({ partCount: 1, resultCodes: [RESULT_OK] });

  await sendText();

  expect(sendSms.mock.calls).toEqual([["+12025550143", "I'll call back", 7]]);
});

it("resolves when the radio confirms every part", async () => {
  sendSms.mockResolvedValue({ partCount: 2, resultCodes: [RESULT_OK, RESULT_OK] });

  expect(await sendText()).toBe("sent");
});

it.each([
  ["the first part fails", [RESULT_NO_SERVICE, RESULT_OK]],
  ["the second part fails", [RESULT_OK, RESULT_NO_SERVICE]],
  ["one part is confirmed and one times out", [RESULT_OK]],
  ["one part fails and one times out", [RESULT_NO_SERVICE]],
  ["both parts time out", []],
])("rejects a two-part text as unconfirmed when %s", async (_description, resultCodes) => {
  sendSms.mockResolvedValue({ partCount: 2, resultCodes });

  await expect(sendText()).rejects.toMatchObject({ name: "SmsSendError", code: "unconfirmed" });
});

it.each([
  [1, "generic_failure"],
  [2, "radio_off"],
  [4, "no_service"],
  [5, "limit_exceeded"],
  [100, "radio_off"],
  [116, "no_service"],
  [9999, "generic_failure"],
])("maps the result code %i on every part to %s", async (resultCode, code) => {
  sendSms.mockResolvedValue({ partCount: 2, resultCodes: [resultCode, resultCode] });

  await expect(sendText()).rejects.toMatchObject({ name: "SmsSendError", code });
});

it.each([
  ["ERR_SMS_PERMISSION_DENIED", "permission_denied"],
  ["ERR_SMS_REJECTED", "generic_failure"],
  ["ERR_UNEXPECTED", "unconfirmed"],
])("maps the native rejection %s to %s", async (nativeCode, code) => {
  sendSms.mockRejectedValue(Object.assign(new Error("sendSms failed"), { code: nativeCode }));

  await expect(sendText()).rejects.toMatchObject({ name: "SmsSendError", code });
});
