import { expect } from "@playwright/test";

import type { PreviewPage } from "../previewPage";

export type Step = (preview: PreviewPage) => Promise<unknown>;

/** `expectedError` matches the report of a failure that the state's own set-up causes. */
export type ScreenState = [
  name: string,
  expectedText: string | RegExp,
  setUp: Step,
  expectedError?: RegExp,
];

export function runSteps(...steps: Step[]): Step {
  return async (preview) => {
    for (const step of steps) await step(preview);
  };
}

export const startAsOwner: Step = (preview) => preview.startAsOwner();
export const startAutomation: Step = (preview) => preview.startAutomation();
export const loadOwnerSample: Step = (preview) => preview.loadOwnerSample();
export const reloadPage: Step = (preview) => preview.page.reload();

export function pressButton(name: string): Step {
  return (preview) => preview.pressControl(name);
}

/** Waits for the sheet to open, because an earlier click would scroll the page to reach it. */
export function pressSheetButton(name: string): Step {
  return runSteps(
    (preview) => expect(preview.getText(name)).toBeInViewport({ ratio: 1 }),
    pressButton(name),
  );
}

export function selectTab(name: string): Step {
  return (preview) => preview.pressControl(name, "tab");
}

export function selectOption(name: string): Step {
  return (preview) => preview.pressControl(name, "radio");
}

export function toggleSwitch(name: string): Step {
  return (preview) => preview.pressControl(name, "switch");
}

export function fillField(label: string, text: string): Step {
  return (preview) => preview.fillField(label, text);
}

export function scrollToText(text: string): Step {
  return (preview) => preview.getText(text).scrollIntoViewIfNeeded();
}

export function changePhone(change: Parameters<PreviewPage["changePhone"]>[0]): Step {
  return (preview) => preview.changePhone(change);
}

export function revokePermission(label: string): Step {
  return ({ page }) =>
    page.locator("aside :checked").and(page.getByLabel(label)).dispatchEvent("click");
}

export const takeRelayOffline = changePhone(
  ({ phone }) => Object.assign(phone.pushGateway, { isOffline: true }).isOffline,
);
export const delayRelay = changePhone(
  ({ phone }) => Object.assign(phone.pushGateway, { delayMs: 60_000 }).delayMs,
);

/** Pairs from Home with a new assistant on the fake relay, and stays on the pairing screen. */
export const pairAssistant: Step = async (preview) => {
  const code = await preview.page.evaluate(() => globalThis.preview.phone.pushGateway.getToken());
  await preview.pressControl("Assistant");
  await preview.submitPairingForm(code);
  await preview.getText("Sees you as").waitFor();
};

export const loadPairedSample = runSteps(
  startAsOwner,
  pairAssistant,
  pressButton("Back"),
  loadOwnerSample,
  scrollToText("Active"),
);
