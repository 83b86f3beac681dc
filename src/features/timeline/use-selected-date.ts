import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import * as v from 'valibot';

import { timeMsParam } from '@/domain/route-params';
import { toLocalDate, type LocalDate } from '@/domain/time/local-date';
import { useToday } from '@/services/use-clock';

/** Each new object scrolls the axis: to `timeMs`, or when that is null to the day's default. */
export type ScrollRequest = { timeMs: number | null };

type SelectedDate = {
  date: LocalDate;
  today: LocalDate;
  scrollRequest: ScrollRequest;
  /** A date after today selects today. */
  selectDate: (date: LocalDate) => void;
};

/** A null `pastDate` stands for today, so that the selection follows the clock past midnight. */
type Selection = ScrollRequest & { pastDate: LocalDate | null };

function createSelection(date: LocalDate, today: LocalDate, timeMs: number | null): Selection {
  return { pastDate: date < today ? date : null, timeMs };
}

/** Holds the displayed date. Another screen selects one through the route parameter `timeMs`. */
export function useSelectedDate(): SelectedDate {
  const today = useToday();
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const requestedMs = v.parse(timeMsParam, useLocalSearchParams().timeMs);
  const [handledMs, setHandledMs] = useState<number>();
  const [selection, setSelection] = useState<Selection>({ pastDate: null, timeMs: null });

  if (requestedMs !== handledMs) {
    setHandledMs(requestedMs);
    if (requestedMs) setSelection(createSelection(toLocalDate(requestedMs), today, requestedMs));
  }

  // Clearing the parameter lets the same time be requested again.
  useEffect(() => {
    if (requestedMs) navigation.setParams({ timeMs: undefined });
  }, [navigation, requestedMs]);

  const selectDate = useCallback(
    (date: LocalDate) => setSelection(createSelection(date, today, null)),
    [today],
  );
  return { date: selection.pastDate ?? today, today, scrollRequest: selection, selectDate };
}
