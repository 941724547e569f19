import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { formatPairingCode, parsePairingCode } from "@/domain/pairingCode";

import { buildAlert, CALLER } from "../builders";
import { createAssistantPhone, type TestPhone } from "../testPhone";
import { launchApp, pressControl, simulateEvent } from "./appDriver";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createAssistantPhone();
});

function queueAlert(overrides = {}) {
  const alert = buildAlert({ name: "Maya Okafor", ...overrides });
  phone.pushGateway.relay.queueAlert(phone.getPairingCode(), alert);
  return alert;
}

it("lists the three alerts that arrived while the app was closed", async () => {
  for (const name of ["Maya", "Daniel", "Priya"]) queueAlert({ name });
  await launchApp(phone);

  expect(screen.getAllByText("For Dr. Alvarez · 9:00 AM")).toHaveLength(3);
});

it("opens the alert of the notification that launched the app", async () => {
  phone.notifications.launchTarget = { kind: "alert", id: queueAlert().id };
  await launchApp(phone);

  expect(screen.getByText("Mark as handled")).toBeOnTheScreen();
});

it("says that it is offline instead of connected", async () => {
  phone.setAirplaneMode(true);
  await launchApp(phone);

  expect(screen.getByText(/connect/i)).toHaveTextContent(/can't connect/);
});

it("says that notifications are off", async () => {
  phone.permissions.setGranted("notifications", false);
  await launchApp(phone);

  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
});

it("says that a phone without a push token gets no notifications", async () => {
  jest.spyOn(phone.pushGateway, "syncPushToken").mockRejectedValue(new Error("No push token"));
  await launchApp(phone);

  expect(screen.getByText(/can't get notifications/)).toBeOnTheScreen();
});

it("asks to share the new code after the relay has deleted the device", async () => {
  phone.pushGateway.relay.registrations.clear();
  await launchApp(phone);

  expect(screen.getByText(/Share this new one/)).toBeOnTheScreen();
});

it("asks before calling a premium-rate number", async () => {
  queueAlert({ number: "+19005550123" });
  await launchApp(phone);
  await pressControl("Maya Okafor");
  await pressControl("Call");

  expect(screen.getByText("This number may cost extra")).toBeOnTheScreen();
  expect(phone.externalApps.dialledNumbers).toEqual([]);
});

describe("the open app", () => {
  beforeEach(() => launchApp(phone));

  it("shares a message that holds the code", async () => {
    await pressControl("Share code");

    expect(phone.externalApps.sharedTexts.map(parsePairingCode)).toEqual([
      { code: phone.getPairingCode() },
    ]);
  });

  it("copies the code", async () => {
    await pressControl("Copy");

    expect(phone.externalApps.clipboard).toBe(formatPairingCode(phone.getPairingCode()));
  });

  it("revokes the old code on New code", async () => {
    const oldCode = phone.getPairingCode();
    await pressControl("New code");
    await pressControl("Get new code");

    expect(() => phone.pushGateway.relay.getRegistration(oldCode)).toThrow("The token is unknown");
  });

  it.each([
    ["a push", () => phone.notifications.pushes.emit()],
    ["a reconnection", () => phone.setAirplaneMode(false)],
    ["a pull to refresh", () => fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh")],
  ])("fetches alerts on %s", async (_description, triggerSync) => {
    queueAlert();
    await simulateEvent(triggerSync);

    expect(screen.getByText("Maya Okafor")).toBeOnTheScreen();
  });

  it("fetches and opens the alert of a tapped notification", async () => {
    const { id } = queueAlert();
    await simulateEvent(() => phone.notifications.taps.emit({ kind: "alert", id }));

    expect(screen.getByText(/Called Dr. Alvarez today at 9:00 AM/)).toBeOnTheScreen();
  });
});

describe("an opened alert", () => {
  beforeEach(async () => {
    queueAlert();
    await launchApp(phone);
    await pressControl("New");
  });

  it("loses its unread mark", () => {
    expect(screen.queryByText("New", { includeHiddenElements: true })).toBeNull();
  });

  it("opens the dialer", async () => {
    await pressControl("Call");

    expect(phone.externalApps.dialledNumbers).toEqual([CALLER]);
  });

  it("opens the messenger", async () => {
    await pressControl("Text");

    expect(phone.externalApps.messagedNumbers).toEqual([CALLER]);
  });

  it("can be marked as handled offline", async () => {
    phone.setAirplaneMode(true);
    await pressControl("Mark as handled");

    expect(screen.getByText(/Dr. Alvarez will see that once/)).toBeOnTheScreen();
  });
});
