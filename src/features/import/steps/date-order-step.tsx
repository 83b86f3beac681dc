import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import type { DateOrder } from '@/domain/formatting/date-order';
import { createFormatter } from '@/domain/formatting/formatter';
import { EmptyState } from '@/ui/empty-state';
import { ListCard } from '@/ui/list-card';
import { ListRow } from '@/ui/list-row';

import type { DateExample } from '../model/import-errors';
import { StepLayout } from './step-layout';

const OPTIONS = [
  { dateOrder: 'dayFirst', label: 'Day first' },
  { dateOrder: 'monthFirst', label: 'Month first' },
] as const;

type DateOrderStepProps = { example: DateExample; onChoose: (dateOrder: DateOrder) => void };

export function DateOrderStep({ example, onChoose }: DateOrderStepProps): ReactNode {
  return (
    <StepLayout>
      <EmptyState
        icon={CalendarDays}
        title={`Which date is ${example.text}?`}
        message="The file doesn't show whether the day or the month comes first. Your answer applies to every row."
      />
      <ListCard separatorInset={16}>
        {OPTIONS.map(({ dateOrder, label }) => (
          <ListRow
            key={dateOrder}
            label={createFormatter('24h', dateOrder).formatDate(example[dateOrder], {
              month: 'long',
              year: true,
            })}
            value={label}
            onPress={() => onChoose(dateOrder)}
          />
        ))}
      </ListCard>
    </StepLayout>
  );
}
