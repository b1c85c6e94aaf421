import type { Activity } from "../activity/activity";
import type { PushKind } from "./alertSettings";

/** A tap on it opens the activity's tab. */
export type PushMessage = { kind: PushKind; activity: Activity; title: string; body: string };
