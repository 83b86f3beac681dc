import { useState, type ReactNode } from 'react';

import { formatInteger } from '@/domain/formatting/quantities';
import { ListCard } from '@/ui/list-card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';

import type { SkippedRow } from '../model/import-plan';

const PAGE_SIZE = 25;

type RowReportProps = { title: string; rowName: string; rows: readonly SkippedRow[] };

/** Lists rows of the file with their reasons, a page at a time. */
export function RowReport({ title, rowName, rows }: RowReportProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (rows.length === 0) return null;

  return (
    <Section title={title}>
      <ListCard separatorInset={16}>
        {rows.slice(0, visibleCount).map(({ rowNumber, reason }) => (
          <ListRow key={rowNumber} label={`${rowName} ${rowNumber}`} description={reason} />
        ))}
        {rows.length > visibleCount && (
          <ListRow
            label="Show more"
            value={formatInteger(rows.length - visibleCount)}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </Section>
  );
}
