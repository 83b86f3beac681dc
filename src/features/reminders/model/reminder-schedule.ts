import type { Formatter } from '@/domain/formatting/formatter';
import type { ReminderSettings } from '@/domain/settings/reminder-settings';
import {
  fromMinuteOfDay,
  MINUTES_PER_DAY,
  toClockTime,
  toMinuteOfDay,
  type ClockTime,
} from '@/domain/time/clock-time';
import { getWeekdayIndex, toLocalDate } from '@/domain/time/local-date';
import { MAX_SCHEDULED_COUNT, type RepeatingNotification } from '@/services/notifications';

import type { ReminderData } from './reminder-response';

export type ReminderTime = {
  weekdayIndex: number;
  clockTime: ClockTime;
  /** Days from today until the next occurrence, from 0 to 7. */
  dayOffset: number;
};

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Active hours can wrap past midnight. Equal times mean all day. */
export function countRemindersPerDay({
  activeFrom,
  activeTo,
  intervalMin,
}: ReminderSettings): number {
  const differenceMin = toMinuteOfDay(activeTo) - toMinuteOfDay(activeFrom);
  return Math.floor(
    (differenceMin > 0 ? differenceMin : differenceMin + MINUTES_PER_DAY) / intervalMin,
  );
}

/** Returns one week of reminder times, starting with the first after `nowMs`. */
export function calculateReminderTimes(settings: ReminderSettings, nowMs: number): ReminderTime[] {
  const todayIndex = getWeekdayIndex(toLocalDate(nowMs));
  const nowMin = toMinuteOfDay(toClockTime(nowMs));
  const reminderCount = countRemindersPerDay(settings);
  // Each value is in clock minutes from the start of today.
  const offsetsMin = new Set<number>();

  for (const weekdayIndex of settings.activeWeekdays) {
    const activeFromMin =
      (weekdayIndex - todayIndex - 7) * MINUTES_PER_DAY + toMinuteOfDay(settings.activeFrom);
    for (let reminderNumber = 1; reminderNumber <= reminderCount; reminderNumber += 1) {
      let offsetMin = activeFromMin + reminderNumber * settings.intervalMin;
      while (offsetMin <= nowMin) offsetMin += MINUTES_PER_WEEK;
      offsetsMin.add(offsetMin);
    }
  }

  return [...offsetsMin]
    .sort((first, second) => first - second)
    .map((offsetMin) => {
      const dayOffset = Math.floor(offsetMin / MINUTES_PER_DAY);
      return {
        weekdayIndex: (todayIndex + dayOffset) % 7,
        clockTime: fromMinuteOfDay(offsetMin),
        dayOffset,
      };
    });
}

/** Plans daily notifications when every weekday is active, else the next weekly ones that fit. */
export function planNotifications(
  settings: ReminderSettings,
  formatter: Formatter,
  nowMs: number,
): RepeatingNotification[] {
  const isDaily = new Set(settings.activeWeekdays).size === 7;
  const notificationCount = isDaily ? countRemindersPerDay(settings) : MAX_SCHEDULED_COUNT;

  return calculateReminderTimes(settings, nowMs)
    .slice(0, notificationCount)
    .map(({ weekdayIndex, clockTime }) => {
      const { intervalMin } = settings;
      const sinceTime = fromMinuteOfDay(toMinuteOfDay(clockTime) - intervalMin);
      return {
        id: `reminder-${isDaily ? 'daily' : weekdayIndex}-${clockTime}`,
        body: `What have you done since ${formatter.formatClockTime(sinceTime)}? Tap to log it.`,
        data: { route: '/entry/new', intervalMin, sinceTime } satisfies ReminderData,
        clockTime,
        weekdayIndex: isDaily ? null : weekdayIndex,
      };
    });
}
