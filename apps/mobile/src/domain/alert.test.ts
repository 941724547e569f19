import { buildLogEntry } from "@test/builders";

import { createAlertPayload, sanitizeLabel } from "./alert";

describe("sanitizeLabel", () => {
  it("replaces control characters and unpaired surrogates", () => {
    expect(sanitizeLabel("Maya\u0000\nOkafor\uD83D")).toBe("Maya Okafor");
  });

  it("shortens to 200 characters without cutting an emoji", () => {
    expect(sanitizeLabel(`a${"🙂".repeat(300)}`)).toBe(`a${"🙂".repeat(199)}`);
  });
});

describe("createAlertPayload", () => {
  it("carries the caller's name", () => {
    expect(createAlertPayload(buildLogEntry({ name: "Maya" }), "Dr. Alvarez").name).toBe("Maya");
  });

  it("sends no name when nothing is left of it", () => {
    expect(createAlertPayload(buildLogEntry({ name: "\u0000" }), "Dr. Alvarez").name).toBeNull();
  });
});
