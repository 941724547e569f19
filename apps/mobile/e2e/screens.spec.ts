import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

import { PreviewPage } from "./previewPage";
import { SCREEN_STATES } from "./states";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../../screenshots");
const CAPTURES_SCREENSHOTS = process.env.CAPTURE_SCREENSHOTS === "1";
const VIEWPORTS = [
  { width: 412, height: 892 },
  { width: 320, height: 640 },
];
const ANIMATION_DURATION_MS = 500;
const MIN_TOUCH_SIZE = 48;

test.use({ viewport: VIEWPORTS[0], deviceScaleFactor: CAPTURES_SCREENSHOTS ? 2 : 1 });

async function openPreview(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 28, bottom: 16 } });
  await page.goto("/?relay=fake");
  const preview = new PreviewPage(page);
  await preview.getText("No account needed").waitFor();
  await preview.changePhone(({ phone }) => phone.clock.setTime(Date.parse("2027-01-07T14:41:00")));
  return preview;
}

async function findAccessibilityFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include("body > div")
    .withTags(["wcag2a", "wcag2aa"])
    // A phone's screen reader scrolls without keyboard focus.
    .disableRules("scrollable-region-focusable")
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function findSmallTouchTargets(page: Page) {
  return page
    .locator("body > div")
    .locator(
      "input, textarea, [role=button], [role=switch], [role=tab], [role=radio], [role=checkbox]",
    )
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.innerText),
      MIN_TOUCH_SIZE,
    );
}

for (const [name, expectedText, setUpState, expectedError] of SCREEN_STATES) {
  test(`${name} is accessible and logs no error`, async ({ page, colorScheme }) => {
    const errors: string[] = [];
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    page.on("pageerror", (error) => errors.push(error.message));

    const preview = await openPreview(page);
    await setUpState(preview);
    await expect(preview.getText(expectedText)).toBeVisible();

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      if (!CAPTURES_SCREENSHOTS) continue;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${colorScheme}-${viewport.width}`, `${name}.png`),
        style: "aside { display: none }",
      });
    }

    expect.soft(await findAccessibilityFaults(page)).toEqual([]);
    expect.soft(await findSmallTouchTargets(page)).toEqual([]);
    expect.soft(errors.filter((error) => !expectedError?.test(error))).toEqual([]);
  });
}
