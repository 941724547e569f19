import { buildLogEntry } from "@test/builders";

import { canSendManually } from "./replyAttempt";

describe("canSendManually", () => {
  it.each([
    ["failed", true],
    ["skipped_expired", true],
    ["skipped_rate_limit", true],
    ["sent", false],
    ["skipped_duplicate", false],
    ["skipped_no_number", false],
    ["skipped_unsafe_number", false],
  ] as const)("for %s is %s", (smsStatus, expected) => {
    expect(canSendManually(buildLogEntry({ smsStatus }))).toBe(expected);
  });
});
