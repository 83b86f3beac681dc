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
  /** Returns the current IANA zone, which can differ from the zone that `Date` has cached. */
  getTimeZone: () => string | null;
  generateUuid: () => string;
  openSystemSettings: () => Promise<void>;
  reloadApp: () => Promise<void>;
};
