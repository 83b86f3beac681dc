import { formatDuration, formatEntryCount, formatPercent } from './quantities';

test.each([
  [0, '0 min'],
  [45, '45 min'],
  [75, '1 h 15 min'],
  [120_000, '2,000 h'],
])('%i minutes are "%s"', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test.each([
  [1, '1 entry'],
  [58_400, '58,400 entries'],
])('a count of %i is "%s"', (entryCount, expected) => {
  expect(formatEntryCount(entryCount)).toBe(expected);
});

test('a share that rounds to 0 is "<1%"', () => {
  expect(formatPercent(0)).toBe('<1%');
});
