import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";

import { ACTIVITIES, type Activity } from "@packages/domain/activity/activity";
import { translator } from "@packages/i18n/translator";
import type { SentPush } from "@packages/types/alert";

const CHANNEL = "alerts";

const dataSchema = z.object({ activity: z.enum(ACTIVITIES) });

// Without this, the system hides a notification while its app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function mayNotify(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function askToNotify(): Promise<boolean> {
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function notify({ id, title, body, activity }: SentPush): Promise<void> {
  const hasChannels = Platform.OS === "android";
  if (hasChannels) {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: translator.t("alerts:channel"),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.scheduleNotificationAsync({
    identifier: `push-${id}`,
    content: { title, body, data: { activity } },
    trigger: hasChannels ? { channelId: CHANNEL } : null,
  });
}

/** Includes the tap that launched the app. Returns the function that stops listening. */
export function onNotificationTap(listener: (activity: Activity) => void): () => void {
  function handle(response: Notifications.NotificationResponse | null): void {
    const { data } = dataSchema.safeParse(response?.notification.request.content.data);
    if (!data) return;
    Notifications.clearLastNotificationResponse();
    listener(data.activity);
  }
  handle(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(handle);
  return () => taps.remove();
}
