import fc from "fast-check";

import { translate } from "@/i18n";

import { createPairingLink, formatPairingCode, parsePairingCode } from "./pairingCode";

const codes = fc.stringMatching(/^[0-9A-HJKMNP-TV-Z]{16}$/);

describe("parsePairingCode", () => {
  it.each([
    ["as displayed", formatPairingCode],
    [
      "in lower case with spaces",
      (code) => ` ${formatPairingCode(code).toLowerCase().replaceAll("-", " ")}\n`,
    ],
    ["with typographic dashes", (code) => formatPairingCode(code).replaceAll("-", "\u2013")],
    ["with O for 0 and l for 1", (code) => code.replaceAll("0", "O").replaceAll("1", "l")],
    ["in a sentence", (code) => `Here it is: ${formatPairingCode(code)}. Talk soon!`],
    ["in a link", createPairingLink],
    [
      "in the shared message",
      (code) =>
        translate("assistant.shareMessage", {
          code: formatPairingCode(code),
          link: createPairingLink(code),
        }),
    ],
  ])("reads any code %s", (_description, formatInput) => {
    fc.assert(
      fc.property(codes, (code) => {
        expect(parsePairingCode(formatInput(code))).toEqual({ code });
      }),
      { seed: 1 },
    );
  });

  it.each([
    [" - ", "empty"],
    ["7KQ4-M9XD-2HTB", "wrong_length"],
    ["7KQ4-M9XD-2HTB-W6RU", "invalid_character"],
  ])("rejects %j as %s", (input, error) => {
    expect(parsePairingCode(input)).toEqual({ error });
  });
});

describe("formatPairingCode", () => {
  it("shows four groups of four characters", () => {
    expect(formatPairingCode("7KQ4M9XD2HTBW6RE")).toBe("7KQ4-M9XD-2HTB-W6RE");
  });
});
