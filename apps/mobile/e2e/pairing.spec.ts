import { expect, test } from "@playwright/test";

import { PreviewPage } from "./previewPage";

const PAIRING_CODE = /^\w{4}(-\w{4}){3}$/;

let owner: PreviewPage;
let assistant: PreviewPage;

test.beforeEach(async ({ page, context }) => {
  assistant = new PreviewPage(await context.newPage());
  await assistant.page.goto("/?phone=2");
  await assistant.pressControl("I'm the assistant");
  const code = await assistant.getText(PAIRING_CODE).innerText();

  owner = new PreviewPage(page);
  await page.goto("/");
  await owner.startAutomation();
  await owner.pressControl("Assistant");
  await owner.submitPairingForm(code);
  await owner.getText("Sees you as Dr. Alvarez").waitFor();
  await owner.pressControl("Back");
});

test("a missed call reaches the paired assistant through the server", async () => {
  await owner.pressSimulatorButton("Miss call");

  await expect(assistant.getText("(202) 555-0143")).toBeVisible();
  await expect(assistant.getText("For Dr. Alvarez")).toBeVisible();
});

test("marking an alert as handled closes the owner's callback", async () => {
  await owner.pressSimulatorButton("Miss call");
  await owner.pressControl("To call back: 1");
  await expect(owner.getText("(202) 555-0143")).toBeVisible();

  await assistant.pressControl("(202) 555-0143");
  await assistant.pressControl("Mark as handled");

  await expect(owner.getText("Nobody is waiting")).toBeVisible();
});

test("a new code revokes the owner's pairing", async () => {
  await assistant.pressControl("Settings", "tab");
  await assistant.pressControl("Pairing code");
  await assistant.pressControl("New code");
  await assistant.pressControl("Get new code");

  await expect(owner.getText("Front desk isn't getting alerts")).toBeVisible();
});

test("the server refuses the code of an assistant who has reset their data", async () => {
  await assistant.pressControl("Settings", "tab");
  await assistant.pressControl("Reset all data");
  await assistant.pressControl("Erase everything");

  await expect(owner.getText("Front desk isn't getting alerts")).toBeVisible();
});
