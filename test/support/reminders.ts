import { act } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fake-services';

import { advanceTime, renderApp } from './render-app';

/** Launches at 15:00 with permission granted and a reminder every 30 minutes. */
export function renderWithReminders({ url = '/', entries = [] } = {}) {
  const services = createFakeServices();
  services.notifications.permission = 'granted';
  return renderApp({
    url,
    services,
    now: '15:00',
    data: { entries, reminders: { enabled: true, intervalMin: 30 } },
  });
}

/** Responds to the reminder that the app scheduled for 15:00. Without `actionLabel`, it taps it. */
export async function respondToReminder({ notifications }, actionLabel?: string, replyText = '') {
  const { data } = notifications.scheduled.get('reminder-daily-15:00');
  const actionId = actionLabel
    ? notifications.actions.find(({ label }) => label === actionLabel).id
    : null;
  await act(async () =>
    notifications.sendResponse({ actionId, replyText, data, deliveredAtMs: Date.now() }),
  );
  await advanceTime(20);
}
