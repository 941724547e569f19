import { buildAlert } from "@test/builders";

import { createRelayGateway } from "./relayGateway";

const CODE = "7KQ4M9XD2HTBW6RE";
const REGISTRATION = { pairingCode: CODE, deviceSecret: "new-secret" };

type StubResponse = [status: number, body?: unknown];

/** Returns a gateway whose server gives `responses` in order, and then never responds. */
function createGateway(responses: StubResponse[], secret: string | null = "old-secret") {
  const state = {
    secret,
    requests: [] as { route: string; body: unknown; authorization: unknown }[],
  };
  const gateway = createRelayGateway({
    baseUrl: "https://relay.test",
    getPushToken: async () => "push-token",
    secretStorage: {
      readSecret: async () => state.secret,
      writeSecret: async (value) => void (state.secret = value),
      deleteSecret: async () => void (state.secret = null),
    },
    async fetch(request) {
      state.requests.push({
        route: `${request.method} ${new URL(request.url).pathname}`,
        body: JSON.parse((await request.text()) || "null"),
        authorization: request.headers.get("Authorization"),
      });
      const [status, body] = responses.shift() ?? [];
      if (status !== undefined) return new Response(JSON.stringify(body), { status });
      return new Promise((_resolve, reject) => request.signal.addEventListener("abort", reject));
    },
  });
  return { gateway, state };
}

afterEach(() => jest.useRealTimers());

describe("send", () => {
  it("posts the alert with its token and without the device secret", async () => {
    const alert = buildAlert();
    const { gateway, state } = createGateway([[202, { id: alert.id }]]);
    await gateway.send(CODE, alert);

    expect(state.requests).toEqual([
      { route: "POST /alerts", body: { token: CODE, ...alert }, authorization: null },
    ]);
  });

  it.each([
    [400, "rejected"],
    [404, "rejected"],
    [408, "unavailable"],
    [429, "unavailable"],
    [503, "unavailable"],
  ])("reports status %i as %s", async (status, kind) => {
    const { gateway } = createGateway([[status]]);

    await expect(gateway.send(CODE, buildAlert())).rejects.toMatchObject({ kind });
  });

  it("times out after 10 seconds", async () => {
    jest.useFakeTimers();
    const onError = jest.fn();
    createGateway([]).gateway.send(CODE, buildAlert()).catch(onError);

    await jest.advanceTimersByTimeAsync(9999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: "unavailable" }));
  });
});

describe("getReceipts", () => {
  it("asks for at most 100 ids in a request", async () => {
    const ids = Array.from({ length: 101 }, (_, index) => String(index));
    const { gateway, state } = createGateway([
      [200, { statuses: [] }],
      [200, { statuses: [] }],
    ]);
    await gateway.getReceipts(CODE, ids);

    expect(state.requests).toMatchObject([
      { body: { ids: ids.slice(0, 100) } },
      { body: { ids: ["100"] } },
    ]);
  });

  it("verifies the code when there are no ids", async () => {
    await expect(createGateway([[404]]).gateway.getReceipts(CODE, [])).rejects.toMatchObject({
      kind: "rejected",
    });
  });
});

describe("getToken", () => {
  it("registers a new device and stores its secret", async () => {
    const { gateway, state } = createGateway([[201, REGISTRATION]], null);

    expect(await gateway.getToken()).toBe(CODE);
    expect(state.secret).toBe("new-secret");
  });

  it("replaces the code of a registered device", async () => {
    const { gateway, state } = createGateway([[200, { pairingCode: CODE }]]);
    await gateway.getToken();

    expect(state.requests).toMatchObject([
      { route: "POST /device/pairing-code", authorization: "Bearer old-secret" },
    ]);
  });

  it("registers again when the relay has deleted the device", async () => {
    const { gateway, state } = createGateway([[401], [201, REGISTRATION]]);
    await gateway.getToken();

    expect(state.secret).toBe("new-secret");
  });

  it("does not register again during an outage, which would leave the old code valid", async () => {
    const { gateway } = createGateway([[503], [201, REGISTRATION]]);

    await expect(gateway.getToken()).rejects.toMatchObject({ kind: "unavailable" });
  });
});

describe("syncPushToken", () => {
  it("uploads an unchanged token once", async () => {
    const { gateway, state } = createGateway([[204], [204]]);
    await gateway.syncPushToken();
    await gateway.syncPushToken();

    expect(state.requests).toMatchObject([{ body: { pushToken: "push-token" } }]);
  });
});

describe("fetchAlerts", () => {
  it("hands over every page of alerts", async () => {
    const alerts = Array.from({ length: 101 }, () => buildAlert());
    const { gateway } = createGateway([
      [200, { alerts: alerts.slice(0, 100) }],
      [204],
      [200, { alerts: alerts.slice(100) }],
      [204],
    ]);
    const handleAlert = jest.fn();
    gateway.onAlert(handleAlert);
    await gateway.fetchAlerts();

    expect(handleAlert.mock.calls.flat()).toEqual(alerts);
  });

  it("acknowledges nothing when the handler fails", async () => {
    const { gateway, state } = createGateway([[200, { alerts: [buildAlert()] }], [204]]);
    gateway.onAlert(() => Promise.reject(new Error("Storage is full")));

    await expect(gateway.fetchAlerts()).rejects.toThrow("Storage is full");
    expect(state.requests).toMatchObject([{ route: "GET /alerts" }]);
  });
});

describe("unregisterDevice", () => {
  it.each([204, 401])("deletes the secret after status %i", async (status) => {
    const { gateway, state } = createGateway([[status]]);
    await gateway.unregisterDevice();

    expect(state.secret).toBeNull();
  });

  it("keeps the secret until the relay has confirmed", async () => {
    const { gateway, state } = createGateway([[503]]);

    await expect(gateway.unregisterDevice()).rejects.toMatchObject({ kind: "unavailable" });
    expect(state.secret).toBe("old-secret");
  });
});
