import { buildEntry, toTimeMs } from '@dev/fixtures/builders';

import { parseEntry, updateEntry } from './entry';

const NOW_MS = toTimeMs('14:40');
const TOKYO_TIMES = { startAt: '2027-01-05T10:00:00+09:00', endAt: '2027-01-05T11:00:00+09:00' };

test('changing the title keeps times that were stored in another zone', () => {
  expect(updateEntry(buildEntry(TOKYO_TIMES), { title: 'Renamed' }, NOW_MS)).toMatchObject(
    TOKYO_TIMES,
  );
});

test('changing the end rewrites only the end, in the current zone', () => {
  const entry = updateEntry(
    buildEntry(TOKYO_TIMES),
    { endMs: toTimeMs('2027-01-05 03:30') },
    NOW_MS,
  );

  expect(entry).toMatchObject({
    startAt: TOKYO_TIMES.startAt,
    endAt: '2027-01-05T03:30:00+01:00',
    durationMin: 90,
  });
});

test('an update advances updatedAt and keeps createdAt', () => {
  expect(updateEntry(buildEntry(), { highImpact: true }, NOW_MS)).toMatchObject({
    createdAt: '2027-01-01T12:00:00.000Z',
    updatedAt: '2027-01-07T13:40:00.000Z',
  });
});

test('a title of 100 emoji is within the limit', () => {
  expect(parseEntry({ ...buildEntry(), title: '🎸'.repeat(100) })).not.toBeNull();
});

test.each([
  ['a blank title', { title: '  ' }],
  ['a title of 101 characters', { title: 'a'.repeat(101) }],
  ['notes of 2,001 characters', { notes: 'a'.repeat(2001) }],
  ['an empty ID', { id: '' }],
  ['a date that does not exist', { startAt: '2027-02-31T10:00:00+01:00' }],
  ['an end before its start', { endAt: '2027-01-07T09:00:00+01:00' }],
])('a record with %s is invalid', (_description, fields) => {
  expect(parseEntry({ ...buildEntry(), ...fields })).toBeNull();
});
