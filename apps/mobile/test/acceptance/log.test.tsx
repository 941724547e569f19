import { screen } from "@testing-library/react-native";

import { HOUR_MS, MINUTE_MS, toTimestamp } from "@/domain/time";

import { buildContact, buildLogEntry, CALLER, OTHER_CALLER, START_TIME } from "../builders";
import { createOwnerPhone, type TestPhone } from "../testPhone";
import { fillField, getLogRows, launchApp, pressControl, simulateEvent } from "./appDriver";

const mockRenderedRowIds: string[] = [];

jest.mock("@/screens/log/LogRow", () => ({
  LogRow(props: { id: string }) {
    mockRenderedRowIds.push(props.id);
    return jest.requireActual("@/screens/log/LogRow").LogRow(props);
  },
}));

let phone: TestPhone;

beforeEach(async () => {
  phone = await createOwnerPhone();
});

describe("a log with a sent and a failed text", () => {
  beforeEach(async () => {
    phone.contacts.savedContacts = [buildContact("=Maya Okafor", OTHER_CALLER)];
    await phone.missCall(OTHER_CALLER);
    await phone.advanceTime(MINUTE_MS);
    phone.smsSender.errorCode = "no_service";
    await phone.missCall(CALLER);
    await launchApp(phone, "/log");
  });

  it("filters by status", async () => {
    await pressControl("Failed (1)", "radio");

    expect(screen.getByTestId("log-row")).toHaveTextContent(/\(202\) 555-0143/);
  });

  it("drops its filter when See all opens it", async () => {
    await pressControl("Skipped", "radio");
    await pressControl("Home", "tab");
    await pressControl("See all");

    expect(getLogRows()).toHaveLength(2);
  });

  it("searches by name", async () => {
    await pressControl("Search");
    await fillField("Search", "okaf");

    expect(screen.getByTestId("log-row")).toHaveTextContent(/Maya Okafor/);
  });

  it("offers all calls when none matches", async () => {
    await pressControl("Skipped", "radio");
    await pressControl("Show all calls");

    expect(getLogRows()).toHaveLength(2);
  });

  it("exports names and numbers as spreadsheet text", async () => {
    await pressControl("More options");
    await pressControl("Export as CSV");

    expect(phone.externalApps.sharedFile?.contents).toContain(
      `"2027-01-07 09:00:00","'=Maya Okafor","'+14155550188"`,
    );
  });

  it("is empty after Clear log is confirmed", async () => {
    await pressControl("More options");
    await pressControl("Clear log");
    await pressControl("Clear");

    expect(screen.getByText("No missed calls handled yet.")).toBeOnTheScreen();
  });

  it("is unchanged after Clear log is cancelled", async () => {
    await pressControl("More options");
    await pressControl("Clear log");
    await pressControl("Cancel");

    expect(phone.getEntries()).toHaveLength(2);
  });

  it("is charted by day on Home", async () => {
    await pressControl("Home", "tab");

    expect(screen.getByLabelText(/Jan 6: 0 calls, Jan 7: 2 calls$/)).toBeOnTheScreen();
  });
});

it("follows the phone's 24-hour setting", async () => {
  phone.device.hourCycle = 24;
  await phone.advanceTime(6 * HOUR_MS);
  await phone.missCall(CALLER);
  await launchApp(phone, "/log");

  expect(screen.getByText("15:00")).toBeOnTheScreen();
});

describe("a log with 5,000 entries", () => {
  const entries = Array.from({ length: 5000 }, (_, index) =>
    buildLogEntry({ callAt: toTimestamp(START_TIME - index * HOUR_MS) }),
  );

  beforeEach(async () => {
    await phone.app.stores.log.putRecords(() => entries);
    await launchApp(phone, "/log");
  });

  it("mounts only the rows near the viewport", () => {
    expect(getLogRows().length).toBeGreaterThan(5);
    expect(getLogRows().length).toBeLessThanOrEqual(40);
  });

  it("renders one row for one status change", async () => {
    const { id } = entries[2]!;
    mockRenderedRowIds.length = 0;
    await simulateEvent(() =>
      phone.app.stores.log.updateRecord(id, (entry) => ({ ...entry, smsStatus: "failed" })),
    );

    expect(mockRenderedRowIds).toEqual([id]);
  });
});
