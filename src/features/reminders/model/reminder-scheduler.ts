import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFormatter } from '@/domain/formatting/formatter';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import type { AppData } from '@/store/repository';

import { REMINDER_ACTIONS } from './reminder-response';
import { planNotifications } from './reminder-schedule';

export type SchedulerStatus = { isPermissionDenied: boolean; isExactTimingAllowed: boolean };

/** Keeps the scheduled notifications equal to what the stored settings call for. */
export type ReminderScheduler = {
  status: StoreApi<SchedulerStatus>;
  /** Reschedules on every change to the settings, whatever made it. Returns unsubscribe. */
  watchSettings: () => () => void;
  /** Dismisses delivered reminders, checks permission without a prompt, and reschedules. */
  refreshSchedule: () => Promise<void>;
  requestExactTiming: () => Promise<void>;
};

type SchedulerServices = Pick<Services, 'notifications' | 'diagnosticLog' | 'device'>;

export function createReminderScheduler(
  store: AppStore,
  { notifications, diagnosticLog, device }: SchedulerServices,
  showMessage: (message: string) => void,
): ReminderScheduler {
  const status = createStore<SchedulerStatus>(() => ({
    isPermissionDenied: false,
    isExactTimingAllowed: true,
  }));
  let queue = Promise.resolve();
  /** Set when reminders are turned on, the only time that the app prompts for permission. */
  let shouldPrompt = false;

  /** Updates run one at a time and read the latest settings, so two schedules never mix. */
  function enqueueUpdate(prepareUpdate?: () => Promise<unknown>): Promise<void> {
    queue = queue
      .then(prepareUpdate)
      .then(checkPermissions)
      .then(replaceSchedule)
      .catch(handleFailure);
    return queue;
  }

  async function checkPermissions(): Promise<void> {
    const { enabled } = store.getState().reminders;
    const isPrompting = enabled && shouldPrompt;
    shouldPrompt = false;
    if (isPrompting) await notifications.requestPermission();

    const permission = await notifications.getPermission();
    // Android can still prompt after a first refusal, which counts as a denial all the same.
    const wasRefused = enabled || status.getState().isPermissionDenied;
    const isPermissionDenied = permission === 'blocked' || (permission === 'askable' && wasRefused);
    status.setState({
      isPermissionDenied,
      isExactTimingAllowed: await notifications.isExactTimingAllowed(),
    });
    if (!enabled || !isPermissionDenied) return;

    store.updateReminders({ enabled: false });
    if (!isPrompting)
      showMessage('Reminders are off, because notifications are no longer allowed.');
  }

  async function replaceSchedule(): Promise<void> {
    const { reminders, preferences } = store.getState();
    const formatter = createFormatter(preferences.clock, device.regionalSettings.dateOrder);
    const plan = reminders.enabled ? planNotifications(reminders, formatter, Date.now()) : [];

    await notifications.cancelAllScheduled();
    if (plan.length > 0) await notifications.registerActions(REMINDER_ACTIONS);
    for (const notification of plan) await notifications.scheduleNotification(notification);

    const scheduledIds = plan.map(({ id }) => id).sort();
    if (scheduledIds.join() !== reminders.scheduledIds.join())
      store.updateReminders({ scheduledIds });
  }

  async function handleFailure(error: unknown): Promise<void> {
    diagnosticLog.recordEvent('Scheduling reminders failed', error);
    if (store.getState().reminders.enabled) {
      store.updateReminders({ enabled: false, scheduledIds: [] });
      showMessage("Couldn't set reminders.");
    }
    await notifications.cancelAllScheduled().catch((cancelError: unknown) => {
      diagnosticLog.recordEvent('Cancelling a partial schedule failed', cancelError);
    });
  }

  return {
    status,
    watchSettings: () =>
      store.subscribe((data, previous) => {
        if (getScheduleKey(data) === getScheduleKey(previous)) return;
        shouldPrompt ||= data.reminders.enabled && !previous.reminders.enabled;
        void enqueueUpdate();
      }),
    refreshSchedule: () => enqueueUpdate(notifications.dismissAllDelivered),
    requestExactTiming: () => enqueueUpdate(notifications.requestExactTiming),
  };
}

/** Changes whenever the notifications to schedule do. */
function getScheduleKey({ reminders, preferences }: AppData): string {
  return JSON.stringify({ ...reminders, scheduledIds: null, clock: preferences.clock });
}
