import { yieldToEventLoop } from '@/domain/process-in-slices';
import { createFakeDevice } from '@dev/fakes/fake-device';
import { createFakeDiagnosticLog } from '@dev/fakes/fake-diagnostic-log';
import { createFakeNotifications } from '@dev/fakes/fake-notifications';
import { openStore } from '@dev/fixtures/open-store';

import { createReminderScheduler } from './reminder-scheduler';

function startScheduler() {
  const store = openStore();
  const notifications = createFakeNotifications();
  const services = {
    notifications,
    device: createFakeDevice(),
    diagnosticLog: createFakeDiagnosticLog(),
  };
  createReminderScheduler(store, services, jest.fn()).watchSettings();
  return { store, notifications };
}

test('a change made during scheduling leaves only the new schedule', async () => {
  const { store, notifications } = startScheduler();
  const { scheduleNotification } = notifications;
  jest.spyOn(notifications, 'scheduleNotification').mockImplementationOnce((notification) => {
    store.updateReminders({ intervalMin: 120, activeTo: '13:00' });
    return scheduleNotification(notification);
  });

  store.updateReminders({ enabled: true, intervalMin: 30 });
  await yieldToEventLoop();

  expect([...notifications.scheduled.keys()].sort()).toEqual([
    'reminder-daily-11:00',
    'reminder-daily-13:00',
  ]);
});

test('turning reminders on and off at once leaves nothing scheduled', async () => {
  const { store, notifications } = startScheduler();

  store.updateReminders({ enabled: true });
  store.updateReminders({ enabled: false });
  await yieldToEventLoop();

  expect(notifications.scheduled.size).toBe(0);
});

test('a failure part way through leaves nothing scheduled', async () => {
  const { store, notifications } = startScheduler();
  notifications.failureThreshold = 3;

  store.updateReminders({ enabled: true });
  await yieldToEventLoop();

  expect(notifications.scheduled.size).toBe(0);
});

test('stores the IDs of the scheduled notifications', async () => {
  const { store } = startScheduler();

  store.updateReminders({ enabled: true, activeTo: '10:00' });
  await yieldToEventLoop();

  expect(store.getState().reminders.scheduledIds).toEqual(['reminder-daily-10:00']);
});

test('changing the clock format rewrites the scheduled text', async () => {
  const { store, notifications } = startScheduler();
  store.updateReminders({ enabled: true });
  await yieldToEventLoop();

  store.updatePreferences({ clock: '12h' });
  await yieldToEventLoop();

  expect(notifications.scheduled.get('reminder-daily-10:00').body).toContain('9:00 AM');
});
