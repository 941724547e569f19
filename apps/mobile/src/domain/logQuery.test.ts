import { buildLogEntry } from "@test/builders";

import { queryLog } from "./logQuery";

const contactEntry = buildLogEntry({ name: "Zoë O’Neil", number: "+442079460958" });
const skippedEntry = buildLogEntry({ number: "+12025550143", smsStatus: "skipped_expired" });
const entries = [contactEntry, skippedEntry];

describe("queryLog", () => {
  it.each(["zoe", "O'NEIL zo", "020 7946", "0044 20", "+44 20 7946 0958"])(
    "finds the contact by %j",
    (query) => {
      expect(queryLog(entries, "all", query)).toEqual([contactEntry]);
    },
  );

  it("finds a number as it is displayed", () => {
    expect(queryLog(entries, "all", "(202) 555-01")).toEqual([skippedEntry]);
  });

  it("treats the query as text, not as a pattern", () => {
    expect(queryLog(entries, "all", ".*")).toEqual([]);
  });

  it("groups every skip reason under one filter", () => {
    expect(queryLog(entries, "skipped", "")).toEqual([skippedEntry]);
  });

  it("applies the filter and the query together", () => {
    expect(queryLog(entries, "skipped", "zoe")).toEqual([]);
  });
});
