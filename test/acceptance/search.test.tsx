import { screen } from '@testing-library/react-native';

import { buildEntry } from '@dev/fixtures/builders';
import { listLabels } from '@test/support/queries';
import { advanceTime, renderApp } from '@test/support/render-app';
import { enterText, pressButton, pressCheckbox } from '@test/support/user-actions';

const entries = [
  buildEntry({
    title: 'Lab report',
    categoryId: 'study',
    highImpact: true,
    notes: 'Graded A.\nHanded in early.',
    startAt: '2019-12-17 19:00',
    endAt: '2019-12-17 21:15',
  }),
  buildEntry({
    title: 'Café with finance',
    notes: 'Figures for the REPORT',
    startAt: '2027-01-04 09:00',
    endAt: '2027-01-04 09:30',
  }),
  buildEntry({ title: 'Draft report' }),
];

const listResultTitles = () => listLabels('button', /–/).map((label) => label.split(',')[0]);

async function searchFor(text) {
  await enterText('Search titles and notes', text);
  await advanceTime(50);
}

let app;

beforeEach(async () => {
  app = await renderApp({ data: { entries } });
  await pressButton('Search');
});

test('finds titles and notes of all time, newest first', async () => {
  await searchFor('report');

  expect(listResultTitles()).toEqual(['Draft report', 'Café with finance', 'Lab report']);
});

test('needs every word, ignoring case and accents', async () => {
  await searchFor('figures CAFE');

  expect(listResultTitles()).toEqual(['Café with finance']);
});

test('shows the total time of the results', async () => {
  await searchFor('report');

  expect(screen.getByLabelText('3 h 45 min in 3 entries')).toBeOnTheScreen();
});

test('groups the results by day', async () => {
  await searchFor('report');

  expect(screen.getAllByRole('heading').map(({ children }) => children[0])).toEqual([
    'Today',
    'Monday 4 January',
    'Tuesday 17 December 2019',
  ]);
});

test('shows the first results while older months are still being scanned', async () => {
  await enterText('Search titles and notes', 'report');

  await advanceTime(0);

  expect(listResultTitles()).toEqual(['Draft report', 'Café with finance']);
  expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
});

test('a category chip narrows the results', async () => {
  await searchFor('report');

  await pressCheckbox('Study');

  expect(listResultTitles()).toEqual(['Lab report']);
});

test('says so when nothing matches', async () => {
  await searchFor('kayak');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('High Impact with no text lists every win', async () => {
  await pressCheckbox('High Impact');

  expect(listResultTitles()).toEqual(['Lab report']);
});

test('"Share as text" gives a dated list with the notes', async () => {
  await pressCheckbox('High Impact');

  await pressButton('Share as text');

  expect(app.services.shareSheet.sharedTexts).toEqual([
    'Tuesday 17 December 2019\n- Lab report (2 h 15 min) ★\n  Graded A.\n  Handed in early.',
  ]);
});
