import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  real,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

import type { AlertPrefs } from "@packages/domain/alert/alertPrefs";
import type { PushKind } from "@packages/domain/alert/alertSettings";
import type { PushMessage } from "@packages/domain/alert/pushMessage";
import type { Entitlement } from "@packages/domain/plan/entitlement";

// Users' text is kept as json, which unlike jsonb and text holds any string.

/** A device is its key. Its install ID changes with each restore. */
export const devices = pgTable("device", {
  id: integer("id").primaryKey().generatedAlwaysAsIdentity(),
  installId: uuid("install_id").notNull().unique(),
  keyHash: text("key_hash").notNull().unique(),
  entitlement: json("entitlement").$type<Entitlement>(),
});

/** Also the alert job's two queues. Deleting a row deletes the device's sends and pushes. */
export const alertPrefs = pgTable(
  "alert_prefs",
  {
    deviceId: integer("device_id")
      .primaryKey()
      .references(() => devices.id, { onDelete: "cascade" }),
    prefs: json("prefs").$type<AlertPrefs>().notNull(),
    pushToken: text("push_token"),
    /** The first spot's. Devices that are due together go in this order, and so share forecasts. */
    lat: real("lat").notNull().default(0),
    /** Null while there is nothing to send. */
    alertsDueAt: timestamp("alerts_due_at", { withTimezone: true }),
    digestDueAt: timestamp("digest_due_at", { withTimezone: true }),
  },
  (table) => [
    index("alert_prefs_alerts_due_at").on(table.alertsDueAt, table.lat),
    index("alert_prefs_digest_due_at").on(table.digestDueAt, table.lat),
  ],
);

/** The last send of each kind at each spot. The key and `localDay` make a send happen once. */
export const alertSends = pgTable(
  "alert_send",
  {
    deviceId: integer("device_id")
      .notNull()
      .references(() => alertPrefs.deviceId, { onDelete: "cascade" }),
    kind: text("kind").$type<PushKind>().notNull(),
    /** Empty for the digest, which is about no one spot. */
    spotId: text("spot_id").notNull(),
    localDay: integer("local_day").notNull(),
    sentAt: timestamp("sent_at", { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.kind, table.spotId] })],
);

/** Sent, and waiting for the app to collect them. */
export const pushes = pgTable(
  "push",
  {
    id: bigint("id", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    deviceId: integer("device_id")
      .notNull()
      .references(() => alertPrefs.deviceId, { onDelete: "cascade" }),
    message: json("message").$type<PushMessage>().notNull(),
    sentAt: timestamp("sent_at", { withTimezone: true }).notNull(),
  },
  (table) => [index("push_device_id").on(table.deviceId), index("push_sent_at").on(table.sentAt)],
);
