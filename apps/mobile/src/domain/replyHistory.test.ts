import { buildLogEntry, START_TIME } from "@test/builders";

import { getRecentReplies, isRateLimitReached } from "./replyHistory";
import { HOUR_MS, toTimestamp } from "./time";

describe("isRateLimitReached", () => {
  it.each([
    ["automatic texts", true, {}],
    ["queued texts", true, { smsStatus: "pending", lastAttemptAt: null }],
    ["manual texts", false, { isManualSend: true }],
    [
      "texts that a clock correction left in the future",
      false,
      { lastAttemptAt: toTimestamp(START_TIME + HOUR_MS) },
    ],
  ] as const)("after 30 %s is %s", (_description, expected, overrides) => {
    const entries = Array.from({ length: 30 }, () => buildLogEntry(overrides));
    expect(isRateLimitReached(getRecentReplies(entries, START_TIME), START_TIME)).toBe(expected);
  });
});
