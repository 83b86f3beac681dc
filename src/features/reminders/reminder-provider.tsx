import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useServices } from '@/services/services';
import { useForegroundListener } from '@/services/use-foreground-listener';
import { useAppStore } from '@/store/store-hooks';
import { useToast } from '@/ui/toast/toast-controller';

import { createReminderScheduler, type ReminderScheduler } from './model/reminder-scheduler';
import { useReminderResponses } from './use-reminder-responses';

const SchedulerContext = createContext<ReminderScheduler | null>(null);

/** Schedules reminders and handles responses to them, for as long as the app runs. */
export function ReminderProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useAppStore();
  const services = useServices();
  const { showToast } = useToast();
  const [scheduler] = useState(() =>
    createReminderScheduler(store, services, (message) => showToast({ message })),
  );

  useEffect(() => {
    void scheduler.refreshSchedule();
    return scheduler.watchSettings();
  }, [scheduler]);
  useForegroundListener(scheduler.refreshSchedule);
  useReminderResponses();

  return <SchedulerContext value={scheduler}>{children}</SchedulerContext>;
}

export function useReminderScheduler(): ReminderScheduler {
  const scheduler = use(SchedulerContext);
  if (!scheduler) throw new Error('useReminderScheduler requires a ReminderProvider');
  return scheduler;
}
