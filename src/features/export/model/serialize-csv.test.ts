import fc from 'fast-check';
import Papa from 'papaparse';

import { BUILT_IN_CATEGORIES } from '@/domain/categories/category';
import { createCategoryLookup } from '@/domain/categories/category-queries';
import { removeFormulaGuard } from '@/domain/text/formula-guard';
import { buildEntry } from '@dev/fixtures/builders';
import { textArbitrary } from '@test/support/arbitraries';
import { assertProperty } from '@test/support/assert-property';

import { serializeCsv } from './serialize-csv';

async function serializeEntry(fields) {
  const [, row] = await serializeCsv(
    [buildEntry(fields)],
    createCategoryLookup(BUILT_IN_CATEGORIES),
    true,
  );
  return row;
}

test('an overnight entry is one row on its start date', async () => {
  expect(
    await serializeEntry({ startAt: '2027-01-06 22:30', endAt: '01:15', highImpact: true }),
  ).toBe('2027-01-06,22:30,01:15,165,Draft report,Work,yes,\r\n');
});

test('commas and quotation marks are quoted', async () => {
  expect(await serializeEntry({ notes: 'a, "b"' })).toContain(',"a, ""b"""\r\n');
});

test('a formula with a second line gets an apostrophe', async () => {
  expect(await serializeEntry({ notes: '=1+1\nsecond line' })).toContain(
    `,"'=1+1\nsecond line"\r\n`,
  );
});

test('any text comes back unchanged, apart from the apostrophe guard', async () => {
  await assertProperty(
    fc.asyncProperty(textArbitrary, async (notes) => {
      const [cells] = Papa.parse(await serializeEntry({ notes }), {
        delimiter: ',',
        newline: '\r\n',
      }).data;

      expect(cells[7]).not.toMatch(/^[=+\-@\t\r]/);
      expect(removeFormulaGuard(cells[7])).toBe(notes);
    }),
  );
});
