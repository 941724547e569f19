import { RelayError, type RelayErrorKind } from "../pushGateway";

const REQUEST_TIMEOUT_MS = 10_000;

/** The result of an openapi-fetch call. */
interface FetchResult<Data> {
  response: Response;
  data?: Data;
}

function getErrorKind(status: number): RelayErrorKind {
  if (status === 401) return "unauthorized";
  const isPermanent = status >= 400 && status < 500 && status !== 408 && status !== 429;
  return isPermanent ? "rejected" : "unavailable";
}

/** Runs `request` with a timeout. Returns its body, or rejects with a `RelayError`. */
export async function sendRequest<Data>(
  request: (signal: AbortSignal) => Promise<FetchResult<Data>>,
): Promise<Data> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const { response, data } = await request(controller.signal)
    .catch((error: unknown) => {
      throw new RelayError("unavailable", "The relay request did not complete", { cause: error });
    })
    .finally(() => clearTimeout(timeout));

  if (!response.ok) {
    throw new RelayError(getErrorKind(response.status), `The relay responded ${response.status}`);
  }
  return data as Data;
}
