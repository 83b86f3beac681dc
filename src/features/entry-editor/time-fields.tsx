import type { ReactNode } from 'react';

import { PickerField, PickerFieldRow } from '@/components/picker-field';
import { formatCount } from '@/domain/formatting/quantities';
import { toClockTime } from '@/domain/time/clock-time';
import { getDayOffset, toLocalDate } from '@/domain/time/local-date';
import { useToday } from '@/services/use-clock';
import { useFormatter, usePicker } from '@/store/store-hooks';

import { setDate, setEndTime, setStartTime, type EntryDraft } from './model/entry-draft';

type TimeFieldsProps = {
  draft: EntryDraft;
  isEndInvalid: boolean;
  onChange: (draft: EntryDraft) => void;
};

export function TimeFields({ draft, isEndInvalid, onChange }: TimeFieldsProps): ReactNode {
  const picker = usePicker();
  const formatter = useFormatter();
  const today = useToday();
  const date = toLocalDate(draft.startMs);
  const endDayOffset = getDayOffset(date, toLocalDate(draft.endMs));

  return (
    <PickerFieldRow>
      <PickerField
        picker={picker}
        label="Date"
        text={formatter.formatRelativeDate(date, today, { month: 'short' })}
        request={{ mode: 'date', value: date, maximumDate: today }}
        onChange={(value) => onChange(setDate(draft, value))}
      />
      <PickerField
        picker={picker}
        label="Start"
        text={formatter.formatTime(draft.startMs)}
        request={{ mode: 'time', value: toClockTime(draft.startMs) }}
        onChange={(value) => onChange(setStartTime(draft, value))}
      />
      <PickerField
        picker={picker}
        label="End"
        text={formatter.formatTime(draft.endMs)}
        annotation={endDayOffset > 0 ? `+${formatCount(endDayOffset, 'day')}` : undefined}
        isInvalid={isEndInvalid}
        request={{ mode: 'time', value: toClockTime(draft.endMs) }}
        onChange={(value) => onChange(setEndTime(draft, value))}
      />
    </PickerFieldRow>
  );
}
