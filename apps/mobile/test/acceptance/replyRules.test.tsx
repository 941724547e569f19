import { screen } from "@testing-library/react-native";

import { CALLER } from "../builders";
import { PERSONAL_SIM, WORK_SIM } from "../fakes/fakeDevice";
import { createOwnerPhone, type TestPhone } from "../testPhone";
import { fillField, getLogRows, launchApp, pressControl, simulateEvent } from "./appDriver";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
});

async function getRowOfMissedCall(call: Parameters<TestPhone["endCall"]>[0]) {
  await simulateEvent(() => phone.endCall(call));
  await pressControl("Back");
  await pressControl("Log", "tab");
  return getLogRows()[0];
}

it("sends the after-hours message before the chosen start time", async () => {
  phone.timePicker = { pickTime: async () => 10 * 60 };
  await launchApp(phone, "/reply-rules");
  await pressControl("Reply hours", "switch");
  await pressControl(/^Thursday starts/);
  await pressControl("After-hours message");
  await fillField("After-hours message", "We open at ten");
  await pressControl("Save");
  await simulateEvent(() => phone.missCall(CALLER));

  expect(phone.smsSender.sentTexts).toMatchObject([{ text: "We open at ten" }]);
});

it("logs why a call on a closed day was skipped", async () => {
  await launchApp(phone, "/reply-rules");
  await pressControl("Reply hours", "switch");
  await pressControl("Thursday", "switch");
  await pressControl("Reply after hours", "switch");

  expect(await getRowOfMissedCall({ number: CALLER })).toHaveTextContent(
    /outside your reply hours/,
  );
});

it("logs why a call to a switched-off SIM was skipped", async () => {
  phone.device.simCards = [PERSONAL_SIM, WORK_SIM];
  await launchApp(phone, "/reply-rules");
  await pressControl("SIM 2", "switch");

  expect(await getRowOfMissedCall({ number: CALLER, subscriptionId: 7 })).toHaveTextContent(
    /Replies are off for the SIM/,
  );
});

it("logs why a call from Jamaica to a US phone was skipped", async () => {
  await launchApp(phone, "/reply-rules");
  await pressControl("Text unknown foreign numbers", "switch");

  expect(await getRowOfMissedCall({ number: "+18765550123" })).toHaveTextContent(
    /Unknown number from abroad/,
  );
});

it("has no SIM switch on a phone with one SIM", async () => {
  await launchApp(phone, "/reply-rules");

  expect(screen.queryByRole("switch", { name: "SIM 1" })).toBeNull();
});
