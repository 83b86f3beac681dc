import type { DateOrder } from '@/domain/formatting/date-order';
import type { ClockFormat } from '@/domain/settings/preferences';
import type { WeekStart } from '@/domain/time/date-range';

export type RegionalSettings = {
  weekStart: WeekStart;
  clock: ClockFormat;
  dateOrder: DateOrder;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
};

export type Device = {
  appVersion: string;
  /** The values at launch. */
  regionalSettings: RegionalSettings;
  /** True once the zone differs from the one that the JavaScript runtime started in. */
  hasTimeZoneChanged: () => boolean;
  generateUuid: () => string;
  openSystemSettings: () => Promise<void>;
  reloadApp: () => Promise<void>;
};
