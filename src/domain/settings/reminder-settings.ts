import * as v from 'valibot';

import { isClockTime } from '../time/clock-time';

export const REMINDER_INTERVALS_MIN = [30, 60, 120] as const;

export const intervalMinSchema = v.picklist(REMINDER_INTERVALS_MIN);

export const clockTimeSchema = v.pipe(v.string(), v.check(isClockTime));

export const reminderSettingsSchema = v.object({
  enabled: v.boolean(),
  intervalMin: intervalMinSchema,
  activeFrom: clockTimeSchema,
  activeTo: clockTimeSchema,
  /** Weekday indexes, 0 for Sunday, on which the active hours begin. */
  activeWeekdays: v.pipe(
    v.array(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(6))),
    v.nonEmpty(),
  ),
  scheduledIds: v.array(v.string()),
});

export type ReminderSettings = v.InferOutput<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  enabled: false,
  intervalMin: 60,
  activeFrom: '09:00',
  activeTo: '18:00',
  activeWeekdays: [0, 1, 2, 3, 4, 5, 6],
  scheduledIds: [],
};
