import type { Page } from '@playwright/test';

import { pickTime } from '@dev/automation/preview-page';
import type { FakeNotifications } from '@dev/fakes/fake-notifications';

import { captureState } from './capture-state';

const SETTINGS = { url: '/settings' };

async function enableReminders(
  page: Page,
  systemState: Partial<FakeNotifications> = {},
): Promise<void> {
  await page.evaluate(
    (state) => void Object.assign(window.previewServices.notifications, state),
    systemState,
  );
  await page.getByRole('switch', { name: 'Remind me to log' }).click();
}

captureState('settings-reminders-off', SETTINGS);
captureState('settings-reminders-on', {
  ...SETTINGS,
  capturesFullHeight: true,
  data: { reminders: { enabled: true, activeWeekdays: [1, 2, 3, 4, 5] } },
});
captureState(
  'settings-large-text',
  { url: '/settings?fontScale=2', capturesFullHeight: true },
  enableReminders,
);
captureState('settings-permission-denied', SETTINGS, (page) =>
  enableReminders(page, { permission: 'blocked' }),
);
captureState('settings-exact-timing', SETTINGS, (page) =>
  enableReminders(page, { allowsExactTiming: false }),
);
captureState('settings-scheduling-failed', SETTINGS, (page) =>
  enableReminders(page, { failureThreshold: 0 }),
);
captureState('settings-delete-all', { url: '/delete-all' }, (page) =>
  page.getByRole('textbox').fill('DELETE'),
);

captureState('settings-short-hours', SETTINGS, async (page) => {
  await enableReminders(page);
  await pickTime(page, /^Active until/, '09:30');
});
