import { buildEntry, toTimeMs } from '@dev/fixtures/builders';

import { MINUTE_MS } from '../time/time-range';
import { formatTimestamp } from '../time/timestamp';
import { suggestTitles } from './suggest-titles';

function buildUse(title, startAt, categoryId = 'work') {
  const endAt = formatTimestamp(toTimeMs(startAt) + 15 * MINUTE_MS);
  return buildEntry({ title, startAt, endAt, categoryId });
}

const getTopTitle = (entries, startAt) => suggestTitles(entries, toTimeMs(startAt))[0].title;

test('a recent title ranks above an older one', () => {
  expect(
    getTopTitle([buildUse('Old', '2026-12-01 09:00'), buildUse('Recent', '09:00')], '14:00'),
  ).toBe('Recent');
});

test('a title used at the same time of day ranks above a more recent one', () => {
  const entries = [buildUse('Lunch', '2027-01-06 12:30'), buildUse('Dinner', '2027-01-06 19:00')];

  expect(getTopTitle(entries, '12:00')).toBe('Lunch');
});

test('the title that followed the previous activity before ranks first', () => {
  const entries = [
    buildUse('Run', '2027-01-05 07:00'),
    buildUse('Shower', '2027-01-05 08:00'),
    buildUse('Email', '2027-01-06 09:00'),
    buildUse('Run', '2027-01-06 18:00'),
  ];

  expect(getTopTitle(entries, '14:00')).toBe('Shower');
});

test('a title appears once, with its latest spelling and category', () => {
  const entries = [buildUse('reading', '08:00', 'study'), buildUse('Reading', '09:00', 'rest')];

  expect(suggestTitles(entries, toTimeMs('14:00'))).toEqual([
    { title: 'Reading', categoryId: 'rest' },
  ]);
});
