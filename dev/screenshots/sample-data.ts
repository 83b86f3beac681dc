import type { ImportedData } from '@/store/actions';
import { buildEntry, toTimeMs } from '@dev/fixtures/builders';
import { generateEntries } from '@dev/fixtures/generate-entries';

/** The days before the fixed clock's date. */
export const PAST_ENTRIES = generateEntries({
  nowMs: toTimeMs('2027-01-06 23:00'),
  dayCount: 45,
  entriesPerDay: 8,
});

const TODAY_ENTRIES = [
  buildEntry({ title: 'Inbox and planning', startAt: '09:00', endAt: '09:30' }),
  buildEntry({
    id: 'report',
    title: 'Draft quarterly report',
    notes: 'First full draft sent for review.',
    highImpact: true,
    startAt: '09:30',
    endAt: '11:15',
  }),
  buildEntry({
    title: 'Spanish flashcards',
    categoryId: 'study',
    startAt: '11:15',
    endAt: '12:00',
  }),
  buildEntry({ title: 'Lunch run', categoryId: 'exercise', startAt: '12:00', endAt: '12:45' }),
  buildEntry({ title: 'Design review', startAt: '13:15', endAt: '14:00' }),
];

export const SAMPLE_DATA = { entries: [...PAST_ENTRIES, ...TODAY_ENTRIES] } satisfies ImportedData;
