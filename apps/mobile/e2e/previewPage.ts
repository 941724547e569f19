import type { Page } from "@playwright/test";

import type { Preview } from "../dev/preview";

type Role = Parameters<Page["getByRole"]>[0];

/** Drives one phone of the preview. */
export class PreviewPage {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Locates visible text in the app or its dialog, but not in the simulator. */
  getText(text: string | RegExp) {
    return this.page.locator("body > div").getByText(text).filter({ visible: true }).last();
  }

  getSentTexts() {
    return this.page.getByRole("list", { name: "Sent texts" }).getByRole("listitem");
  }

  /** Presses the topmost control whose name starts with `name`. */
  async pressControl(name: string, role: Role = "button") {
    const pattern = new RegExp(`^${name.replace(/[()+{}]/g, "\\$&")}`);
    await this.page.locator("body > div").getByRole(role, { name: pattern }).last().click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByRole("textbox", { name: label }).fill(text);
  }

  /** Works also on a narrow window, where the simulator is hidden. */
  async pressSimulatorButton(name: string) {
    await this.page.locator("aside").getByText(name).dispatchEvent("click");
  }

  /** Runs `change` in the page, then lets the app notice. `change` cannot use outer variables. */
  async changePhone(change: (preview: Preview) => unknown) {
    const preview = await this.page.evaluateHandle(() => globalThis.preview);
    await preview.evaluate(change);
    await preview.evaluate(({ phone }) => phone.notifications.pushes.emit());
  }

  async startAsOwner() {
    await this.pressControl("I take the calls");
    for (const name of [
      "Phone state",
      "Call log",
      "Send SMS",
      "Contacts",
      "Notifications",
      "Call screening",
      "Do Not Disturb access",
    ]) {
      await this.pressControl(`Grant ${name}`);
    }
    await this.pressControl("Continue");
  }

  async startAutomation() {
    await this.startAsOwner();
    await this.pressControl("Automation", "switch");
    await this.getText("Missed calls get a text right away.").waitFor();
  }

  async loadOwnerSample() {
    await this.pressSimulatorButton("Load sample data");
    await this.getText("Maya Okafor").waitFor();
  }

  async submitPairingForm(code: string) {
    await this.fillField("Pairing code", code);
    await this.fillField("Assistant's name", "Front desk");
    await this.fillField("Your name", "Dr. Alvarez");
    await this.pressControl("Send test alert");
  }
}
