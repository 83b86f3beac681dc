import { createFormatter } from '@/domain/formatting/formatter';
import { DEFAULT_REMINDER_SETTINGS } from '@/domain/settings/reminder-settings';
import { toTimeMs } from '@dev/fixtures/builders';

import { planNotifications } from './reminder-schedule';

/** Plans at 08:00 on a Thursday. */
function planWith(changes, clock = '24h') {
  return planNotifications(
    { ...DEFAULT_REMINDER_SETTINGS, ...changes },
    createFormatter(clock, 'dayFirst'),
    toTimeMs('08:00'),
  );
}

const listClockTimes = (plan) => plan.map(({ clockTime }) => clockTime);

test('the first reminder comes one interval after the active hours begin', () => {
  expect(listClockTimes(planWith({ intervalMin: 120 }))).toEqual([
    '11:00',
    '13:00',
    '15:00',
    '17:00',
  ]);
});

test('the end of the active hours is included', () => {
  expect(planWith({ intervalMin: 60 }).at(-1).clockTime).toBe('18:00');
});

test('hours that wrap past midnight on Fridays remind on Saturday', () => {
  expect(
    planWith({ intervalMin: 120, activeFrom: '22:00', activeTo: '02:00', activeWeekdays: [5] }),
  ).toMatchObject([
    { weekdayIndex: 6, clockTime: '00:00' },
    { weekdayIndex: 6, clockTime: '02:00' },
  ]);
});

test('equal times mean all day', () => {
  const plan = planWith({ intervalMin: 30, activeFrom: '09:00', activeTo: '09:00' });

  expect(new Set(listClockTimes(plan)).size).toBe(48);
});

test('all seven weekdays use daily notifications', () => {
  expect(planWith({})[0]).toEqual({
    id: 'reminder-daily-10:00',
    body: 'What have you done since 09:00? Tap to log it.',
    data: { route: '/entry/new', intervalMin: 60, sinceTime: '09:00' },
    clockTime: '10:00',
    weekdayIndex: null,
  });
});

test('fewer weekdays use the next 64 weekly notifications in time order', () => {
  const plan = planWith({ intervalMin: 30, activeWeekdays: [1, 2, 3, 4, 5] });

  expect([plan.length, plan[0].id, plan.at(-1).id]).toEqual([
    64,
    'reminder-4-09:30',
    'reminder-2-14:00',
  ]);
});

test('the text follows the 12-hour clock', () => {
  expect(planWith({ activeFrom: '15:17' }, '12h')[0].body).toBe(
    'What have you done since 3:17 PM? Tap to log it.',
  );
});
