import type { Activity } from "@packages/domain/activity/activity";
import type { SentPush } from "@packages/types/alert";

const isSupported = "Notification" in window;

let onTap: ((activity: Activity) => void) | null = null;

export async function mayNotify(): Promise<boolean> {
  if (!isSupported) return false;
  return (await navigator.permissions.query({ name: "notifications" })).state === "granted";
}

export async function askToNotify(): Promise<boolean> {
  return isSupported && (await Notification.requestPermission()) === "granted";
}

export async function notify({ id, title, body, activity }: SentPush): Promise<void> {
  const notification = new Notification(title, { body, tag: `push-${id}` });
  notification.onclick = () => {
    window.focus();
    notification.close();
    onTap?.(activity);
  };
}

export function onNotificationTap(listener: (activity: Activity) => void): () => void {
  onTap = listener;
  return () => {
    onTap = null;
  };
}
