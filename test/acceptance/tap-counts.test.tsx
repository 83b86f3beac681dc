import { buildEntry, buildRange } from '@dev/fixtures/builders';
import { renderWithReminders, respondToReminder } from '@test/support/reminders';
import { renderApp } from '@test/support/render-app';
import { enterText, pressButton, pressRadio, pressTab } from '@test/support/user-actions';

const entries = [
  buildEntry({
    title: 'Coffee',
    categoryId: 'rest',
    startAt: '2026-12-30 14:00',
    endAt: '2026-12-30 14:30',
  }),
  buildEntry({ title: 'Draft report', startAt: '10:00', endAt: '11:00' }),
  buildEntry({ title: 'Statistics', categoryId: 'study', startAt: '11:30', endAt: '13:00' }),
];

function expectStoredEntry(app, fields, range) {
  expect(app.readStoredData().entries).toContainEqual(
    expect.objectContaining({ ...fields, ...range }),
  );
}

test('logs a usual activity that just ended in 1 tap', async () => {
  const app = await renderApp({ data: { entries } });

  await pressButton('Log Coffee');

  expectStoredEntry(app, { title: 'Coffee', categoryId: 'rest' }, buildRange('13:00', '14:40'));
});

test('logs a new title for the last hour in 3 taps and typing', async () => {
  const app = await renderApp({ data: { entries } });

  await pressButton('New entry');
  await enterText('Title', 'Team retro');
  await pressButton('1 h');
  await pressButton('Save');

  expectStoredEntry(app, { title: 'Team retro' }, buildRange('13:40', '14:40'));
});

test('fills an earlier gap with a usual activity in 3 taps', async () => {
  const app = await renderApp({ data: { entries } });

  await pressButton(/^30 min not logged/);
  await pressButton('Use Coffee');
  await pressButton('Save');

  expectStoredEntry(app, { title: 'Coffee', categoryId: 'rest' }, buildRange('11:00', '11:30'));
});

test('logs from a reminder in 1 tap', async () => {
  const app = await renderWithReminders({ entries });

  await respondToReminder(app.services, 'Same as last');

  expectStoredEntry(
    app,
    { title: 'Statistics', categoryId: 'study' },
    buildRange('14:30', '15:00'),
  );
});

test("shares last week's CSV in 3 taps", async () => {
  const { services } = await renderApp({ data: { entries } });

  await pressTab('Export');
  await pressRadio('Last week');
  await pressButton('Export');

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { fileName: 'done-log_2026-12-28_2027-01-03.csv' },
  ]);
});
