import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { toMinuteOfDay } from '@/domain/time/clock-time';
import type {
  NotificationPermission,
  NotificationResponse,
  Notifications,
  RepeatingNotification,
} from '@/services/notifications';

/** Names the Android channel, the action category and the iOS thread. */
const GROUP_ID = 'reminders';

export function createNativeNotifications(): Notifications {
  // Without a handler, a notification that arrives while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const handledResponseKeys = new Set<string>();

  return {
    getPermission,
    requestPermission,
    isExactTimingAllowed: async () =>
      (await ExpoNotifications.getExactAlarmPermissionsAsync()).granted,
    requestExactTiming: async () => {
      await ExpoNotifications.requestExactAlarmPermissionsAsync();
    },
    registerActions: async (actions) => {
      await createAndroidChannel();
      await ExpoNotifications.setNotificationCategoryAsync(
        GROUP_ID,
        actions.map(({ id, label, textInput }) => ({
          identifier: id,
          buttonTitle: label,
          textInput,
          options: { opensAppToForeground: true },
        })),
      );
    },
    scheduleNotification,
    cancelAllScheduled: () => ExpoNotifications.cancelAllScheduledNotificationsAsync(),
    dismissAllDelivered: () => ExpoNotifications.dismissAllNotificationsAsync(),
    subscribeToResponses: (listener) => subscribeToResponses(listener, handledResponseKeys),
  };
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(GROUP_ID, {
    name: 'Reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  // Android reports the status "denied" before the first prompt, so only canAskAgain decides.
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

async function requestPermission(): Promise<void> {
  // Android shows the prompt only once a channel exists.
  await createAndroidChannel();
  if ((await getPermission()) === 'askable') await ExpoNotifications.requestPermissionsAsync();
}

async function scheduleNotification({
  id,
  body,
  data,
  clockTime,
  weekdayIndex,
}: RepeatingNotification): Promise<void> {
  const { DAILY, WEEKLY } = ExpoNotifications.SchedulableTriggerInputTypes;
  const minuteOfDay = toMinuteOfDay(clockTime);
  const time = {
    channelId: GROUP_ID,
    hour: Math.floor(minuteOfDay / 60),
    minute: minuteOfDay % 60,
  };
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { body, data, sound: true, categoryIdentifier: GROUP_ID, threadIdentifier: GROUP_ID },
    // expo-notifications numbers weekdays from 1.
    trigger:
      weekdayIndex === null
        ? { type: DAILY, ...time }
        : { type: WEEKLY, weekday: weekdayIndex + 1, ...time },
  });
}

function subscribeToResponses(
  listener: (response: NotificationResponse) => void,
  handledKeys: Set<string>,
): () => void {
  function handleResponse({
    notification,
    actionIdentifier,
    userText,
  }: ExpoNotifications.NotificationResponse): void {
    ExpoNotifications.clearLastNotificationResponse();
    // A cold start can report one response both ways. The date tells it from the next day's.
    const key = [notification.request.identifier, notification.date, actionIdentifier].join();
    if (handledKeys.has(key)) return;
    handledKeys.add(key);

    const isTap = actionIdentifier === ExpoNotifications.DEFAULT_ACTION_IDENTIFIER;
    listener({
      actionId: isTap ? null : actionIdentifier,
      replyText: userText ?? '',
      deliveredAtMs: notification.date,
      data: notification.request.content.data,
    });
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
