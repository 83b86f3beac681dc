import { act, screen } from '@testing-library/react-native';

import { failWrites } from '@dev/fakes/memory-storage';
import { buildEntry } from '@dev/fixtures/builders';
import { getButton, getEditorTimes, listLabels } from '@test/support/queries';
import { advanceTime, renderApp, restartApp, returnToForeground } from '@test/support/render-app';
import { enterText, pickValue, pressButton, pressRadio } from '@test/support/user-actions';

async function startEntry(options) {
  const app = await renderApp(options);
  await pressButton('New entry');
  await enterText('Title', 'Draft report');
  return app;
}

async function pickTimes(start, end) {
  await pickValue(/^Start,/, start);
  await pickValue(/^End,/, end);
}

describe('a fresh install', () => {
  test("shows today's empty state", async () => {
    await renderApp();

    expect(screen.getByText('Nothing logged for this day')).toBeOnTheScreen();
  });

  test('offers exactly the five built-in categories', async () => {
    await renderApp();

    await pressButton('Log an activity');

    expect(listLabels('radio')).toEqual(['Work', 'Study', 'Rest', 'Exercise', 'Personal']);
  });
});

describe('saving a new entry', () => {
  test('shows its block and the day total on the Timeline', async () => {
    await startEntry();
    await pickTimes('10:00', '11:15');

    await pressButton('Save');

    expect(getButton(/^Draft report, Work, 10:00–11:15/)).toHaveTextContent(/1 h 15 min/);
    expect(getButton(/^1 h 15 min logged/)).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    const { services } = await startEntry();
    await pressButton('Save');

    await restartApp(services);

    expect(getButton(/^Draft report, Work/)).toBeOnTheScreen();
  });

  test("returns to the Timeline on the entry's date", async () => {
    await startEntry();
    await pickValue(/^Date,/, '2026-12-24');

    await pressButton('Save');

    expect(screen.getByText('24 December 2026')).toBeOnTheScreen();
  });

  test('makes its category the default for the next entry', async () => {
    await startEntry();
    await pressRadio('Study');
    await pressButton('Save');

    await pressButton('New entry');

    expect(screen.getByRole('radio', { name: 'Study' })).toBeChecked();
  });

  test('with a double tap stores one entry', async () => {
    const { readStoredData } = await startEntry();
    const { onClick } = getButton('Save').props;

    await act(async () => [onClick({ nativeEvent: {} }), onClick({ nativeEvent: {} })]);

    expect(readStoredData().entries).toHaveLength(1);
  });

  test('when storage fails shows a toast and keeps the form open', async () => {
    const { services } = await startEntry();
    failWrites(services.replicas);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draft report');
  });
});

describe('a new form', () => {
  test('focuses the title', async () => {
    await startEntry();

    expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
  });

  test('moves its start for a preset', async () => {
    await startEntry({ now: '14:00' });

    await pressButton('1 h');

    expect(getEditorTimes()).toBe('Today | 13:00 | 14:00');
  });

  test('is for the new day after the app stayed open overnight', async () => {
    await renderApp({ now: '2027-01-04 23:50' });
    await returnToForeground('2027-01-05 08:00');

    await pressButton('New entry');

    expect(getEditorTimes()).toBe('Today | 07:30 | 08:00');
  });

  test('on a past day is for 09:00 to 09:30', async () => {
    await renderApp();
    await pressButton('Previous day');

    await pressButton('New entry');

    expect(getEditorTimes()).toBe('Yesterday | 09:00 | 09:30');
  });

  test('ignores invalid link parameters', async () => {
    await renderApp({ url: '/entry/new?date=2027-02-31&intervalMin=45&startMs=abc&endMs=-1' });

    expect(getEditorTimes()).toBe('Today | 14:10 | 14:40');
  });
});

test.each([
  ['End must be after start.', () => pickTimes('12:00', '11:00')],
  ["Can't log the future.", () => pickTimes('14:00', '14:46')],
  ['Give it a title.', () => enterText('Title', '   ')],
  ['A title can have at most 100 characters.', () => enterText('Title', 'a'.repeat(101))],
  ['Notes can have at most 2,000 characters.', () => enterText('Notes', 'a'.repeat(2001))],
])('shows "%s" and saves nothing', async (expectedMessage, makeInvalid) => {
  const { readStoredData } = await startEntry();
  await makeInvalid();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(readStoredData().entries).toEqual([]);
});

test('rejects a span of more than 24 hours', async () => {
  await startEntry({ now: '00:10' });
  await pickValue(/^Start,/, '22:00');

  await pickValue(/^Start,/, '00:05');

  expect(screen.getByRole('alert')).toHaveTextContent('An entry can last at most 24 hours.');
});

test('"Ends next day" makes an overnight entry', async () => {
  await renderApp({ url: '/entry/new?date=2027-01-05' });
  await pickTimes('22:30', '01:15');

  await pressButton('Ends next day');

  expect(getEditorTimes()).toBe('5 Jan | 22:30 | 01:15, +1 day');
});

test('an overlap warns but does not block saving', async () => {
  const { readStoredData } = await startEntry({
    data: { entries: [buildEntry({ title: 'Stand-up' })] },
  });
  await pickTimes('10:30', '11:30');
  expect(screen.getByRole('alert')).toHaveTextContent('Overlaps with Stand-up');

  await pressButton('Save');

  expect(readStoredData().entries).toHaveLength(2);
});

test('touching entries get no overlap warning', async () => {
  await startEntry({ data: { entries: [buildEntry({ endAt: '10:05' })] } });

  await pickTimes('10:05', '10:10');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a title near its limit shows a counter of code points', async () => {
  await startEntry();

  await enterText('Title', '🎸'.repeat(90));

  expect(screen.getByText('90/100')).toBeOnTheScreen();
});

describe('closing a form with changes', () => {
  test.each([
    ['Keep editing', '/entry/new'],
    ['Discard', '/'],
  ])('and answering "%s" leads to %s', async (answer, expectedPathname) => {
    const { getPathname } = await startEntry();
    await pressButton('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();

    await pressButton(answer);

    expect(getPathname()).toBe(expectedPathname);
  });

  test('is what lets the app reload for a new time zone', async () => {
    const { services } = await startEntry();
    services.device.timeZone = 'Asia/Tokyo';
    await returnToForeground();
    expect(services.device.reloadCount).toBe(0);

    await pressButton('Save');
    await advanceTime(500);

    expect(services.device.reloadCount).toBe(1);
  });
});
