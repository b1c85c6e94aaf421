import { alertPrefsSchema } from "@packages/domain/alert/alertPrefs";
import { enabledAlerts } from "@packages/domain/alert/alertSettings";
import { alertTurn, digestTurn } from "@packages/domain/alert/alertTiming";
import {
  type Finding,
  findAlerts,
  findDigest,
  type OutlookSource,
} from "@packages/domain/alert/findings";
import { isEntitled } from "@packages/domain/plan/entitlement";
import { DAY_MS } from "@packages/domain/time/durations";
import type { Units } from "@packages/domain/units/units";

import { utcOffsetsBetween } from "../../infra/sky/utcOffsets";
import type { DueDevice, Queue, Send } from "./alertQueue";
import { NO_SPOT } from "./prefsRepository";

export type WantedSend = Send & { finding: Finding; units: Units };

export type DeviceCheck = { deviceId: number; wanted: WantedSend[]; nextAtMs: number | null };

/** What a device would be sent now, whatever it has had already, and when to look again. */
export function checkDevice(
  { deviceId, pushToken, entitlement, ...stored }: DueDevice,
  queue: Queue,
  outlookOf: OutlookSource,
  nowMs: number,
): DeviceCheck {
  const prefs = alertPrefsSchema.parse(stored.prefs);
  const isDigest = queue === "digestDueAt";
  const isOn = isDigest ? prefs.digest : enabledAlerts(prefs).length > 0;
  if (!isOn || pushToken === null || !isEntitled(entitlement, nowMs)) {
    return { deviceId, wanted: [], nextAtMs: null };
  }

  const offsets = utcOffsetsBetween(prefs.timezone, nowMs - 2 * DAY_MS, nowMs + 2 * DAY_MS);
  const { day, nextAtMs } = isDigest
    ? digestTurn(offsets, prefs.digestTime, nowMs)
    : alertTurn(offsets, nowMs);
  if (day === null) return { deviceId, wanted: [], nextAtMs };

  const wanted = (isDigest ? findDigest : findAlerts)(prefs, outlookOf).map((finding) => ({
    deviceId,
    kind: finding.kind,
    spotId: isDigest ? NO_SPOT : finding.outlook.site.id,
    localDay: day,
    finding,
    units: prefs.units,
  }));
  return { deviceId, wanted, nextAtMs };
}
