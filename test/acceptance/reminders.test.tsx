import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fake-services';
import { failWrites } from '@dev/fakes/memory-storage';
import { buildEntry, toTimeMs } from '@dev/fixtures/builders';
import { getButton, getEditorTimes, queryButton } from '@test/support/queries';
import { renderWithReminders, respondToReminder } from '@test/support/reminders';
import { renderApp, returnToForeground } from '@test/support/render-app';
import {
  enterText,
  pickValue,
  pressButton,
  pressCheckbox,
  pressRadio,
  setSwitch,
} from '@test/support/user-actions';

const getReminderSwitch = () => screen.getByRole('switch', { name: 'Remind me to log' });

async function enableReminders(systemState = {}) {
  const app = await renderApp({ url: '/settings' });
  Object.assign(app.services.notifications, systemState);
  await setSwitch('Remind me to log', true);
  return app.services;
}

describe('turning reminders on', () => {
  test('schedules one for each hour of the default active hours', async () => {
    const { notifications } = await enableReminders();

    expect(notifications.scheduled.size).toBe(9);
  });

  test('shows the time of the next one', async () => {
    await enableReminders();

    expect(screen.getByText('Next reminder at 15:00.')).toBeOnTheScreen();
  });

  test('without permission turns the switch off and links to the system settings', async () => {
    const { device } = await enableReminders({ permission: 'blocked' });
    expect(getReminderSwitch()).not.toBeChecked();

    await pressButton('Enable in system settings');

    expect(device.settingsOpenCount).toBe(1);
  });

  test('when scheduling throws says so and stays off', async () => {
    await enableReminders({ failureThreshold: 2 });

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't set reminders.");
    expect(getReminderSwitch()).not.toBeChecked();
  });

  test('asks for exact timing until it is allowed', async () => {
    await enableReminders({ allowsExactTiming: false });

    await pressButton('Allow exact timing');

    expect(queryButton('Allow exact timing')).toBeNull();
  });
});

test('blocked permission shows the system settings row before any attempt', async () => {
  const services = createFakeServices();
  services.notifications.permission = 'blocked';

  await renderApp({ url: '/settings', services });

  expect(getButton('Enable in system settings')).toBeOnTheScreen();
});

describe('changing the schedule', () => {
  test('to another interval replaces the old notifications', async () => {
    const { notifications } = await enableReminders();

    await pressRadio('2 h');

    expect(notifications.scheduled.size).toBe(4);
  });

  test('to skip today moves the next reminder to tomorrow', async () => {
    await enableReminders();

    await pressCheckbox('Thursday');

    expect(screen.getByText('Next reminder tomorrow at 10:00.')).toBeOnTheScreen();
  });

  test('to hours shorter than the interval shows an error and keeps the old notifications', async () => {
    const { notifications } = await enableReminders();

    await pickValue(/^Active until/, '09:30');

    expect(screen.getByRole('alert')).toHaveTextContent(/shorter than the time between reminders/);
    expect(notifications.scheduled.size).toBe(9);
  });
});

describe('returning to the foreground', () => {
  test('schedules lost reminders again', async () => {
    const { notifications } = await enableReminders();
    notifications.scheduled.clear();

    await returnToForeground();

    expect(notifications.scheduled.size).toBe(9);
  });

  test('notices that permission was revoked', async () => {
    const { notifications } = await enableReminders();
    notifications.permission = 'blocked';

    await returnToForeground();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Reminders are off/);
    expect(notifications.scheduled.size).toBe(0);
  });

  test('dismisses delivered reminders', async () => {
    const { notifications } = await enableReminders();
    notifications.dismissalCount = 0;

    await returnToForeground();

    expect(notifications.dismissalCount).toBe(1);
  });
});

describe('tapping a reminder', () => {
  test('opens the editor on the last interval', async () => {
    const { services } = await renderWithReminders();

    await respondToReminder(services);

    expect(getEditorTimes()).toBe('Today | 14:30 | 15:00');
  });

  test('replaces an open form that has no changes', async () => {
    const { services, getPathname } = await renderWithReminders({
      url: '/entry/new?date=2027-01-05',
    });

    await respondToReminder(services);
    expect(getEditorTimes()).toBe('Today | 14:30 | 15:00');
    await pressButton('Close');

    expect(getPathname()).toBe('/');
  });

  test('leaves a form with unsaved changes alone', async () => {
    const { services } = await renderWithReminders({ url: '/entry/new' });
    await enterText('Title', 'Half typed');

    await respondToReminder(services);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half typed');
  });
});

describe('at a cold start', () => {
  function launchFromResponse(response) {
    const services = createFakeServices();
    const data = { route: '/entry/new', intervalMin: 120, sinceTime: '13:00' };
    services.notifications.sendResponse({ ...response, data, deliveredAtMs: toTimeMs('15:00') });
    return renderApp({ services, now: '15:00' });
  }

  test('a tap opens the editor', async () => {
    await launchFromResponse({ actionId: null, replyText: '' });

    expect(getEditorTimes()).toBe('Today | 13:00 | 15:00');
  });

  test('a reply is saved and shown', async () => {
    await launchFromResponse({ actionId: 'reply', replyText: 'Team retro' });

    expect(getButton(/^Team retro, Work, 13:00–15:00/)).toBeOnTheScreen();
  });
});

describe('a typed reply', () => {
  test('can be undone', async () => {
    const { services, readStoredData } = await renderWithReminders({ url: '/settings' });
    await respondToReminder(services, 'Type it', 'Team retro');
    expect(getButton(/^Team retro, Work, 14:30–15:00/)).toBeOnTheScreen();

    await pressButton('Undo');

    expect(readStoredData().entries).toEqual([]);
  });

  test('opens in the editor when its range is already logged', async () => {
    const { services } = await renderWithReminders({ entries: [buildEntry({ endAt: '15:00' })] });

    await respondToReminder(services, 'Type it', 'Q&A at 100%, a%20b');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Q&A at 100%, a%20b');
  });

  test('that opened in the editor is not discarded without a question', async () => {
    const { services } = await renderWithReminders();
    await respondToReminder(services, 'Type it', 'a'.repeat(101));

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('that opened over an unsaved form returns to that form when saved', async () => {
    const { services } = await renderWithReminders({ url: '/entry/new' });
    await enterText('Title', 'Half typed');
    await respondToReminder(services, 'Type it', 'a'.repeat(101));
    await enterText('Title', 'Shorter');

    await pressButton('Save');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half typed');
  });

  test('after a time zone change logs one interval and holds back the reload', async () => {
    const { services, readStoredData } = await renderWithReminders();
    services.device.timeZone = 'America/New_York';
    jest.setSystemTime(toTimeMs('21:00'));

    await respondToReminder(services, 'Type it', 'Team retro');
    await returnToForeground();

    expect(readStoredData().entries).toMatchObject([{ durationMin: 30 }]);
    expect(services.device.reloadCount).toBe(0);
  });

  test('opens in the editor when storage fails', async () => {
    const { services } = await renderWithReminders();
    failWrites(services.replicas);

    await respondToReminder(services, 'Type it', 'Team retro');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Team retro');
  });
});
