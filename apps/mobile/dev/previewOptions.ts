/** Reads a query parameter once per tab, because the router rewrites the address. */
function readOption(name: string): string | null {
  const value = new URLSearchParams(location.search).get(name);
  if (value !== null) sessionStorage.setItem(name, value);
  return sessionStorage.getItem(name);
}

/** `?phone=2` opens the second phone, which has its own storage. */
export const PHONE_ID = readOption("phone") === "2" ? 2 : 1;
export const OTHER_PHONE_ID = PHONE_ID === 1 ? 2 : 1;

/** `?relay=fake` replaces the server with an in-memory relay. */
export const USES_FAKE_RELAY = readOption("relay") === "fake";
