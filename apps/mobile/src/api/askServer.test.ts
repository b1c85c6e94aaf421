import { z } from "zod";

import { fakeServer } from "../test/renderApp";
import { askServer } from "./askServer";

function askWith(route?) {
  fakeServer(route ? { "GET /coast": route } : {});
  const query = { lat: "1", lon: "2" };
  return askServer((api) => api.coast.$get({ query }), z.object({ facingDeg: z.number() }));
}

test("a good reply is checked and returned", async () => {
  expect(await askWith(() => ({ facingDeg: 270, extra: 1 }))).toEqual({ facingDeg: 270 });
});

test.each([
  ["no connection", undefined, { kind: "offline" }],
  [
    "a refusal, in the server's words",
    () => new Response('{"message":"Slow down."}', { status: 429 }),
    { kind: "refused", status: 429, message: "Slow down." },
  ],
  [
    "a proxy's error page",
    () => new Response("<h1>Bad gateway</h1>", { status: 502 }),
    { kind: "refused", message: "The server refused the request (502)." },
  ],
  ["a sign-in page", () => new Response("<form>"), { kind: "garbled" }],
])("tells %s apart", async (_, route, trouble) => {
  await expect(askWith(route)).rejects.toMatchObject(trouble);
});

test.each(["before", "after"])(
  "a reply that stalls %s its headers times out at 10 s",
  async (when) => {
    jest.useFakeTimers();
    const settled = jest.fn();
    askWith((_, { signal }) => {
      const stall = () => new Promise((_, reject) => signal.addEventListener("abort", reject));
      return when === "before" ? stall() : Object.assign(new Response(""), { text: stall });
    }).catch(settled);
    await jest.advanceTimersByTimeAsync(9_999);
    expect(settled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(settled).toHaveBeenCalledWith(expect.objectContaining({ kind: "timeout" }));
  },
);

test("a body that the time limit cuts short is a timeout too", async () => {
  jest.useFakeTimers();
  const asking = askWith((_, { signal }) => {
    const text = () => new Promise((end) => signal.addEventListener("abort", () => end('{"fac')));
    return Object.assign(new Response(""), { text });
  }).catch((trouble) => trouble);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await asking).toMatchObject({ kind: "timeout" });
});
