import { screen } from "@testing-library/react-native";

import { markAlertHandled } from "@/automation/actions/assistantActions";
import { CallType } from "@/domain/callLog";
import { DAY_MS, HOUR_MS } from "@/domain/time";

import { CALLER } from "../builders";
import { createOwnerPhone, waitForRuns, type TestPhone } from "../testPhone";
import { getLogRows, launchApp, pressControl, simulateEvent } from "./appDriver";

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
});

describe("a caller who called twice, days ago", () => {
  beforeEach(async () => {
    await phone.missCall(CALLER);
    await phone.advanceTime(HOUR_MS);
    await phone.missCall(CALLER);
    await phone.advanceTime(3 * DAY_MS);
    await phone.scheduler.runTask();
    await launchApp(phone);
    await pressControl(/^To call back: 1/);
  });

  it("has one row with the count of calls", () => {
    expect(screen.getByText("2 calls · Jan 7, 10:00 AM")).toBeOnTheScreen();
  });

  it("is dialled with Call", async () => {
    await pressControl("Call (202) 555-0143");

    expect(phone.externalApps.dialledNumbers).toEqual([CALLER]);
  });

  it("leaves the list with Done", async () => {
    await pressControl("Done with (202) 555-0143");

    expect(screen.getByText("All caught up")).toBeOnTheScreen();
  });

  it("returns to the list with Undo", async () => {
    await pressControl("Done with (202) 555-0143");
    await pressControl("Undo");

    expect(screen.getByText(/^2 calls/)).toBeOnTheScreen();
  });

  it("leaves the list after a connected outgoing call", async () => {
    await simulateEvent(() =>
      phone.endCall({ number: "2025550143", type: CallType.outgoing, durationSeconds: 40 }),
    );

    expect(screen.getByText("All caught up")).toBeOnTheScreen();
  });
});

describe("a call that the assistant has fetched", () => {
  let assistant: TestPhone;

  beforeEach(async () => {
    assistant = await phone.pairNewAssistant();
    await phone.advanceTime(HOUR_MS);
    await phone.missCall(CALLER);
    await assistant.openApp();
  });

  it("reads Received in the owner's log", async () => {
    await launchApp(phone, "/log");

    expect(getLogRows()[0]).toHaveTextContent(/Received/);
  });

  it("names the assistant in the owner's log once it is handled", async () => {
    await markAlertHandled(assistant.app, assistant.app.stores.receivedAlerts.getAll()[0]!);
    await waitForRuns();
    await launchApp(phone, "/log");

    expect(getLogRows()[0]).toHaveTextContent(/Handled by Front desk/);
  });
});
