import { createNativeDevice } from './native-device';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ firstWeekday: 1, uses24hourClock: false }],
  getLocales: () => [{ regionCode: 'US' }],
}));

test('reads the regional settings of a US device', () => {
  expect(createNativeDevice().regionalSettings).toEqual({
    weekStart: 'sun',
    clock: '12h',
    dateOrder: 'monthFirst',
    regionCode: 'US',
  });
});
