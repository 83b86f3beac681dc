import { useState } from 'react';

import { isSameRange } from '@/domain/time/time-range';
import { useServices } from '@/services/services';

import { fromAxisSpan, type AxisSpan } from '../model/axis-span';
import type { TimelineDay } from '../model/timeline-data';
import type { EntryCommands } from './use-entry-commands';

/** A block that is being dragged, or that shows its resize handles after a drag. */
export type LiftedBlock = { entryId: string | null; span: AxisSpan; isDragging: boolean };

/** The React side of a drag. A null `entryId` stands for a new entry. */
export type BlockEditing = {
  liftedBlock: LiftedBlock | null;
  liftBlock: (entryId: string | null, span: AxisSpan) => void;
  showSpan: (span: AxisSpan) => void;
  dropBlock: (entryId: string | null, span: AxisSpan) => void;
  releaseBlock: () => void;
};

export function useBlockEditing(day: TimelineDay, commands: EntryCommands): BlockEditing {
  const { haptics } = useServices();
  const [liftedBlock, setLiftedBlock] = useState<LiftedBlock | null>(null);

  // A rejected drop, Undo and a change of day all leave the block where its entry is not.
  if (liftedBlock && !liftedBlock.isDragging && !matchesEntry(liftedBlock, day)) {
    setLiftedBlock(null);
  }

  return {
    liftedBlock,
    liftBlock: (entryId, span) => {
      haptics.playFeedback('impact');
      setLiftedBlock({ entryId, span, isDragging: true });
    },
    showSpan: (span) => {
      haptics.playFeedback('selection');
      setLiftedBlock((current) => current && { ...current, span });
    },
    dropBlock: (entryId, span) => {
      const range = fromAxisSpan(span, day.range);
      if (entryId === null) commands.openNewEntry(range);
      else commands.changeTimes(entryId, range);
      setLiftedBlock({ entryId, span, isDragging: false });
    },
    releaseBlock: () => setLiftedBlock(null),
  };
}

function matchesEntry({ entryId, span }: LiftedBlock, day: TimelineDay): boolean {
  const range = fromAxisSpan(span, day.range);
  return day.entries.some((entry) => entry.id === entryId && isSameRange(entry, range));
}
