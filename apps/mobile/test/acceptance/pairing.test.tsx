import { screen } from "@testing-library/react-native";

import { createPairingLink, formatPairingCode } from "@/domain/pairingCode";

import { buildContact, CALLER, OTHER_CALLER } from "../builders";
import { createAssistantPhone, createOwnerPhone, TestPhone } from "../testPhone";
import { fillField, getLogRows, launchApp, pressControl, simulateEvent } from "./appDriver";

let owner: TestPhone;
let assistant: TestPhone;

beforeEach(async () => {
  owner = await createOwnerPhone();
});

function getPairedToken() {
  return owner.app.stores.settings.get().assistantToken;
}

describe("the pairing form", () => {
  let code: string;

  beforeEach(async () => {
    assistant = await createAssistantPhone(new TestPhone(owner.clock, owner.pushGateway.relay));
    code = assistant.getPairingCode();
  });

  async function submitTypedCode() {
    await launchApp(owner, "/pairing");
    await fillField("Pairing code", code.toLowerCase());
    await fillField("Assistant's name", "Front desk");
    await fillField("Your name, as they'll see it", "Dr. Alvarez");
    await pressControl("Send test alert");
  }

  it("pairs by sending a test alert", async () => {
    await submitTypedCode();
    await assistant.openApp();

    expect(screen.getByText("Sees you as Dr. Alvarez")).toBeOnTheScreen();
    expect(assistant.app.stores.receivedAlerts.getAll()).toMatchObject([{ isTest: true }]);
  });

  it("does not recognise a revoked code, and saves no pairing", async () => {
    await assistant.pushGateway.getToken();
    await submitTypedCode();

    expect(screen.getByText("Code not recognised")).toBeOnTheScreen();
    expect(getPairedToken()).toBeNull();
  });

  it("says when the phone is offline, and saves no pairing", async () => {
    owner.setAirplaneMode(true);
    await submitTypedCode();

    expect(screen.getByText(/Check that you're online/)).toBeOnTheScreen();
    expect(getPairedToken()).toBeNull();
  });

  it("saves no pairing when it is discarded during the test alert", async () => {
    owner.pushGateway.delayMs = 5000;
    await submitTypedCode();
    await pressControl("Back");
    await pressControl("Discard");
    await simulateEvent(() => jest.advanceTimersByTimeAsync(5000));

    expect(getPairedToken()).toBeNull();
  });

  it("is only filled in by a link", async () => {
    await launchApp(owner, `/pairing?code=${code}`);

    expect(screen.getByLabelText("Pairing code")).toHaveDisplayValue(formatPairingCode(code));
    expect(getPairedToken()).toBeNull();
  });

  it("requires the owner's name", async () => {
    await launchApp(owner, `/pairing?code=${code}`);
    await fillField("Assistant's name", "Front desk");
    await pressControl("Send test alert");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter your name");
  });

  it("takes the code from a pasted message", async () => {
    owner.externalApps.clipboard = `My code: ${formatPairingCode(code)}, see you!`;
    await launchApp(owner, "/pairing");
    await pressControl("Paste");

    expect(screen.getByLabelText("Pairing code")).toHaveDisplayValue(formatPairingCode(code));
  });

  it("takes the code from a scanned QR code", async () => {
    await launchApp(owner, "/pairing");
    await pressControl("Scan");
    await simulateEvent(() => owner.qrScanner.scans.emit(createPairingLink(code)));

    expect(screen.getByLabelText("Pairing code")).toHaveDisplayValue(formatPairingCode(code));
  });
});

describe("a paired owner", () => {
  beforeEach(async () => {
    assistant = await owner.pairNewAssistant();
  });

  it("with the scope Unknown, alerts only about the unknown number", async () => {
    owner.contacts.savedContacts = [buildContact("Maya Okafor", OTHER_CALLER)];
    await launchApp(owner, "/pairing");
    await pressControl("Unknown", "radio");
    await simulateEvent(() => owner.missCall(OTHER_CALLER));
    await simulateEvent(() => owner.missCall(CALLER));

    expect(await assistant.fetchAlertedNumbers()).toEqual([CALLER]);
  });

  it("logs a private number as withheld, and tells the assistant nothing", async () => {
    await owner.addToList("private", CALLER);
    await launchApp(owner, "/log");
    await simulateEvent(() => owner.missCall(CALLER));

    expect(getLogRows()[0]).toHaveTextContent(/Sent.*Private.*Alert withheld/);
    expect(await assistant.fetchAlertedNumbers()).toEqual([]);
  });

  it("renames the assistant offline", async () => {
    owner.setAirplaneMode(true);
    await launchApp(owner, "/pairing");
    await pressControl("Change code or names");
    await fillField("Assistant's name", "Reception");
    await pressControl("Save");

    expect(screen.getByText("Reception")).toBeOnTheScreen();
  });

  it("stops alerting after Unpair", async () => {
    await launchApp(owner, "/pairing");
    await pressControl("Unpair");
    await pressControl("Unpair");
    await simulateEvent(() => owner.missCall(CALLER));

    expect(await assistant.fetchAlertedNumbers()).toEqual([]);
  });

  it("pairs again from Home after the code was revoked", async () => {
    const newCode = await assistant.pushGateway.getToken();
    await launchApp(owner);
    await pressControl("Pair again");
    await fillField("Pairing code", newCode);
    await pressControl("Send test alert");

    expect(screen.getByText("Paired")).toBeOnTheScreen();
  });
});
