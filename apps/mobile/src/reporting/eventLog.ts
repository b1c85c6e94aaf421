import { z } from "zod";

import { isoTime } from "@packages/domain/time/durations";

import { navigationRef } from "../navigation/routes";
import { createDeviceStore } from "../repositories/deviceStore";
import { changeProfile, profileStore } from "../repositories/profileStore";

const MAX_EVENTS = 50;

const eventSchema = z.object({
  serial: z.int(),
  at: z.iso.datetime(),
  kind: z.enum(["usage", "crash"]),
  screen: z.string(),
  error: z.string(),
});

type LoggedEvent = z.infer<typeof eventSchema>;

/** Newest first. It never leaves the device. */
export const eventLog = createDeviceStore<LoggedEvent[]>({
  key: "events",
  version: 1,
  schema: z.array(eventSchema),
  empty: [],
  expendable: true,
});

let currentScreen = "launch";

function record(kind: LoggedEvent["kind"], error = ""): void {
  if (!profileStore.read()?.[`${kind}Reporting`]) return;
  const event = { kind, error, screen: currentScreen, at: isoTime(Date.now()) };
  eventLog.update((events) =>
    [{ ...event, serial: (events[0]?.serial ?? 0) + 1 }, ...events].slice(0, MAX_EVENTS),
  );
}

/** The screen's name only: its parameters name a spot. */
export function recordScreen(): void {
  const screen = navigationRef.getCurrentRoute()?.name;
  if (screen === undefined || screen === currentScreen) return;
  currentScreen = screen;
  record("usage");
}

/** The error's kind only: its message could quote a place or a key. */
export function recordCrash(error: unknown): void {
  record("crash", error instanceof Error ? error.name : "Error");
}

export async function setReporting(kind: LoggedEvent["kind"], on: boolean): Promise<void> {
  const saved = await changeProfile({ [`${kind}Reporting`]: on });
  if (saved && !on) await eventLog.update((events) => events.filter((each) => each.kind !== kind));
}
