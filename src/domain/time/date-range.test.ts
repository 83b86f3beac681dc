import { getMonthRange, getWeekRange, listDates } from './date-range';

test('a Sunday ends a week that starts on Monday', () => {
  expect(getWeekRange('2027-01-03', 'mon')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

test('a Sunday begins a week that starts on Sunday', () => {
  expect(getWeekRange('2027-01-03', 'sun')).toEqual({ from: '2027-01-03', to: '2027-01-09' });
});

test('the month before 31 March is all of February', () => {
  expect(getMonthRange('2027-03-31', -1)).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});

test('listing dates includes both ends', () => {
  expect(listDates({ from: '2026-12-31', to: '2027-01-01' })).toEqual(['2026-12-31', '2027-01-01']);
});
