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

test("a reload keeps the entry and repeats no text", async ({ page }) => {
  await owner.getText(/^Sent$/).waitFor();
  await page.reload();

  await expect(owner.getText("(202) 555-0143")).toBeVisible();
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
