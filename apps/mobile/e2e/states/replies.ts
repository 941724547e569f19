import {
  changePhone,
  fillField,
  pressButton,
  runSteps,
  scrollToText,
  startAsOwner,
  toggleSwitch,
  type ScreenState,
  type Step,
} from "./screenState";

const openMessages = runSteps(startAsOwner, pressButton("Messages"));
const editMessage = runSteps(
  openMessages,
  fillField(
    "Known-contact message",
    "Hi {name}, I'm with a patient. I'll call you within the hour.",
  ),
);
const openReplyRules = runSteps(startAsOwner, pressButton("Reply rules"));
const enableReplyHours = runSteps(openReplyRules, toggleSwitch("Reply hours"));

const endFridayAfterMidnight: Step = async (preview) => {
  await preview.pressControl("Friday ends");
  await preview.page.getByLabel("Choose a time").fill("02:00");
  await preview.page.getByRole("button", { name: "OK" }).click();
};

export const REPLY_STATES: ScreenState[] = [
  ["messages-unchanged", "73 / 480 · 1 SMS", openMessages],
  ["messages-edited", "Hi Maya, I'm with a patient", editMessage],
  [
    "messages-empty",
    "Message can't be empty",
    runSteps(openMessages, fillField("Unknown-number message", ""), pressButton("Save")),
  ],
  [
    "messages-too-long",
    "longer than 480",
    runSteps(openMessages, fillField("Known-contact message", "Sorry I missed you. ".repeat(25))),
  ],
  [
    "messages-many-segments",
    "This goes out as 4 SMS",
    runSteps(
      openMessages,
      fillField("Known-contact message", `${"Sorry I missed you. ".repeat(11)}🙂`),
    ),
  ],
  ["messages-saved", "Messages saved", runSteps(editMessage, pressButton("Save"))],
  [
    "messages-save-failed",
    "Couldn't save that",
    runSteps(
      editMessage,
      changePhone(({ phone }) => (phone.storage.failsWrites = true)),
      pressButton("Save"),
    ),
    /failsWrites/,
  ],
  ["messages-discard", "Discard your changes?", runSteps(editMessage, pressButton("Back"))],

  ["rules-default", "Same replies at any hour", openReplyRules],
  ["rules-hours", "Ends on Saturday", runSteps(enableReplyHours, endFridayAfterMidnight)],
  [
    "rules-dual-sim",
    "SIM 2",
    runSteps(
      enableReplyHours,
      (preview) => preview.pressSimulatorButton("Second SIM"),
      toggleSwitch("SIM 2"),
      scrollToText("Contacts abroad"),
    ),
  ],
  [
    "rules-after-hours-message",
    "Insert {name}",
    runSteps(enableReplyHours, pressButton("After-hours message")),
  ],
];
