import fc from 'fast-check';

import { createEntry } from '@/domain/entries/entry';
import { MINUTE_MS } from '@/domain/time/time-range';
import { buildCategory } from '@dev/fixtures/builders';

const specialCharacterArbitrary = fc.constantFrom(...'",;\'=+-@ \t\r\n<&é会🎸a');

export const textArbitrary = fc.oneof(
  fc.string({ unit: specialCharacterArbitrary }),
  fc.string({ unit: 'binary' }),
);

const nameArbitrary = textArbitrary.map((text) => text.trim().normalize('NFC')).filter(Boolean);

/** Starts in the eight hours around either clock change of 2026 in Berlin. */
const entryArbitrary = fc
  .record({
    title: nameArbitrary,
    notes: textArbitrary,
    categoryId: fc.constantFrom('work', 'rest', 'guitar'),
    highImpact: fc.boolean(),
    earliestStartAt: fc.constantFrom('2026-03-28T21:00Z', '2026-10-24T21:00Z'),
    startMin: fc.nat(480),
    durationMin: fc.oneof(fc.integer({ min: 1, max: 90 }), fc.integer({ min: 1, max: 1440 })),
  })
  .map(({ earliestStartAt, startMin, durationMin, ...fields }) => {
    const startMs = Date.parse(earliestStartAt) + startMin * MINUTE_MS;
    return createEntry(
      crypto.randomUUID(),
      { ...fields, startMs, endMs: startMs + durationMin * MINUTE_MS },
      startMs,
    );
  });

export const logArbitrary = fc.record({
  entries: fc.array(entryArbitrary, { minLength: 1 }),
  categories: nameArbitrary.map((name) => [buildCategory({ name })]),
});
