const GROUP_LENGTH = 4;
const CODE_LENGTH = 16;
const CROCKFORD_BASE32 = /^[0-9A-HJKMNP-TV-Z]*$/;
const LINK_CODE = /[?&]CODE=([0-9A-Z-]+)/;
const GROUPED_CODE = /\b[0-9A-Z]{4}(?:\p{Pd}[0-9A-Z]{4}){3}\b/u;
const SEPARATORS = /[\s\p{P}\p{Cf}]/gu;

type PairingCodeError = "empty" | "wrong_length" | "invalid_character";
type PairingCodeResult = { code: string } | { error: PairingCodeError };

/** Reads a typed code, a pairing link or the whole shared message. */
export function parsePairingCode(input: string): PairingCodeResult {
  const text = input.normalize("NFKC").toUpperCase();
  const candidate = LINK_CODE.exec(text)?.[1] ?? GROUPED_CODE.exec(text)?.[0] ?? text;
  // Crockford base32 reads O as 0, and I and L as 1.
  const code = candidate.replace(SEPARATORS, "").replace(/O/g, "0").replace(/[IL]/g, "1");
  if (code === "") return { error: "empty" };
  if (code.length !== CODE_LENGTH) return { error: "wrong_length" };
  return CROCKFORD_BASE32.test(code) ? { code } : { error: "invalid_character" };
}

export function formatPairingCode(code: string): string {
  return Array.from({ length: CODE_LENGTH / GROUP_LENGTH }, (_, index) =>
    code.slice(index * GROUP_LENGTH, (index + 1) * GROUP_LENGTH),
  ).join("-");
}

export function createPairingLink(code: string): string {
  return `ringback://pairing?code=${code}`;
}

/** Returns the formatted code if `input` holds one, else `input` unchanged. */
export function formatCodeInput(input: string): string {
  const result = parsePairingCode(input);
  return "code" in result ? formatPairingCode(result.code) : input;
}
