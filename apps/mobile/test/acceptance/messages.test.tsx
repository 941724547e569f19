import { fireEvent, screen } from "@testing-library/react-native";

import { createOwnerPhone, type TestPhone } from "../testPhone";
import { fillField, launchApp, pressControl } from "./appDriver";

const KNOWN_FIELD = "Known-contact message";
const UNKNOWN_FIELD = "Unknown-number message";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
  await launchApp(phone);
  await pressControl("Messages");
});

it("rejects an empty message and saves nothing", async () => {
  const settingsBefore = phone.storage.items.get("settings");
  await fillField(KNOWN_FIELD, "A valid edit");
  await fillField(UNKNOWN_FIELD, "");
  await pressControl("Save");

  expect(screen.getByText("Message can't be empty")).toBeOnTheScreen();
  expect(phone.storage.items.get("settings")).toBe(settingsBefore);
});

it("confirms a save with a toast", async () => {
  await fillField(UNKNOWN_FIELD, "Back soon");
  await pressControl("Save");

  expect(screen.getByText("Messages saved")).toBeOnTheScreen();
});

it("counts characters and segments during typing", async () => {
  await fillField(UNKNOWN_FIELD, "a".repeat(161));

  expect(screen.getByText("161 / 480 · 2 SMS")).toBeOnTheScreen();
});

it("names the character that makes a message cost more than 3 SMS", async () => {
  await fillField(UNKNOWN_FIELD, `${"a".repeat(210)}🙂`);

  expect(screen.getByText(/special character 🙂 makes this 4 SMS/)).toBeOnTheScreen();
});

it("inserts the name placeholder at the cursor", async () => {
  await fillField(KNOWN_FIELD, "Hi !");
  fireEvent(screen.getByLabelText(KNOWN_FIELD), "selectionChange", {
    nativeEvent: { selection: { start: 3, end: 3 } },
  });
  await pressControl("Insert {name}");

  expect(screen.getByText("Hi Maya!")).toBeOnTheScreen();
});

describe("a failed save", () => {
  beforeEach(async () => {
    phone.storage.failsWrites = true;
    await fillField(UNKNOWN_FIELD, "Back soon");
    await pressControl("Save");
  });

  it("is shown", () => {
    expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
  });

  it("keeps the edit", () => {
    expect(screen.getByLabelText(UNKNOWN_FIELD)).toHaveDisplayValue("Back soon");
  });
});

describe("leaving with an unsaved edit", () => {
  beforeEach(async () => {
    await fillField(UNKNOWN_FIELD, "Back soon");
    await pressControl("Back");
  });

  it("keeps the edit on Keep editing", async () => {
    await pressControl("Keep editing");

    expect(screen.getByLabelText(UNKNOWN_FIELD)).toHaveDisplayValue("Back soon");
  });

  it("returns to Home on Discard", async () => {
    await pressControl("Discard");

    expect(screen.getByText("Active")).toBeOnTheScreen();
  });
});
