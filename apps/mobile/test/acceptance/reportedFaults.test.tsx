// Faults that users have reported against other auto-reply apps.
import { screen } from "@testing-library/react-native";

import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/domain/time";

import { buildContact, CALLER, createCallerNumber, OTHER_CALLER, START_TIME } from "../builders";
import { PERSONAL_SIM, WORK_SIM } from "../fakes/fakeDevice";
import { HIDDEN_CALLER } from "../fakes/fakePhone";
import { createOwnerPhone, type TestPhone } from "../testPhone";
import { getLogRows, launchApp, pressControl, simulateEvent } from "./appDriver";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
});

function showLog() {
  return launchApp(phone, "/log");
}

it("gives one text, entry and alert for two triggers 40 ms apart", async () => {
  const assistant = await phone.pairNewAssistant();
  await showLog();
  await simulateEvent(() => {
    phone.smsSender.resultPromise = new Promise((resolve) => setTimeout(resolve, 100));
    void phone.missCall(CALLER);
    setTimeout(() => void phone.scheduler.runTask(), 40);
  });

  expect(phone.getTextedNumbers()).toEqual([CALLER]);
  expect(getLogRows()).toHaveLength(1);
  expect(await assistant.fetchAlertedNumbers()).toEqual([CALLER]);
});

it("keeps the duplicate window across a restart", async () => {
  await phone.missCall(CALLER);
  await phone.advanceTime(6 * MINUTE_MS);
  phone.restartApp();
  await phone.missCall(CALLER);
  await phone.advanceTime(6 * MINUTE_MS);
  await phone.missCall(CALLER);
  await showLog();

  expect(getLogRows()[0]).toHaveTextContent(/9:12 AM.*Sent/);
  expect(getLogRows()[1]).toHaveTextContent(/9:06 AM.*Repeat call/);
  expect(getLogRows()[2]).toHaveTextContent(/9:00 AM.*Sent/);
});

it("replays none of 40 earlier calls after switching on and rebooting", async () => {
  await phone.changeSettings({ automationOn: false });
  for (let index = 0; index < 40; index += 1) await phone.missCall(createCallerNumber(index));
  await phone.switchAutomationOn();
  await phone.rebootPhone();
  await showLog();

  expect(phone.getTextedNumbers()).toEqual([]);
  expect(screen.getByText("No missed calls handled yet.")).toBeOnTheScreen();
});

it("runs a retry once after a reboot, with the app closed", async () => {
  phone.setAirplaneMode(true);
  await phone.missCall(CALLER);
  await phone.advanceTime(30 * SECOND_MS);
  phone.setAirplaneMode(false);
  await phone.rebootPhone();
  await phone.advanceTime(HOUR_MS);
  expect(phone.getTextedNumbers()).toEqual([CALLER]);
  await showLog();

  expect(getLogRows()[0]).toHaveTextContent(/Sent/);
});

it("texts only the caller who was missed during another call", async () => {
  await phone.advanceTime(MINUTE_MS);
  await phone.missCall(OTHER_CALLER);
  await phone.endCall({ number: CALLER, type: 1, startedAt: START_TIME });
  await showLog();

  expect(phone.getTextedNumbers()).toEqual([OTHER_CALLER]);
  expect(getLogRows()).toHaveLength(1);
});

it("texts a rejected call, but not voicemail, blocked or answered-elsewhere rows", async () => {
  for (const type of [5, 4, 6, 7]) await phone.endCall({ number: createCallerNumber(type), type });
  await showLog();

  expect(phone.getTextedNumbers()).toEqual([createCallerNumber(5)]);
  expect(getLogRows()).toHaveLength(1);
});

it("ignores a missed call that a VoIP app logged", async () => {
  await phone.endCall({ number: CALLER, accountPackage: "com.example.voip", subscriptionId: null });
  await showLog();

  expect(screen.getByText("No missed calls handled yet.")).toBeOnTheScreen();
});

it("uses the called SIM for a text and its retries", async () => {
  phone.device.simCards = [PERSONAL_SIM, WORK_SIM];
  phone.smsSender.errorCode = "no_service";
  await showLog();
  await simulateEvent(() => phone.endCall({ number: CALLER, subscriptionId: 7 }));
  await simulateEvent(() => phone.advanceTime(HOUR_MS));

  expect(phone.smsSender.attempts.map((sms) => sms.subscriptionId)).toEqual([7, 7, 7]);
});

it("recognises a contact whose number is saved in another format", async () => {
  phone.contacts.savedContacts = [buildContact("Maya Okafor", "(202) 555-0143")];
  await phone.missCall("+12025550143");
  await showLog();

  expect(getLogRows()[0]).toHaveTextContent(/Maya Okafor/);
});

it("recognises a repeat call whose caller ID has another format", async () => {
  await phone.missCall("+12025550143");
  await phone.missCall("2025550143");
  await showLog();

  expect(screen.getByText("Repeat call")).toBeOnTheScreen();
});

it("reads a caller's number in the country of the call", async () => {
  phone.device.localeRegion = "BE";
  phone.device.simCards = [{ ...PERSONAL_SIM, region: null }];
  await phone.endCall({ number: "0491 570 156", region: "AU" });
  await showLog();

  expect(phone.getTextedNumbers()).toEqual(["+61491570156"]);
  expect(getLogRows()[0]).toHaveTextContent(/\+61 491 570 156/);
});

it("recognises a contact who was saved a minute before calling", async () => {
  await showLog();
  await simulateEvent(async () => {
    await phone.missCall(OTHER_CALLER);
    phone.contacts.savedContacts = [buildContact("Maya Okafor", CALLER)];
    await phone.advanceTime(MINUTE_MS);
    await phone.missCall(CALLER);
  });

  expect(screen.getByText("Maya Okafor")).toBeOnTheScreen();
});

it("logs each hidden caller without texting the previous caller", async () => {
  await phone.missCall(CALLER);
  await phone.advanceTime(MINUTE_MS);
  await phone.endCall({ ...HIDDEN_CALLER, startedAt: START_TIME + SECOND_MS });
  await phone.endCall(HIDDEN_CALLER);
  await showLog();

  expect(screen.getAllByText("No number to text")).toHaveLength(2);
  expect(phone.getTextedNumbers()).toEqual([CALLER]);
});

it.each(["72345", "+19005550123"])(
  "logs the costly number %s without texting it",
  async (number) => {
    await phone.missCall(number);
    await showLog();

    expect(getLogRows()[0]).toHaveTextContent(/may cost extra/);
    expect(phone.smsSender.attempts).toEqual([]);
  },
);

it("neither reports nor retries a text of which only a part was confirmed", async () => {
  phone.smsSender.errorCode = "unconfirmed";
  await phone.missCall(CALLER);
  await phone.advanceTime(HOUR_MS);
  await showLog();
  await pressControl("(202) 555-0143");

  expect(
    screen.getByText("Couldn't confirm that this text was sent · tried once"),
  ).toBeOnTheScreen();
});

it.each(["José", "Zoë"])("sends a 90-character text to %s whole", async (name) => {
  const padding = ".".repeat(90 - name.length);
  phone.contacts.savedContacts = [buildContact(name, CALLER)];
  await phone.changeSettings({ knownMessage: `{name}${padding}` });
  await showLog();
  await simulateEvent(() => phone.missCall(CALLER));

  expect(phone.smsSender.sentTexts).toMatchObject([{ text: name + padding }]);
});
