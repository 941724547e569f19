import { expect, test } from "@playwright/test";

import { PreviewPage } from "./previewPage";

let owner: PreviewPage;

test.beforeEach(async ({ page }) => {
  owner = new PreviewPage(page);
  await page.goto("/");
  await owner.startAutomation();
  await owner.pressSimulatorButton("Miss call");
});

test("a missed call gets a text and a log entry", async () => {
  await expect(owner.getSentTexts()).toHaveText([/\+12025550143 Sorry I missed your call/]);
  await expect(owner.getText("(202) 555-0143")).toBeVisible();
});

test("a reload repeats no text", async ({ page }) => {
  await owner.getText(/^Sent$/).waitFor();
  await page.reload();

  await owner.getText("(202) 555-0143").waitFor();
  await expect(owner.getSentTexts()).toHaveCount(1);
});

test("going back closes the entry's sheet and stays on the screen below", async ({ page }) => {
  await owner.pressControl("(202) 555-0143");
  await owner.getText("Text sent").waitFor();
  await page.goBack();

  await expect(owner.getText("Text sent")).toBeHidden();
  await expect(owner.getText("Active")).toBeVisible();
});

test("a swipe reveals a list entry's Delete button", async ({ page }) => {
  await owner.loadOwnerSample();
  await owner.pressControl("Lists", "tab");
  const row = (await owner.getText("Hillside School").boundingBox())!;
  await page.mouse.move(row.x + 200, row.y);
  await page.mouse.down();
  await page.mouse.move(row.x + 40, row.y, { steps: 12 });
  await page.mouse.up();
  await owner.pressControl("Delete Hillside School");

  await expect(owner.getText("Hillside School removed")).toBeVisible();
});

test("a double tap on Done closes one callback", async ({ page }) => {
  await owner.changePhone(({ phone }) => phone.missCall("+13125550110"));
  await owner.pressControl("To call back: 2");
  await page.getByRole("button", { name: "Done with (312)" }).dblclick({ delay: 40 });
  await owner.getText("marked as done").waitFor();

  await expect(page.getByRole("button", { name: "Done with (202)" })).toBeVisible();
});

test("icons have the chosen dark theme's colours after a restart", async ({ page }) => {
  await owner.pressControl("Settings", "tab");
  await owner.pressControl("Dark", "radio");
  await page.reload();

  const tabIcon = page.getByRole("tab", { name: "Settings" }).locator("[aria-hidden]");
  await expect(tabIcon).toHaveCSS("color", "rgb(138, 166, 255)");
});

test("switching from assistant to owner opens Permissions", async () => {
  for (const expectedTab of ["Log", "Alerts"]) {
    await owner.pressControl(expectedTab, "tab");
    await owner.pressControl("Settings", "tab");
    await owner.pressControl("Switch mode");
    await owner.pressControl("Erase and switch");
  }

  await expect(owner.getText("Needed to reply")).toBeVisible();
});
