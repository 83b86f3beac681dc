import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { getDateOrder } from '@/domain/formatting/date-order';
import type { Device } from '@/services/device';

/** expo-localization numbers weekdays from 1. */
const SUNDAY = 1;

export function createNativeDevice(): Device {
  const [{ firstWeekday, uses24hourClock, timeZone }] = getCalendars();
  const [{ regionCode }] = getLocales();

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    regionalSettings: {
      weekStart: firstWeekday === SUNDAY ? 'sun' : 'mon',
      clock: uses24hourClock === false ? '12h' : '24h',
      dateOrder: getDateOrder(regionCode),
      regionCode,
    },
    hasTimeZoneChanged: () => getCalendars()[0].timeZone !== timeZone,
    generateUuid: () => randomUUID(),
    openSystemSettings: () => Linking.openSettings(),
    reloadApp: () => reloadAppAsync(),
  };
}
