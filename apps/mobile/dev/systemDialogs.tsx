import type { ReactElement } from "react";
import { createRoot } from "react-dom/client";

import type { Contact } from "@/domain/contact";
import { formatMinuteOfDay } from "@/i18n/format";

/** Resolves with the value of `field`, which must be named "value", or `null` on Cancel. */
function promptForValue(title: string, field: ReactElement): Promise<string | null> {
  const dialog = document.body.appendChild(document.createElement("dialog"));
  const root = createRoot(dialog);
  root.render(
    <form method="dialog">
      <label>
        {title}
        {field}
      </label>
      <button value="ok">OK</button>
      <button formNoValidate>Cancel</button>
    </form>,
  );
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      const value = dialog.querySelector<HTMLInputElement>("[name=value]")?.value ?? null;
      resolve(dialog.returnValue === "ok" ? value : null);
      root.unmount();
      dialog.remove();
    });
  });
}

export async function pickContact(contacts: readonly Contact[]): Promise<Contact | null> {
  const name = await promptForValue(
    "Choose a contact",
    <select name="value">
      {contacts.map((contact) => (
        <option key={contact.name}>{contact.name}</option>
      ))}
    </select>,
  );
  return contacts.find((contact) => contact.name === name) ?? null;
}

export async function pickTime(initialMinute: number): Promise<number | null> {
  const time = await promptForValue(
    "Choose a time",
    <input
      name="value"
      type="time"
      required
      defaultValue={formatMinuteOfDay(initialMinute, true)}
    />,
  );
  if (time === null) return null;
  const [hours, minutes] = time.split(":");
  return Number(hours) * 60 + Number(minutes);
}
