import * as v from 'valibot';

import { getDefaultCategoryId } from '@/domain/categories/category-queries';
import { getDefaultRange } from '@/domain/entries/default-range';
import { dateParam, createOptionalParam, timeMsParam } from '@/domain/route-params';
import { intervalMinSchema } from '@/domain/settings/reminder-settings';
import { getDayRange, toLocalDate } from '@/domain/time/local-date';
import { findTimeError } from '@/domain/entries/entry-rules';
import { floorToMinutes, MINUTE_MS } from '@/domain/time/time-range';
import type { AppData } from '@/store/repository';

import type { EntryDraft } from './entry-draft';

const paramsSchema = v.object({
  title: createOptionalParam(v.string()),
  date: dateParam,
  startMs: timeMsParam,
  endMs: timeMsParam,
  intervalMin: createOptionalParam(v.pipe(v.string(), v.toNumber(), intervalMinSchema)),
});

/** Builds a new entry's draft from route parameters. An invalid parameter is ignored. */
export function createNewDraft(routeParams: object, data: AppData, nowMs: number): EntryDraft {
  const today = toLocalDate(nowMs);
  const {
    title = '',
    date = today,
    startMs,
    endMs,
    intervalMin,
  } = v.parse(paramsSchema, routeParams);
  const fields = {
    title,
    notes: '',
    categoryId: getDefaultCategoryId(data.categories, data.preferences.lastUsedCategoryId),
    highImpact: false,
    isStartEdited: false,
    isCategoryEdited: false,
  };

  if (startMs && endMs && !findTimeError({ startMs, endMs }, nowMs)) {
    return { ...fields, startMs, endMs, isStartEdited: true };
  }
  if (intervalMin) {
    const currentMinuteMs = floorToMinutes(nowMs);
    return {
      ...fields,
      startMs: currentMinuteMs - intervalMin * MINUTE_MS,
      endMs: currentMinuteMs,
    };
  }
  const todayEntries = data.entries.listOverlapping(getDayRange(today));
  return { ...fields, ...getDefaultRange(date, todayEntries, nowMs) };
}
