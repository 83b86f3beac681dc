import { screen } from '@testing-library/react-native';

import { buildCategories, buildEntry } from '@dev/fixtures/builders';
import { getButton, listLabels } from '@test/support/queries';
import { renderApp } from '@test/support/render-app';
import {
  enterText,
  pickValue,
  pressButton,
  pressRadio,
  pressTab,
} from '@test/support/user-actions';

const entries = [
  buildEntry({ title: 'Planning', startAt: '2026-12-29 10:00', endAt: '2026-12-29 10:20' }),
  buildEntry({ title: 'Friday review', startAt: '2027-01-01 10:00', endAt: '2027-01-01 14:00' }),
  buildEntry({
    title: 'Flashcards',
    categoryId: 'study',
    highImpact: true,
    startAt: '2027-01-05 10:00',
    endAt: '2027-01-05 10:30',
  }),
  buildEntry({ title: 'Draft report' }),
];

const renderInsights = (now) => renderApp({ url: '/insights', data: { entries }, now });

test("the week's donut shows the total and each category's share", async () => {
  await renderInsights();

  expect(
    screen.getByLabelText('Time by category, 1 h 30 min in total: Work 67%, Study 33%'),
  ).toBeOnTheScreen();
});

test.each([
  ['Average per active day', /45 min.*2 active days/],
  ['Entries', /^Entries2$/],
  ['Longest entry', /Draft report/],
  ['Time of day', /Busiest 10:00–11:00/],
])('shows %s', async (label, expectedText) => {
  await renderInsights();

  expect(screen.getByText(label).parent).toHaveTextContent(expectedText);
});

test('the total is compared with the same part of last week', async () => {
  await renderInsights();

  expect(screen.getByText('↑ 1 h 10 min on this time last week')).toBeOnTheScreen();
});

test('a range without entries shows the empty state', async () => {
  await renderInsights();
  await pressRadio('Day');

  await pressButton('Previous day');

  expect(screen.getByText('No activities in this range.')).toBeOnTheScreen();
});

test('the forward arrow stops at the period that holds today', async () => {
  await renderInsights();

  expect(getButton('Next week')).toBeDisabled();
});

test('the month before 31 March is 1 to 28 February', async () => {
  await renderInsights('2027-03-31 12:00');
  await pressRadio('Month');

  await pressButton('Previous month');

  expect(screen.getByText('1 Feb – 28 Feb')).toBeOnTheScreen();
});

test('a custom range covers the picked dates', async () => {
  await renderInsights();
  await pressRadio('Custom');

  await pickValue(/^From,/, '2027-01-01');
  await pickValue(/^To,/, '2027-01-05');

  expect(screen.getByLabelText(/4 h 30 min in total/)).toBeOnTheScreen();
});

test('tapping a bar shows its values', async () => {
  await renderInsights();

  await pressButton(/^Tue 5 Jan/);

  expect(screen.getByText('Tue 5 Jan').parent.parent).toHaveTextContent(/Study30 min/);
});

test.each([/^Study, 30 min/, /^High Impact, 1/])('%s opens the matching entries', async (name) => {
  await renderInsights();

  await pressButton(name);

  expect(listLabels('button', /–/)).toEqual([
    'Flashcards, Study, 10:00–10:30, 30 min, High Impact',
  ]);
});

test('an edit made from the list shows in the list', async () => {
  await renderInsights();
  await pressButton(/^Study, 30 min/);
  await pressButton(/^Flashcards/);
  await enterText('Title', 'Vocabulary');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Study' })).toBeOnTheScreen();
  expect(getButton(/^Vocabulary, Study/)).toBeOnTheScreen();
});

test('the hidden tab catches up with a change only when it is shown again', async () => {
  await renderInsights();
  await pressTab('Timeline');
  await pressButton('Log Draft report');
  expect(
    screen.getByLabelText(/1 h 30 min in total/, { includeHiddenElements: true }),
  ).toBeOnTheScreen();

  await pressTab('Insights');

  expect(screen.getByLabelText(/2 h in total/)).toBeOnTheScreen();
});

test('a long legend shows its remaining categories on request', async () => {
  const categories = buildCategories(12);
  await renderApp({
    url: '/insights',
    data: { categories, entries: categories.map(({ id }) => buildEntry({ categoryId: id })) },
  });

  await pressButton('Show all 12 categories');

  expect(listLabels('button', /^Project/)).toHaveLength(12);
});
