import type { ClockTime } from '@/domain/time/clock-time';

export type RepeatingNotification = {
  /** Scheduling an ID again replaces its notification. */
  id: string;
  body: string;
  data: Record<string, unknown>;
  clockTime: ClockTime;
  /** 0 for Sunday. Null repeats daily. */
  weekdayIndex: number | null;
};

/** A button on a notification. With `textInput`, it takes a typed reply. It opens the app. */
export type NotificationAction = {
  id: string;
  label: string;
  textInput?: { placeholder: string; submitButtonTitle: string };
};

export type NotificationResponse = {
  /** Null for a tap on the notification itself. */
  actionId: string | null;
  replyText: string;
  deliveredAtMs: number;
  data: unknown;
};

/** `blocked` means that only the system settings can grant permission. */
export type NotificationPermission = 'granted' | 'askable' | 'blocked';

/** Local notifications only. */
export type Notifications = {
  getPermission: () => Promise<NotificationPermission>;
  /** Prompts if the system still allows a prompt. */
  requestPermission: () => Promise<void>;
  /** While this is false, Android can deliver up to an hour late. Always true on iOS. */
  isExactTimingAllowed: () => Promise<boolean>;
  requestExactTiming: () => Promise<void>;
  /** Sets the actions of every notification. Call it before `scheduleNotification`. */
  registerActions: (actions: readonly NotificationAction[]) => Promise<void>;
  scheduleNotification: (notification: RepeatingNotification) => Promise<void>;
  cancelAllScheduled: () => Promise<void>;
  dismissAllDelivered: () => Promise<void>;
  /** Reports each response once, including the one that launched the app. Returns unsubscribe. */
  subscribeToResponses: (listener: (response: NotificationResponse) => void) => () => void;
};

/** iOS keeps this many scheduled notifications and silently drops the rest. */
export const MAX_SCHEDULED_COUNT = 64;
