import { randomBytes, randomUUID } from "node:crypto";

import { Hono } from "hono";

import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";
import { findTideEvents } from "@packages/domain/tide/tideEvents";
import { HOUR_MS, isoTime } from "@packages/domain/time/durations";
import { METRIC_UNITS } from "@packages/domain/units/units";
import { CALM_READINGS } from "@packages/domain/verdict/test/sampleConditions";

import { replyToFailure } from "../../../middleware/failures";
import { createDeviceRoutes } from "../../device/deviceRoute";
import { createForecaster } from "../../forecast/forecaster";
import { createAlertJob } from "../alertJob";

export const PLAN = { active: true, expiresAt: "2099-01-01T00:00:00.000Z", productId: "annual" };

export function freshIdentity() {
  return { deviceId: randomUUID(), restoreKey: randomBytes(32).toString("hex") };
}

/** A swell alert at one surf spot, unless `changes` says otherwise. */
export function samplePrefs({ spots = [sampleSpot()], ...changes } = {}) {
  return {
    pushToken: "token-1",
    swellThresholdM: 0.6,
    visMinM: null,
    beachWindows: false,
    digestTime: "06:30",
    timezone: "America/Los_Angeles",
    spotIds: spots.map(({ id }) => id),
    spots,
    favourites: ["surf", "beach", "dive", "fish"],
    units: METRIC_UNITS,
    ...changes,
  };
}

/** Calm and dry, with low tides at 07:00 and 19:00 UTC, but for what `sea` says. */
function forecastsFrom(sea, now) {
  function seaAt({ point, spotId, firstHourMs, hourCount, nowMs }) {
    const hours = Array.from({ length: hourCount }, (_, index) => {
      const ms = firstHourMs + index * HOUR_MS;
      return {
        spotId,
        time: isoTime(ms),
        ...CALM_READINGS,
        seaLevelM: 0.9 - 0.8 * Math.cos(((ms / HOUR_MS - 7) * Math.PI) / 6),
        ...sea.changesAt?.(ms, point),
      };
    });
    const weather = sea.origin ?? { kind: "model", name: "GFS", runAt: isoTime(nowMs) };
    return { hours, tides: findTideEvents(hours), sources: { weather, buoys: [], tide: null } };
  }
  return createForecaster({ sea: { seaAt }, landings: { catchesNear: () => null }, now })
    .forecastAt;
}

/** The real routes and job on a clock and a sea that the test sets. */
export function createAlertRig(database, startsAt, { billing = "sandbox" } = {}) {
  const clock = { nowMs: Date.parse(startsAt) };
  const now = () => clock.nowMs;
  const sea = {};
  const logged = [];
  const keep = (line) => logged.push(line);
  const log = { info() {}, warn: keep, error: keep };
  const createJob = () =>
    createAlertJob({ database, forecastAt: forecastsFrom(sea, now), now, log });
  const routes = createDeviceRoutes({ database, now, billing, wakeAlertJob: () => rig.job.wake() });
  const api = new Hono().onError(replyToFailure(log)).route("/", routes);

  async function call(route, identity, body?) {
    const [method, path] = route.split(" ");
    const signed = identity && {
      "X-Device-Id": identity.deviceId,
      "X-Restore-Key": identity.restoreKey,
    };
    const headers = { "Content-Type": "application/json", ...signed };
    const reply = await api.request(path, { method, headers, body: JSON.stringify(body) });
    return { status: reply.status, body: reply.status === 204 ? null : await reply.json() };
  }

  const rig = {
    clock,
    sea,
    logged,
    api,
    call,
    job: createJob(),
    async restart() {
      await rig.job.stop();
      rig.job = createJob();
    },
    async subscribe(changes = {}, plan = PLAN) {
      const identity = freshIdentity();
      await call("POST /devices", null, identity);
      await call("PUT /entitlement", identity, plan);
      const { status, body } = await call("PUT /alerts", identity, samplePrefs(changes));
      if (status !== 200) throw new Error(body.message);
      return identity;
    },
    /** Takes the device's pushes, as the app does. */
    async collect(identity) {
      const { pushes } = (await call("GET /pushes", identity)).body;
      for (const { id } of pushes) await call(`DELETE /pushes/${id}`, identity);
      return pushes;
    },
  };
  return rig;
}
