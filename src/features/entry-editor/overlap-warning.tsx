import { memo, type ReactNode } from 'react';

import type { TimeRange } from '@/domain/time/time-range';
import { useEntryReader } from '@/store/store-hooks';
import { Notice } from '@/ui/notice';

export const OverlapWarning = memo(function OverlapWarning({
  entryId,
  ...range
}: TimeRange & { entryId: string }): ReactNode {
  const [firstEntry, ...otherEntries] = useEntryReader()
    .listOverlapping(range)
    .filter((entry) => entry.id !== entryId);
  if (!firstEntry) return null;

  const suffix = otherEntries.length > 0 ? ` and ${otherEntries.length} more` : '';
  return <Notice severity="warning" message={`Overlaps with ${firstEntry.title}${suffix}`} />;
});
