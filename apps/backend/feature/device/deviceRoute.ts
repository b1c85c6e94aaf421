import { Hono } from "hono";
import { z } from "zod";

import { type Entitlement, entitlementSchema, isEntitled } from "@packages/domain/plan/entitlement";
import { restoreSchema, saveAlertsSchema } from "@packages/types/alert";
import { identitySchema } from "@packages/types/device";

import type { Settings } from "../../config";
import type { Database } from "../../infra/database/database";
import type { Now } from "../../lib/clock";
import { Refusal } from "../../lib/refusal";
import { validated } from "../../middleware/validated";
import { deletePrefs, readPrefs, requeueDevice, savePrefs } from "../alert/prefsRepository";
import { removePush, waitingPushes } from "../alert/pushRepository";
import { identityOf, knownDevice, refuseStranger } from "./authenticate";
import {
  addDevice,
  type Device,
  findDevice,
  isInstallKnown,
  moveDevice,
  saveEntitlement,
} from "./deviceRepository";

type DeviceRouteDeps = {
  database: Database;
  now: Now;
  billing: Settings["billing"];
  /** Called when a device has joined the alert job's queues. */
  wakeAlertJob(): void;
};

const pushParamsSchema = z.object({ id: z.coerce.number<string>().int() });

// The return type is left to inference, because the app's typed client is built from it.
export function createDeviceRoutes({ database, now, billing, wakeAlertJob }: DeviceRouteDeps) {
  const known = knownDevice(database);

  function planOf({ entitlement }: Device): Entitlement {
    // Every stored plan is a sandbox purchase, which counts for nothing outside the sandbox.
    if (entitlement === null || billing !== "sandbox")
      return { active: false, expiresAt: null, productId: "" };
    return { ...entitlement, active: isEntitled(entitlement, now()) };
  }

  return new Hono()
    .post("/devices", validated("json", identitySchema), async (c) => {
      const identity = c.req.valid("json");
      await addDevice(database, identity);
      if (await findDevice(database, identity)) return c.json({ deviceId: identity.deviceId }, 201);
      if (await isInstallKnown(database, identity.deviceId)) refuseStranger();
      throw new Refusal("This restore key belongs to another install. Use POST /restore.", {
        status: 409,
      });
    })
    .post("/restore", validated("json", restoreSchema), async (c) => {
      const identity = identityOf(c.req);
      const restored = await database.transaction(async (transaction) => {
        const device = (await moveDevice(transaction, identity)) ?? refuseStranger();
        await requeueDevice(transaction, device.id, now(), c.req.valid("json"));
        return { prefs: await readPrefs(transaction, device.id), entitlement: planOf(device) };
      });
      wakeAlertJob();
      return c.json(restored);
    })
    .put("/alerts", known, validated("json", saveAlertsSchema), async (c) => {
      await savePrefs(database, c.var.device.id, c.req.valid("json"), now());
      const saved = await readPrefs(database, c.var.device.id);
      wakeAlertJob();
      return c.json(saved);
    })
    .delete("/alerts", known, async (c) => {
      await deletePrefs(database, c.var.device.id);
      return c.body(null, 204);
    })
    .get("/entitlement", known, (c) => c.json(planOf(c.var.device)))
    .put("/entitlement", known, validated("json", entitlementSchema), async (c) => {
      if (billing !== "sandbox") {
        throw new Refusal("This server does not accept sandbox purchases.", { status: 403 });
      }
      const device = { ...c.var.device, entitlement: c.req.valid("json") };
      await saveEntitlement(database, device.id, device.entitlement);
      await requeueDevice(database, device.id, now());
      wakeAlertJob();
      return c.json(planOf(device));
    })
    .get("/pushes", known, async (c) => {
      return c.json({ pushes: await waitingPushes(database, c.var.device.id, now()) });
    })
    .delete("/pushes/:id", known, validated("param", pushParamsSchema), async (c) => {
      await removePush(database, c.var.device.id, c.req.valid("param").id);
      return c.body(null, 204);
    });
}
