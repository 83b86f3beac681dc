import { importText } from '@dev/fixtures/import-text';

const EXPECTED_ENTRY = {
  title: 'Review, part 2',
  startAt: '2026-01-20T15:30:00+01:00',
  durationMin: 90,
};
const HEADER = 'date,start,end,title';
const ROW = '2026-01-20,15:30,17:00,"Review, part 2"';

test.each([
  ['semicolons', 'date;start;end;title\n2026-01-20;15:30;17:00;Review, part 2'],
  [
    'hours and minutes in two columns',
    'date;start;hours;minutes;title\n2026-01-20;15:30;1;30;Review, part 2',
  ],
  [
    'a date beside a full timestamp',
    'date;start;duration;title\n2026-01-21;Jan 20, 2026 at 3:30 PM;1:30;Review, part 2',
  ],
  ['tabs', 'date\tstart\tend\ttitle\n2026-01-20\t15:30\t17:00\tReview, part 2'],
  ['spaces after commas', 'date, start, end, title\n2026-01-20, 15:30, 17:00, "Review, part 2"'],
  [
    'another case and column order',
    'TITLE,End Time,Start Time,Date\n"Review, part 2",17:00,15:30,2026-01-20',
  ],
  ['title rows and empty rows', `My log\n\n${HEADER}\n,,,\n${ROW}\n\n`],
  ['mixed line ends', `${HEADER}\r\n${ROW}\n`],
  ['CR line ends', `${HEADER}\r${ROW}\r`],
  ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
  ['12-hour times', `${HEADER}\n2026-01-20,3:30 p.m.,5 PM,"Review, part 2"`],
  ['seconds', `${HEADER}\n2026-01-20,15:29:30,17:00:29,"Review, part 2"`],
  ['offsets', 'start,end,title\n2026-01-20T14:30:00.000Z,2026-01-20 11:00 -0500,"Review, part 2"'],
  [
    'decimal hours in place of an end',
    'date;start;hours;title\n2026-01-20;15:30;1,5;Review, part 2',
  ],
])('reads a file with %s', async (_description, text) => {
  expect(await importText(text)).toMatchObject({
    entries: [EXPECTED_ENTRY],
    plan: { skippedRows: [] },
  });
});

test.each([
  '2026/1/20',
  '20260120',
  '20/01/2026',
  '1/20/26',
  '20.01.2026',
  '20-Jan-26',
  '20 January 2026',
  'Tuesday, January 20th, 2026',
  '2026-01-20 00:00:00',
  '46042',
])('reads the date %s', async (dateText) => {
  const text = `${HEADER}\n${ROW.replace('2026-01-20', `"${dateText}"`)}`;

  expect((await importText(text)).entries).toMatchObject([EXPECTED_ENTRY]);
});

test('an end before the start, with no end date, is on the next day', async () => {
  expect(
    (await importText(`${HEADER}\n2026-01-20,22:30,01:15,Release`)).entries[0].durationMin,
  ).toBe(165);
});

test.each([
  ['2026-02-31,10:00,11:00,Title', "Its date “2026-02-31” can't be read."],
  ['26-01-20,10:00,11:00,Title', "Its date “26-01-20” can't be read."],
  ['2026-01-20,25:00,11:00,Title', "Its start time “25:00” can't be read."],
  ['2026-01-20,10:00,11.5,Title', "Its end time “11.5” can't be read."],
  ['2026-01-20,10:00,11:00,Review, part 2', 'It has more columns than the header.'],
  ['2999-01-20,10:00,11:00,Title', 'It ends in the future.'],
])('skips the row %s', async (row, reason) => {
  expect((await importText(`${HEADER}\n${row}`)).plan.skippedRows).toEqual([
    { rowNumber: 2, reason },
  ]);
});

test.each([
  [
    'a two-digit year first',
    `${HEADER}\n26/07/20,10:00,11:00,A\n26/07/21,10:00,11:00,B`,
    'which part is the year',
  ],
  ['no text', '', 'This file is empty.'],
  ['no usable columns', 'name,price\nTea,3', 'no usable columns'],
  [
    'an unclosed quotation mark',
    `${HEADER}\n2026-01-20,10:00,11:00,"Title\n${ROW}`,
    'Row 2 has a quotation mark',
  ],
  [
    'both date orders',
    `${HEADER}\n20/01/2026,10:00,11:00,A\n01/21/2026,10:00,11:00,B`,
    'mixes dates',
  ],
  ['over 500,000 rows', `${HEADER}\n${'a\n'.repeat(500_001)}`, 'over 500,000 rows'],
])('refuses a file with %s', async (_description, text, expectedMessage) => {
  await expect(importText(text)).rejects.toThrow(expectedMessage);
});

test.each([
  [
    'date,start,end,duration,title\n2026-01-20,9:00,5:00,8:00,Title',
    'Its end and its duration disagree.',
  ],
  ['date,hours,title\n2026-01-20 00:00:00,2,Title', 'It has no start time.'],
])('does not guess the times in %j', async (text, reason) => {
  expect((await importText(text)).plan.skippedRows).toEqual([{ rowNumber: 2, reason }]);
});

test('keeps unescaped quotation marks inside a quoted cell', async () => {
  const { entries } = await importText(`${HEADER}\n2026-01-20,10:00,11:00,"Read "Dune" again"\n`);

  expect(entries).toMatchObject([{ title: 'Read "Dune" again' }]);
});

test('a rounded hours column beside duration_minutes is not added to it', async () => {
  const text = 'date,start,end,duration_minutes,title,hours\n2026-01-20,10:00,10:45,45,Title,1';

  expect((await importText(text)).entries).toMatchObject([{ durationMin: 45 }]);
});
