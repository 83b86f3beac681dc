import {
  MAX_SCHEDULED_COUNT,
  type NotificationAction,
  type NotificationPermission,
  type NotificationResponse,
  type Notifications,
  type RepeatingNotification,
} from '@/services/notifications';

export type FakeNotifications = Notifications & {
  /** A prompt turns `askable` into `granted`. */
  permission: NotificationPermission;
  allowsExactTiming: boolean;
  /** `scheduleNotification` throws once this many notifications are scheduled. */
  failureThreshold: number;
  scheduled: Map<string, RepeatingNotification>;
  actions: readonly NotificationAction[];
  dismissalCount: number;
  /** Before the app subscribes, the response is kept, as at a cold start. */
  sendResponse: (response: NotificationResponse) => void;
};

export function createFakeNotifications(): FakeNotifications {
  let responseListener: ((response: NotificationResponse) => void) | null = null;
  const pendingResponses: NotificationResponse[] = [];

  const fake: FakeNotifications = {
    permission: 'askable',
    allowsExactTiming: true,
    failureThreshold: Infinity,
    scheduled: new Map(),
    actions: [],
    dismissalCount: 0,
    getPermission: async () => fake.permission,
    requestPermission: async () => {
      if (fake.permission === 'askable') fake.permission = 'granted';
    },
    isExactTimingAllowed: async () => fake.allowsExactTiming,
    requestExactTiming: async () => {
      fake.allowsExactTiming = true;
    },
    registerActions: async (actions) => {
      fake.actions = actions;
    },
    scheduleNotification: async (notification) => {
      if (fake.scheduled.size >= fake.failureThreshold)
        throw new Error(`Injected failure for notification "${notification.id}"`);
      if (fake.scheduled.size < MAX_SCHEDULED_COUNT)
        fake.scheduled.set(notification.id, notification);
    },
    cancelAllScheduled: async () => fake.scheduled.clear(),
    dismissAllDelivered: async () => {
      fake.dismissalCount += 1;
    },
    subscribeToResponses: (listener) => {
      responseListener = listener;
      pendingResponses.splice(0).forEach(listener);
      return () => (responseListener = null);
    },
    sendResponse: (response) => {
      if (responseListener) responseListener(response);
      else pendingResponses.push(response);
    },
  };
  return fake;
}
