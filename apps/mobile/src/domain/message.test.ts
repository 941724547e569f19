import fc from "fast-check";

import { DEFAULT_SETTINGS } from "@/state/defaultSettings";

import { countSmsSegments, findNonGsmCharacter, renderMessage, validateMessage } from "./message";
import { MESSAGE_SETTINGS } from "./settings";

describe("renderMessage", () => {
  it("replaces every placeholder, in any letter case", () => {
    expect(renderMessage("Hi {Name}, bye {NAME}", "Maya")).toBe("Hi Maya, bye Maya");
  });

  it("inserts any name as literal text", () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[$&'`1a{}]+$/), (name) => {
        expect(renderMessage("Hi {name}!", name)).toBe(`Hi ${name}!`);
      }),
      { seed: 1, examples: [["$&"]] },
    );
  });

  it.each([
    ["Hi {name}, I'll call", "Hi, I'll call"],
    ["{name}, I'll call", "I'll call"],
    ["Thanks for calling, {name}!", "Thanks for calling!"],
    ["Sorry {name} I'm busy", "Sorry I'm busy"],
  ])("without a name, turns %j into %j", (template, expected) => {
    expect(renderMessage(template, null)).toBe(expected);
  });
});

describe("countSmsSegments", () => {
  it.each([
    [0, 0],
    [160, 1],
    [161, 2],
    [459, 3],
    [480, 4],
  ])("counts %i GSM characters as %i", (length, expected) => {
    expect(countSmsSegments("a".repeat(length))).toBe(expected);
  });

  it("counts 480 characters with an emoji as 8", () => {
    expect(countSmsSegments(`${"a".repeat(479)}🙂`)).toBe(8);
  });

  it.each([
    ["José", 1],
    ["Zoë", 2],
  ])("counts a 90-character text for %s as %i", (name, expected) => {
    expect(countSmsSegments(name.padEnd(90, "."))).toBe(expected);
  });

  it.each(Object.values(MESSAGE_SETTINGS))("counts the default %s as 1", (setting) => {
    expect(countSmsSegments(renderMessage(DEFAULT_SETTINGS[setting], "Maximiliana"))).toBe(1);
  });
});

describe("findNonGsmCharacter", () => {
  it("names the character that adds a segment", () => {
    expect(findNonGsmCharacter("I’ll call".padEnd(90, "."))).toBe("’");
  });

  it("ignores a special character that adds no segment", () => {
    expect(findNonGsmCharacter("I’ll call")).toBeNull();
  });
});

describe("validateMessage", () => {
  it.each([
    ["whitespace", " \n\u00A0", "empty"],
    ["481 characters", "a".repeat(481), "too_long"],
    ["only the placeholder", "{name}", "only_name"],
    ["a zero-width space", "\u200B", "empty"],
    ["a mistyped placeholder", "Hi {first name}", "unknown_placeholder"],
    ["doubled braces", "Hi {{name}}", "unknown_placeholder"],
    ["480 emoji", "🙂".repeat(480), null],
  ])("validates %s", (_description, template, expected) => {
    expect(validateMessage(template, "knownMessage")).toBe(expected);
  });

  it("rejects the placeholder in the unknown-number message", () => {
    expect(validateMessage("Hi {Name}", "unknownMessage")).toBe("name_not_allowed");
  });

  it("accepts only templates that render to a text without a placeholder", () => {
    const templates = fc.string({
      unit: fc.constantFrom("{name}", "{NAME}", " ", ",", "\n", "Hi", "🙂"),
    });
    fc.assert(
      fc.property(templates, fc.constantFrom("Maya", " ", null), (template, name) => {
        fc.pre(validateMessage(template, "knownMessage") === null);
        expect(renderMessage(template, name)).toMatch(/^[^{}]+$/);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
