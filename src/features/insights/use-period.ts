import { useMemo, useState } from 'react';

import type { DateRange, WeekStart } from '@/domain/time/date-range';
import { addDays, type LocalDate } from '@/domain/time/local-date';

import { getCalendarRange, shiftPeriod, type Period, type PeriodKind } from './model/period';

const DEFAULT_CUSTOM_DAY_COUNT = 30;

export type PeriodControls = {
  period: Period;
  setKind: (kind: PeriodKind) => void;
  setCustomRange: (range: DateRange) => void;
  shiftBy: (periodCount: number) => void;
};

export function usePeriod(today: LocalDate, weekStart: WeekStart): PeriodControls {
  const [kind, setKind] = useState<PeriodKind>('week');
  // While these are null, the period follows today.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const [customRange, setCustomRange] = useState<DateRange | null>(null);

  const period = useMemo<Period>(() => {
    if (kind !== 'custom') return { kind, ...getCalendarRange(kind, pastDate ?? today, weekStart) };
    return { kind, from: addDays(today, 1 - DEFAULT_CUSTOM_DAY_COUNT), to: today, ...customRange };
  }, [kind, pastDate, customRange, today, weekStart]);

  function shiftBy(periodCount: number): void {
    const { from, to } = shiftPeriod(period, periodCount);
    if (kind === 'custom') setCustomRange({ from, to });
    else setPastDate(to < today ? from : null);
  }

  return { period, setKind, setCustomRange, shiftBy };
}
