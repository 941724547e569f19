import {
  changePhone,
  fillField,
  loadOwnerSample,
  pressButton,
  revokePermission,
  runSteps,
  selectTab,
  startAsOwner,
  toggleSwitch,
  type ScreenState,
  type Step,
} from "./screenState";

const openEmptyLists = runSteps(startAsOwner, selectTab("Lists"));
const openFilledLists = runSteps(loadOwnerSample, selectTab("Lists"));
const openAddForm = runSteps(openFilledLists, pressButton("Add"));
const openDnd = runSteps(loadOwnerSample, pressButton("Do Not Disturb"));
const enableDnd = runSteps(openDnd, toggleSwitch("Do Not Disturb"));

function addNumber(input: string): Step {
  return runSteps(openAddForm, fillField("Phone number", input), pressButton("Add"));
}

function pickContact(name: string): Step {
  return runSteps(openAddForm, pressButton("Choose from contacts"), async ({ page }) => {
    await page.getByLabel("Choose a contact").selectOption(name);
    await page.getByRole("button", { name: "OK" }).click();
  });
}

export const LIST_STATES: ScreenState[] = [
  ["lists-whitelist-empty", "Nobody on your whitelist", openEmptyLists],
  [
    "lists-private-empty",
    "Nobody on your Private list",
    runSteps(openEmptyLists, selectTab("Private")),
  ],
  ["lists-blocked-empty", "No blocked numbers", runSteps(openEmptyLists, selectTab("Blocked"))],
  [
    "lists-whitelist-filled",
    "Hillside School",
    runSteps(openFilledLists, pressButton("Hillside School")),
  ],
  ["lists-private-filled", "(415) 555-0121", runSteps(openFilledLists, selectTab("Private"))],
  ["lists-blocked-filled", "(800) 555-0199", runSteps(openFilledLists, selectTab("Blocked"))],
  [
    "lists-undo",
    "Hillside School removed",
    runSteps(openFilledLists, pressButton("Hillside School"), pressButton("Delete Hillside")),
  ],
  [
    "lists-typed-number",
    "Add to Whitelist",
    runSteps(openAddForm, fillField("Phone number", "(202) 555-0143")),
  ],
  ["lists-invalid-number", "Include the area code", addNumber("555-0143")],
  ["lists-already-listed", "Already in Whitelist", addNumber("415 555 0188")],
  ["lists-move", "Move to Whitelist?", addNumber("415 555 0121")],
  ["lists-contact-several-numbers", "Add 3 numbers", pickContact("Priya Raman")],
  ["lists-contact-no-number", "has no full phone number", pickContact("Sam Emailonly")],
  [
    "lists-no-contacts-access",
    "Allow contacts access",
    runSteps(
      openAddForm,
      revokePermission("Contacts"),
      changePhone(({ phone }) => (phone.permissions.requestResult = "denied")),
      pressButton("Choose from contacts"),
    ),
  ],

  ["dnd-off", "Switch on to silence", openDnd],
  ["dnd-on", "Only your whitelist rings.", enableDnd],
  [
    "dnd-role-missing",
    "Missing permission: Call screening",
    runSteps(openDnd, revokePermission("Call screening")),
  ],
  [
    "dnd-contacts-missing",
    "Missing permission: Contacts",
    runSteps(enableDnd, revokePermission("Contacts")),
  ],
  [
    "dnd-empty-whitelist",
    "Your whitelist is empty",
    runSteps(startAsOwner, pressButton("Do Not Disturb"), toggleSwitch("Do Not Disturb")),
  ],
  [
    "dnd-system-mode",
    "Your phone's own Do Not Disturb",
    runSteps(
      enableDnd,
      changePhone(({ phone }) => (phone.callScreening.systemCallFilter = "nobody")),
    ),
  ],
  [
    "dnd-emergency",
    "After your emergency call",
    runSteps(
      enableDnd,
      changePhone(({ phone }) => phone.callScreening.recordEmergencyCall(phone.clock.now())),
    ),
  ],
];
