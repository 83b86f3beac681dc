import { formatTimestamp } from '@/domain/time/timestamp';
import { buildRange, toTimeMs } from '@dev/fixtures/builders';

import { findTimeCorrection } from './draft-errors';
import { applyDurationPreset, setDate, setEndTime, setStartTime } from './entry-draft';

function buildDraft(startAt, endAt) {
  return { ...buildRange(startAt, endAt), isStartEdited: false };
}

describe('a duration preset', () => {
  test('moves the start again after an earlier preset', () => {
    const draft = applyDurationPreset(buildDraft('13:30', '14:00'), 60);

    expect(applyDurationPreset(draft, 120)).toMatchObject(buildRange('12:00', '14:00'));
  });

  test('moves the end once the start was edited', () => {
    const draft = setStartTime(buildDraft('13:30', '14:00'), '10:00');

    expect(applyDurationPreset(draft, 60)).toMatchObject(buildRange('10:00', '11:00'));
  });
});

test('a start picked just after midnight is on the new day', () => {
  expect(setStartTime(buildDraft('2027-01-06 23:50', '00:20'), '00:05').startMs).toBe(
    toTimeMs('00:05'),
  );
});

describe('picking an end', () => {
  test('before the start does not roll over to the next day', () => {
    expect(setEndTime(buildDraft('12:00', '13:00'), '11:00').endMs).toBe(toTimeMs('11:00'));
  });

  test('keeps an overnight end on its date', () => {
    expect(setEndTime(buildDraft('2027-01-06 22:30', '01:15'), '02:00').endMs).toBe(
      toTimeMs('02:00'),
    );
  });

  test("later than the start's clock time moves it back to the start's date", () => {
    expect(setEndTime(buildDraft('2027-01-06 22:30', '01:15'), '23:00').endMs).toBe(
      toTimeMs('2027-01-06 23:00'),
    );
  });

  test('unchanged keeps the later of two equal clock times', () => {
    const draft = buildDraft('2025-10-26T01:00:00+02:00', '2025-10-26T02:30:00+01:00');

    expect(setEndTime(draft, '02:30').endMs).toBe(draft.endMs);
  });
});

describe('picking a date', () => {
  test("keeps the clock times and takes that date's offset", () => {
    const draft = buildDraft('2026-04-10T15:00:00+02:00', '2026-04-10T17:00:00+02:00');

    expect(formatTimestamp(setDate(draft, '2026-03-01').startMs)).toBe('2026-03-01T15:00:00+01:00');
  });

  test('keeps an overnight entry overnight', () => {
    expect(setDate(buildDraft('2027-01-06 22:30', '01:15'), '2027-01-02')).toMatchObject(
      buildRange('2027-01-02 22:30', '2027-01-03 01:15'),
    );
  });
});

test.each([
  ['2027-01-05 22:30', '2027-01-05 01:15', 'Ends next day'],
  ['22:30', '01:15', 'Started the day before'],
  ['2027-01-06 00:00', '00:10', 'Started the day after'],
  ['14:00', '16:00', undefined],
])('the correction for %s to %s is %s', (startAt, endAt, expectedLabel) => {
  expect(findTimeCorrection(buildDraft(startAt, endAt), toTimeMs('14:40'))?.label).toBe(
    expectedLabel,
  );
});
