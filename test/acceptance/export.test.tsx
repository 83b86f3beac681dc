import { screen } from '@testing-library/react-native';

import { buildCategories, buildEntry } from '@dev/fixtures/builders';
import { getButton } from '@test/support/queries';
import { advanceTime, renderApp } from '@test/support/render-app';
import {
  pickValue,
  pressButton,
  pressCheckbox,
  pressRadio,
  setSwitch,
} from '@test/support/user-actions';

const entries = [
  buildEntry({ notes: 'Intro, then results', highImpact: true }),
  buildEntry({
    title: 'Flashcards',
    categoryId: 'study',
    startAt: '2027-01-05 15:17',
    endAt: '2027-01-05 15:47',
  }),
];

async function renderExport(data = {}) {
  return (await renderApp({ url: '/export', data: { entries, ...data } })).services;
}

async function exportFile(services, format) {
  await pressRadio(format);
  await pressButton('Export');
  return services.shareSheet.sharedFiles[0];
}

test('a CSV has a header and one row for each entry, in 24-hour times sorted by start', async () => {
  const services = await renderExport({ preferences: { clock: '12h' } });

  expect(await exportFile(services, 'CSV')).toEqual({
    fileType: 'csv',
    fileName: 'done-log_2027-01-04_2027-01-10.csv',
    text:
      '\uFEFFdate,start,end,duration_minutes,title,category,high_impact,notes\r\n' +
      '2027-01-05,15:17,15:47,30,Flashcards,Study,no,\r\n' +
      '2027-01-07,10:00,11:00,60,Draft report,Work,yes,"Intro, then results"\r\n',
  });
});

describe('a PDF', () => {
  test('of this month has the summary, the category table and the High Impact list', async () => {
    const services = await renderExport();
    await pressRadio('This month');

    expect(await exportFile(services, 'PDF')).toEqual({
      fileType: 'pdf',
      fileName: 'done-log_2027-01-01_2027-01-31.pdf',
      text: expect.stringMatching(
        /1 h 30 min.*By category.*Work.*60.*1\.00.*67%.*<h2>High Impact.*Draft report.*Day by day/s,
      ),
    });
  });

  test('follows the 12-hour clock', async () => {
    const services = await renderExport({ preferences: { clock: '12h' } });

    expect((await exportFile(services, 'PDF')).text).toContain('3:17 PM');
  });

  test('names the active filters', async () => {
    const services = await renderExport();
    await pressCheckbox('Work');
    await pressCheckbox('Rest');
    await setSwitch('High Impact only', true);

    expect((await exportFile(services, 'PDF')).text).toContain('Work, Rest · High Impact only');
  });

  test.each([
    ['US', { widthPt: 612, heightPt: 792 }],
    ['DE', { widthPt: 595, heightPt: 842 }],
    [null, { widthPt: 595, heightPt: 842 }],
  ])('in the region %s has the page size %o', async (regionCode, pageSize) => {
    const services = await renderExport();
    services.device.regionalSettings.regionCode = regionCode;

    await exportFile(services, 'PDF');

    expect(services.pdfRenderer.requests).toMatchObject([{ pageSize }]);
  });

  test('that never finishes rendering fails after the timeout', async () => {
    const services = await renderExport();
    services.pdfRenderer.renderPdf = () => new Promise(() => undefined);
    await exportFile(services, 'PDF');
    expect(getButton('Creating the file…')).toBeBusy();

    await advanceTime(120_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't create the file/);
  });
});

test.each([
  ['PDF', '2026-01-07', true],
  ['PDF', '2026-01-06', false],
  ['CSV', '2026-01-06', true],
])('a %s from %s to 7 January 2027 is allowed: %s', async (format, from, isAllowed) => {
  const services = await renderExport();
  await pressButton(/Change$/);
  await pickValue(/^From,/, from);

  expect((await exportFile(services, format)) !== undefined).toBe(isAllowed);
});

test.each(['CSV', 'PDF'])(
  'a %s leaves out the notes when "Include notes" is off',
  async (format) => {
    const services = await renderExport();
    await setSwitch('Include notes', false);

    expect((await exportFile(services, format)).text).not.toContain('Intro');
  },
);

test.each([
  ['a category', () => pressCheckbox('Study'), '1 entry · 30 min'],
  ['High Impact only', () => setSwitch('High Impact only', true), '1 entry · 1 h'],
])('the preview line follows the filter for %s', async (_filter, applyFilter, expectedText) => {
  await renderExport();

  await applyFilter();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an entry that runs past the range counts in full', async () => {
  await renderExport({
    entries: [buildEntry({ startAt: '2027-01-03 22:00', endAt: '2027-01-04 02:00' })],
  });

  await pressRadio('Last week');

  expect(screen.getByText('1 entry · 4 h')).toBeOnTheScreen();
});

test('a range without entries disables the button', async () => {
  await renderExport();

  await pressRadio('Last month');

  expect(getButton('No entries in range.')).toBeDisabled();
});

test('a failure shows a message and returns to idle', async () => {
  const services = await renderExport();
  jest.spyOn(services.files, 'writeTextFile').mockRejectedValue(new Error('Injected failure'));

  await pressButton('Export');

  expect(screen.getByRole('alert')).toHaveTextContent(
    "Couldn't create the file. Try a shorter range.",
  );
  expect(getButton('Export')).toBeEnabled();
});

test('with many categories, the filter is chosen from a list', async () => {
  await renderExport({ categories: buildCategories(20) });
  await pressButton('Choose a category');

  await pressButton('Study');

  expect(screen.getByText('1 entry · 30 min')).toBeOnTheScreen();
});
