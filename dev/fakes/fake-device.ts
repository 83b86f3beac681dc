import type { Device, RegionalSettings } from '@/services/device';

import appConfig from '../../app.json';

const LAUNCH_TIME_ZONE = 'Europe/Berlin';

export type FakeDevice = Device & {
  timeZone: string;
  settingsOpenCount: number;
  reloadCount: number;
};

export function createFakeDevice(regionalSettings: Partial<RegionalSettings> = {}): FakeDevice {
  const device: FakeDevice = {
    timeZone: LAUNCH_TIME_ZONE,
    settingsOpenCount: 0,
    reloadCount: 0,
    appVersion: appConfig.expo.version,
    regionalSettings: {
      weekStart: 'mon',
      clock: '24h',
      dateOrder: 'dayFirst',
      regionCode: 'GB',
      ...regionalSettings,
    },
    hasTimeZoneChanged: () => device.timeZone !== LAUNCH_TIME_ZONE,
    generateUuid: () => crypto.randomUUID(),
    openSystemSettings: async () => {
      device.settingsOpenCount += 1;
    },
    reloadApp: async () => {
      device.reloadCount += 1;
    },
  };
  return device;
}
