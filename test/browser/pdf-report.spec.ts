// pdf.js needs APIs that Node 20 lacks.
import 'core-js/stable';

import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { extractText, getDocumentProxy } from 'unpdf';

import { getButton, getRadio, openPreview } from '@dev/automation/preview-page';
import { buildEntry } from '@dev/fixtures/builders';

/** Exports this week's report in the app and prints it with Chromium. */
async function printReport(page, entries) {
  await openPreview(page, { url: '/export', data: { entries } });
  await getRadio(page, 'PDF').tap();
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Export').tap();
  const html = await readFile(await (await downloadPromise).path(), 'utf8');

  const reportPage = await page.context().newPage();
  await reportPage.setContent(html);
  const pdf = await getDocumentProxy(
    new Uint8Array(await reportPage.pdf({ preferCSSPageSize: true })),
  );
  const [, , widthPt, heightPt] = (await pdf.getPage(1)).view;
  const pageTexts = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  return { pageTexts, widthPt, heightPt };
}

test('prints every section', async ({ page }) => {
  const { pageTexts } = await printReport(page, [buildEntry({ highImpact: true, endAt: '11:45' })]);

  expect(pageTexts[0]).toMatch(
    /4 January 2027 – 10 January 2027.*Total time 1 h 45 min.*By category.*Work 105 1\.75 100%.*High Impact.*Draft report.*Day by day.*Thursday 7 January/,
  );
});

test('prints on A4 outside the Letter regions', async ({ page }) => {
  const { widthPt, heightPt } = await printReport(page, [buildEntry()]);

  expect([Math.round(widthPt), Math.round(heightPt)]).toEqual([595, 842]);
});

test('prints any script, and markup as text', async ({ page }) => {
  const { pageTexts } = await printReport(page, [buildEntry({ title: '会議 Отчёт <b>&' })]);

  expect(pageTexts[0]).toContain('会議 Отчёт <b>&');
});

test('splits no row across pages', async ({ page }) => {
  const entries = Array.from({ length: 20 }, (_, index) =>
    buildEntry({ title: 'FIRST', notes: `${'line\n'.repeat(index * 5)}LAST` }),
  );

  const { pageTexts } = await printReport(page, entries);

  expect(pageTexts.length).toBeGreaterThan(2);
  for (const text of pageTexts) expect(text.split('FIRST')).toHaveLength(text.split('LAST').length);
});
