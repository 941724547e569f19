import { PERSONAL_SIM, WORK_SIM } from "@test/fakes/fakeDevice";
import type { FakePhone } from "@test/fakes/fakePhone";
import dayjs from "dayjs";
import type { ReactElement } from "react";

import { requestRun } from "@/automation/processPendingWork";
import { PERMISSION_NAMES } from "@/domain/permissions";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/domain/time";
import { translate } from "@/i18n";

import type { Preview } from "../preview";

const CLOCK_STEPS_MS = {
  "+1 min": MINUTE_MS,
  "+5 min": 5 * MINUTE_MS,
  "+1 hour": HOUR_MS,
  "+1 day": DAY_MS,
};

type PhoneSwitch = [label: string, isOn: boolean, setOn: (isOn: boolean) => void];

function getConditionSwitches(phone: FakePhone): PhoneSwitch[] {
  const { callScreening, device, permissions, storage } = phone;
  const { powerStatus } = device;
  return [
    ["Airplane mode", phone.isAirplaneModeOn, (isOn) => phone.setAirplaneMode(isOn)],
    [
      "Second SIM",
      device.simCards.length > 1,
      (isOn) => (device.simCards = isOn ? [PERSONAL_SIM, WORK_SIM] : [PERSONAL_SIM]),
    ],
    [
      "Battery restricted",
      powerStatus.batteryUse === "restricted",
      (isOn) =>
        (device.powerStatus = { ...powerStatus, batteryUse: isOn ? "restricted" : "unrestricted" }),
    ],
    [
      "Hibernation allowed",
      powerStatus.canHibernate,
      (canHibernate) => (device.powerStatus = { ...powerStatus, canHibernate }),
    ],
    [
      "System Do Not Disturb",
      callScreening.systemCallFilter === "nobody",
      (isOn) => (callScreening.systemCallFilter = isOn ? "nobody" : "everyone"),
    ],
    ["Storage full", storage.failsWrites, (isOn) => (storage.failsWrites = isOn)],
    [
      "Permission dialogs blocked",
      permissions.requestResult === "blocked",
      (isOn) => (permissions.requestResult = isOn ? "blocked" : "granted"),
    ],
  ];
}

function getPermissionSwitches({ permissions }: FakePhone): PhoneSwitch[] {
  return PERMISSION_NAMES.map((name) => [
    translate(`permissions.names.${name}`),
    permissions.granted.includes(name),
    (isOn) => permissions.setGranted(name, isOn),
  ]);
}

/** After each change the app runs, as it does when the user returns from the system settings. */
export function PhoneControls({ phone, app }: Preview): ReactElement {
  "use no memo";
  const switchGroups = {
    Phone: getConditionSwitches(phone),
    Permissions: getPermissionSwitches(phone),
  };
  return (
    <>
      <section>
        <h2>Clock · {dayjs(phone.clock.now()).format("ddd MMM D, HH:mm")}</h2>
        <div className="controls">
          {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
            <button
              key={label}
              onClick={() => void phone.advanceTime(durationMs).then(() => requestRun(app))}
            >
              {label}
            </button>
          ))}
        </div>
      </section>
      {Object.entries(switchGroups).map(([title, switches]) => (
        <section key={title} onChange={() => requestRun(app)}>
          <h2>{title}</h2>
          <div className="switches">
            {switches.map(([label, isOn, setOn]) => (
              <label key={label}>
                <input
                  type="checkbox"
                  checked={isOn}
                  onChange={(event) => setOn(event.target.checked)}
                />
                {label}
              </label>
            ))}
          </div>
        </section>
      ))}
    </>
  );
}
