import { afterAll, expect, onTestFinished, test } from "vitest";

import { CALLS_PER_MINUTE } from "./app";
import { startTestServer } from "./test/testServer";

const ORIGIN = "https://app.example";

const server = await startTestServer({
  TRUSTED_PROXIES: "127.0.0.0/8",
  CORS_ORIGINS: `${ORIGIN}/`,
});
afterAll(() => server.stop());

function register(on, forwardedFor, body = "{}") {
  const headers = { "Content-Type": "application/json", "X-Forwarded-For": forwardedFor };
  return on.fetch("/devices", { method: "POST", headers, body, duplex: "half" });
}

async function useUpAllowance(on, addressFor) {
  for (let call = 0; call < CALLS_PER_MINUTE.identity; call++) {
    expect((await register(on, addressFor(call))).status).toBe(400);
  }
}

test("every failure is JSON with a message", async () => {
  const big = JSON.stringify({ padding: "x".repeat(65 * 1024) });
  const replies = [
    await server.fetch("/nowhere"),
    await register(server, "192.0.2.1", "{"),
    await register(server, "192.0.2.1", big),
    await register(server, "192.0.2.1", new Blob([big]).stream()),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 400, 413, 413]);
  for (const reply of replies) expect(await reply.json()).toEqual({ message: expect.any(String) });
});

test("four phones behind one address can each refresh 50 spots at once", async () => {
  const replies = await Promise.all(
    Array.from({ length: 200 }, (_, spot) =>
      server.fetch(`/forecast?spotId=${spot}&lat=33&lon=-117.3`),
    ),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
  await Promise.all(replies.map((reply) => reply.arrayBuffer()));
});

test("behind the proxy, a client is limited by the address that the proxy saw", async () => {
  await useUpAllowance(server, (call) => `198.51.100.${call}, 192.0.2.7`);
  const refused = await register(server, "192.0.2.7");
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get("Retry-After"))).toBeGreaterThan(0);
  expect(await refused.json()).toEqual({ message: expect.stringContaining("Too many") });
  expect((await register(server, "192.0.2.8")).status).toBe(400);
});

test("an IPv6 network counts as one client", async () => {
  await useUpAllowance(server, (call) => `2001:db8:0:1::${call + 1}`);
  expect((await register(server, "2001:db8:0:1:ffff::1")).status).toBe(429);
  expect((await register(server, "2001:db8:0:2::1")).status).toBe(400);
});

test("with no proxy set, a forwarded address is not believed", async () => {
  const direct = await startTestServer();
  onTestFinished(direct.stop);
  await useUpAllowance(direct, (call) => `192.0.2.${call}`);
  expect((await register(direct, "192.0.2.200")).status).toBe(429);
  expect((await direct.fetch("/coast?lat=37.77&lon=-122.42")).status).toBe(200);
});

test("only a listed origin may call from a browser", async () => {
  const preflight = (Origin) =>
    server.fetch("/alerts", {
      method: "OPTIONS",
      headers: { Origin, "Access-Control-Request-Headers": "x-device-id,x-restore-key" },
    });
  const { headers } = await preflight(ORIGIN);
  expect(headers.get("Access-Control-Allow-Origin")).toBe(ORIGIN);
  expect(headers.get("Access-Control-Allow-Headers")).toBe("x-device-id,x-restore-key");
  expect(
    (await preflight("https://other.example")).headers.has("Access-Control-Allow-Origin"),
  ).toBe(false);

  const forecast = await server.fetch("/forecast?spotId=a&lat=33&lon=-117.3", {
    headers: { Origin: ORIGIN },
  });
  expect(forecast.headers.get("Access-Control-Allow-Origin")).toBe(ORIGIN);
});

test("a port in use is refused by name", async () => {
  const PORT = new URL(server.url).port;
  await expect(startTestServer({ PORT })).rejects.toThrow(`PORT ${PORT}`);
});
