import { screen } from '@testing-library/react-native';

import { buildEntry } from '@dev/fixtures/builders';
import { getButton, getEditorTimes, queryButton } from '@test/support/queries';
import { advanceTime, renderApp } from '@test/support/render-app';
import { pressButton, pressTab, setSwitch } from '@test/support/user-actions';

const entry = buildEntry();

async function openEntry(storedEntry = entry) {
  const app = await renderApp({ data: { entries: [storedEntry] } });
  await pressButton(/^Draft report, /);
  return app;
}

async function deleteEntry() {
  const app = await openEntry();
  await pressButton('Delete');
  expect(screen.getByText('Delete this entry?')).toBeOnTheScreen();
  await pressButton('Delete');
  return app;
}

describe('marking an entry as High Impact', () => {
  beforeEach(async () => {
    await openEntry();
    await setSwitch('High Impact', true);
    await pressButton('Save');
  });

  test('marks its block', () => {
    expect(getButton('Draft report, Work, 10:00–11:00, 1 h, High Impact')).toBeOnTheScreen();
  });

  test('raises the count in Insights', async () => {
    await pressTab('Insights');

    expect(getButton('High Impact, 1')).toBeOnTheScreen();
  });
});

test('a preset moves the end of a saved entry', async () => {
  await openEntry();

  await pressButton('2 h');

  expect(getEditorTimes()).toBe('Today | 10:00 | 12:00');
});

test('an entry does not overlap itself', async () => {
  await openEntry();

  expect(screen.queryByRole('alert')).toBeNull();
});

test('an unchanged form closes without a prompt', async () => {
  const { getPathname } = await openEntry();

  await pressButton('Close');

  expect(getPathname()).toBe('/');
});

test('an entry from another time zone shows its original times', async () => {
  await openEntry(
    buildEntry({ startAt: '2027-01-07T10:00:00+05:45', endAt: '2027-01-07T11:15:00+05:45' }),
  );

  expect(screen.getByText('Logged as 10:00–11:15 (UTC+5:45)')).toBeOnTheScreen();
});

test('a link to an unknown entry says that it was not found', async () => {
  await renderApp({ url: '/entry/unknown' });

  expect(screen.getByText('Entry not found')).toBeOnTheScreen();
});

test('a deleted entry leaves the Timeline', async () => {
  await deleteEntry();

  expect(screen.getByText('Nothing logged for this day')).toBeOnTheScreen();
});

test('Undo within 5 seconds restores the same ID and values', async () => {
  const { readStoredData } = await deleteEntry();
  await advanceTime(4600);

  await pressButton('Undo');

  expect(readStoredData().entries).toEqual([entry]);
});

test('Undo is gone after 5 seconds', async () => {
  await deleteEntry();

  await advanceTime(5000);

  expect(queryButton('Undo')).toBeNull();
});
