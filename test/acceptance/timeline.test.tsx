import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry } from '@dev/fixtures/builders';
import { getButton, getEditorTimes, listLabels } from '@test/support/queries';
import { advanceTime, renderApp } from '@test/support/render-app';
import { enterText, pickValue, pressButton } from '@test/support/user-actions';

const renderWith = (entries, options) => renderApp({ data: { entries }, ...options });

async function runBlockAction(actionName) {
  await fireEvent(getButton(/^Draft report, /), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test.each([
  ['the back arrow', () => pressButton('Previous day'), '6 January 2027'],
  ['the week strip', () => pressButton(/^Monday 4 January/), '4 January 2027'],
  ['the date picker', () => pickValue(/change date$/, '2026-03-01'), '1 March 2026'],
])('%s selects a day', async (_control, selectDay, expectedDate) => {
  await renderApp();

  await selectDay();

  expect(screen.getByText(expectedDate)).toBeOnTheScreen();
});

test('the forward arrow stops at today', async () => {
  await renderApp();

  expect(getButton('Next day')).toBeDisabled();
});

test('"Today" follows the clock past midnight', async () => {
  await renderApp({ now: '23:59' });
  await pressButton('Previous day');
  await pressButton('Today');

  await advanceTime(60_000);

  expect(screen.getByText('8 January 2027')).toBeOnTheScreen();
});

test('an entry from the day before is marked as continued and counts its clipped minutes', async () => {
  await renderWith([buildEntry({ startAt: '2027-01-06 22:30', endAt: '01:15' })]);

  expect(getButton(/^Draft report, /)).toHaveTextContent(/Continued from 22:30/);
  expect(getButton(/^1 h 15 min logged/)).toBeOnTheScreen();
});

test('an entry that ends at midnight is not on the next day', async () => {
  await renderWith([buildEntry({ startAt: '2027-01-06 23:00', endAt: '00:00' })]);

  expect(screen.getByText('Nothing logged for this day')).toBeOnTheScreen();
});

test('an entry whose category is missing shows under a placeholder', async () => {
  await renderWith([buildEntry({ categoryId: 'missing' })]);

  expect(getButton(/^Draft report, No category/)).toBeOnTheScreen();
});

describe('with the 12-hour clock', () => {
  beforeEach(() =>
    renderApp({
      now: '17:00',
      data: {
        entries: [buildEntry({ startAt: '15:17', endAt: '16:00' })],
        preferences: { clock: '12h' },
      },
    }),
  );

  test('the axis uses it', () => {
    expect(screen.getByText('3:00 PM', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('the block and the editor use it', async () => {
    await pressButton(/^Draft report, Work, 3:17 PM–4:00 PM/);

    expect(getEditorTimes()).toBe('Today | 3:17 PM | 4:00 PM');
  });
});

test('saving part of a gap leaves the rest as a gap', async () => {
  await renderWith([buildEntry()], { now: '13:00' });
  await pressButton('2 h not logged, 11:00–13:00');
  await enterText('Title', 'Lunch');
  await pressButton('30 min');

  await pressButton('Save');

  expect(listLabels('button', /not logged/)).toEqual(['1 h 30 min not logged, 11:30–13:00']);
});

describe("the screen reader's move action", () => {
  test('moves the entry by 5 minutes', async () => {
    await renderWith([buildEntry()]);

    await runBlockAction('moveLater');

    expect(getButton(/^Draft report, Work, 10:05–11:05/)).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const entry = buildEntry();
    const { readStoredData } = await renderWith([entry]);
    await runBlockAction('moveLater');

    await pressButton('Undo');

    expect(readStoredData().entries).toEqual([entry]);
  });

  test('refuses to move an entry into the future', async () => {
    await renderWith([buildEntry({ endAt: '14:45' })]);

    await runBlockAction('moveLater');

    expect(screen.getByRole('alert')).toHaveTextContent("Can't log the future.");
  });
});
