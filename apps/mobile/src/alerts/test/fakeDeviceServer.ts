const COAST = {
  lat: 32.86,
  lon: -117.26,
  facingDeg: 280,
  regionId: "socal",
  distanceKm: 0,
  meanHighWaterM: 1.4,
  meanLowWaterM: 0.3,
};

const NO_PLAN = { active: false, expiresAt: null, productId: "" };

export function refusal(status, message = "Refused.") {
  return new Response(JSON.stringify({ message }), { status });
}

/** The device routes for one device, to steer the app with. The browser tests use the real ones. */
export function fakeDeviceServer() {
  const held = { identity: null, prefs: null, entitlement: NO_PLAN, pushes: [] };
  const header = (init, name) => new Headers(init.headers).get(name);
  const signed = (answer) => (_url, init) =>
    header(init, "X-Device-Id") === held.identity?.deviceId
      ? (answer(init.body && JSON.parse(init.body)) ?? new Response(null, { status: 204 }))
      : refusal(401);

  const routes = {
    "GET /coast": () => COAST,
    "POST /devices": (_url, init) => {
      const sent = JSON.parse(init.body);
      const { deviceId, restoreKey } = held.identity ?? {};
      if (restoreKey === sent.restoreKey && deviceId !== sent.deviceId) return refusal(409);
      held.identity = sent;
      return { deviceId: sent.deviceId };
    },
    "POST /restore": (_url, init) => {
      if (header(init, "X-Restore-Key") !== held.identity?.restoreKey) return refusal(401);
      held.identity.deviceId = header(init, "X-Device-Id");
      return { prefs: held.prefs, entitlement: held.entitlement };
    },
    "PUT /alerts": signed((prefs) => Object.assign(held, { prefs }).prefs),
    "DELETE /alerts": signed(() => void Object.assign(held, { prefs: null })),
    "PUT /entitlement": signed((entitlement) => Object.assign(held, { entitlement }).entitlement),
    "GET /pushes": signed(() => ({ pushes: held.pushes })),
    "DELETE /pushes/1": signed(() => void Object.assign(held, { pushes: [] })),
  };
  return { held, routes };
}
