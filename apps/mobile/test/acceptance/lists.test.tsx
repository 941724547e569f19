import { fireEvent, screen } from "@testing-library/react-native";

import { buildContact, CALLER, OTHER_CALLER } from "../builders";
import { createOwnerPhone, type TestPhone } from "../testPhone";
import { fillField, launchApp, pressControl, simulateEvent } from "./appDriver";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
});

function getListEntries() {
  return phone.app.stores.lists.getAll();
}

async function openAddForm(listLabel: string) {
  await launchApp(phone, "/lists");
  await pressControl(listLabel, "tab");
  await pressControl("Add");
}

async function addTypedNumber(listLabel: string, input: string) {
  await openAddForm(listLabel);
  await fillField("Phone number", input);
  await pressControl("Add");
}

it("gives a blocked number no text, alert or log entry", async () => {
  const assistant = await phone.pairNewAssistant();
  await addTypedNumber("Blocked", "(202) 555-0143");
  await simulateEvent(() => phone.missCall(CALLER));
  await pressControl("Log", "tab");

  expect(phone.smsSender.attempts).toEqual([]);
  expect(await assistant.fetchAlertedNumbers()).toEqual([]);
  expect(screen.getByText("No missed calls handled yet.")).toBeOnTheScreen();
});

it("asks for the area code of an incomplete number and stores nothing", async () => {
  await addTypedNumber("Private", "555-0143");

  expect(screen.getByText(/Include the area code/)).toBeOnTheScreen();
  expect(getListEntries()).toEqual([]);
});

it("accepts a number pasted with narrow no-break spaces", async () => {
  await addTypedNumber("Private", "+33\u202F6\u202F12\u202F34\u202F56\u202F78");

  expect(getListEntries()).toMatchObject([{ number: "+33612345678", list: "private" }]);
});

it("names a typed number that belongs to a contact", async () => {
  phone.contacts.savedContacts = [buildContact("Maya Okafor", CALLER)];
  await addTypedNumber("Whitelist", "202 555 0143");

  expect(screen.getByText("Maya Okafor")).toBeOnTheScreen();
});

it("blocks a short code from its log entry", async () => {
  await phone.missCall("72345");
  await launchApp(phone);
  await pressControl("72345");
  await pressControl("Add to list");
  await pressControl("Blocked");

  expect(getListEntries()).toMatchObject([{ number: "72345", list: "blocked" }]);
});

describe("a private number", () => {
  beforeEach(() => phone.addToList("private", CALLER));

  it("cannot be added to Private twice", async () => {
    await addTypedNumber("Private", "202 555 0143");

    expect(screen.getByText("Already in Private")).toBeOnTheScreen();
  });

  it("gets a warning that a move to the whitelist shares it", async () => {
    await addTypedNumber("Whitelist", "202 555 0143");
    expect(screen.getByText(/will be shared with your assistant/)).toBeOnTheScreen();
  });

  it("moves to the whitelist when the move is confirmed", async () => {
    await addTypedNumber("Whitelist", "202 555 0143");
    await pressControl("Move");

    expect(getListEntries()).toMatchObject([{ list: "whitelist" }]);
  });

  it("stays private when the move is cancelled", async () => {
    await addTypedNumber("Whitelist", "202 555 0143");
    await pressControl("Cancel");

    expect(getListEntries()).toMatchObject([{ list: "private" }]);
  });

  it("is deleted by the row's accessibility action", async () => {
    await launchApp(phone, "/lists?list=private");
    await simulateEvent(() =>
      fireEvent(screen.getByText("(202) 555-0143"), "accessibilityAction", {
        nativeEvent: { actionName: "delete" },
      }),
    );

    expect(screen.getByText("Nobody on your Private list")).toBeOnTheScreen();
  });

  it("is restored by Undo", async () => {
    const entriesBefore = getListEntries();
    await launchApp(phone, "/lists?list=private");
    await pressControl("Delete (202) 555-0143");
    await pressControl("Undo");

    expect(getListEntries()).toEqual(entriesBefore);
  });
});

describe("choosing from contacts", () => {
  async function pickContact(...numbers: string[]) {
    phone.contacts.pickedContact = buildContact("Maya Okafor", ...numbers);
    await openAddForm("Whitelist");
    await pressControl("Choose from contacts");
  }

  it("adds each distinct number with the contact's name", async () => {
    await pickContact(CALLER, "(202) 555-0143", OTHER_CALLER);
    await pressControl("Add 2 numbers");

    expect(screen.getAllByText("Maya Okafor")).toHaveLength(2);
  });

  it("leaves out a number that is deselected", async () => {
    await pickContact(CALLER, OTHER_CALLER);
    await pressControl("(202) 555-0143", "checkbox");
    await pressControl("Add 1 number");

    expect(getListEntries()).toMatchObject([{ number: OTHER_CALLER }]);
  });

  it("says that a contact has no number", async () => {
    await pickContact();

    expect(screen.getByText(/Maya Okafor has no full phone number/)).toBeOnTheScreen();
  });

  it("says that it needs contacts access", async () => {
    phone.permissions.setGranted("contacts", false);
    phone.permissions.requestResult = "denied";
    await pickContact(CALLER);

    expect(screen.getByText(/Allow contacts access/)).toBeOnTheScreen();
  });
});
