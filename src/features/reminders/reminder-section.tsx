import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { getWeekdayName } from '@/domain/formatting/calendar-names';
import type { Formatter } from '@/domain/formatting/formatter';
import { formatDuration } from '@/domain/formatting/quantities';
import { REMINDER_INTERVALS_MIN, type ReminderSettings } from '@/domain/settings/reminder-settings';
import { useServices } from '@/services/services';
import { useNowMs } from '@/services/use-clock';
import { useAppData, useAppStore, useFormatter } from '@/store/store-hooks';
import { ListCard } from '@/ui/list-card';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { SegmentedRow } from '@/ui/segmented-row';
import { SwitchRow } from '@/ui/switch-row';

import { ActiveHoursRow } from './active-hours-row';
import {
  calculateReminderTimes,
  countRemindersPerDay,
  type ReminderTime,
} from './model/reminder-schedule';
import { useReminderScheduler } from './reminder-provider';
import { WeekdayRow } from './weekday-row';

const INTERVAL_OPTIONS = REMINDER_INTERVALS_MIN.map((value) => ({
  value,
  label: formatDuration(value),
}));

export function ReminderSection(): ReactNode {
  const store = useAppStore();
  const { device } = useServices();
  const scheduler = useReminderScheduler();
  const { isPermissionDenied, isExactTimingAllowed } = useStore(scheduler.status);
  const formatter = useFormatter();
  const nowMs = useNowMs();
  // Changes that leave no reminder are shown but not stored, so the last valid schedule goes on.
  const [invalidChanges, setInvalidChanges] = useState<Partial<ReminderSettings>>({});
  const settings = { ...useAppData((data) => data.reminders), ...invalidChanges };
  const { enabled, intervalMin } = settings;
  const [nextTime] = enabled ? calculateReminderTimes(settings, nowMs) : [];

  function changeSchedule(changes: Partial<ReminderSettings>): void {
    const allChanges = { ...invalidChanges, ...changes };
    const isValid = countRemindersPerDay({ ...settings, ...changes }) > 0;
    setInvalidChanges(isValid ? {} : allChanges);
    if (isValid) store.updateReminders(allChanges);
  }

  return (
    <Section title="Reminders" footer={nextTime && describeNextTime(nextTime, formatter)}>
      <ListCard>
        <SwitchRow
          icon={Bell}
          label="Remind me to log"
          value={enabled}
          onChange={(value) => store.updateReminders({ enabled: value })}
        />
        {isPermissionDenied && (
          <ListRow
            icon={BellOff}
            label="Enable in system settings"
            description="Notifications are turned off for this app."
            onPress={device.openSystemSettings}
          />
        )}
        {enabled && (
          <SegmentedRow
            icon={Repeat}
            label="Every"
            options={INTERVAL_OPTIONS}
            value={intervalMin}
            onChange={(value) => changeSchedule({ intervalMin: value })}
          />
        )}
        {enabled && <ActiveHoursRow settings={settings} onChange={changeSchedule} />}
        {enabled && (
          <WeekdayRow
            activeWeekdays={settings.activeWeekdays}
            onChange={(activeWeekdays) => changeSchedule({ activeWeekdays })}
          />
        )}
        {enabled && !isExactTimingAllowed && (
          <ListRow
            icon={AlarmClock}
            label="Allow exact timing"
            description="Without it, reminders can come up to an hour late."
            onPress={scheduler.requestExactTiming}
          />
        )}
      </ListCard>
      {enabled && !nextTime && (
        <Notice
          severity="error"
          message="These hours are shorter than the time between reminders, so the change isn't saved yet."
        />
      )}
    </Section>
  );
}

function describeNextTime(
  { dayOffset, weekdayIndex, clockTime }: ReminderTime,
  formatter: Formatter,
): string {
  const time = formatter.formatClockTime(clockTime);
  if (dayOffset === 0) return `Next reminder at ${time}.`;
  const day = dayOffset === 1 ? 'tomorrow' : `on ${getWeekdayName(weekdayIndex, 'long')}`;
  return `Next reminder ${day} at ${time}.`;
}
