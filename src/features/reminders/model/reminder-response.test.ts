import { buildEntry, buildRange, toTimeMs } from '@dev/fixtures/builders';
import { openStore, seedReplicas } from '@dev/fixtures/open-store';

import { resolveResponse } from './reminder-response';

function resolveReply({
  entries = [],
  sinceTime = '14:00',
  deliveredAt = '15:00',
  replyText = 'Reading',
} = {}) {
  const response = {
    actionId: 'reply',
    replyText,
    deliveredAtMs: toTimeMs(deliveredAt),
    data: { route: '/entry/new', intervalMin: 60, sinceTime },
  };
  return resolveResponse(
    response,
    openStore(seedReplicas({ entries })).getState(),
    toTimeMs('16:10'),
  );
}

test('a late delivery still starts at the time in the text', () => {
  expect(resolveReply({ deliveredAt: '15:40' }).values).toMatchObject(buildRange('14:00', '15:40'));
});

test("starts at the latest entry's end when that is later", () => {
  expect(resolveReply({ entries: [buildEntry({ endAt: '14:20' })] }).values).toMatchObject(
    buildRange('14:20', '15:00'),
  );
});

test('a reminder at midnight starts on the previous day', () => {
  expect(resolveReply({ sinceTime: '23:00', deliveredAt: '00:00' }).values).toMatchObject(
    buildRange('2027-01-06 23:00', '00:00'),
  );
});

test("a known title takes that title's latest category", () => {
  const entries = [buildEntry({ title: 'reading', categoryId: 'rest' })];

  expect(resolveReply({ entries }).values.categoryId).toBe('rest');
});

test.each([
  ['a blank reply', { replyText: ' ' }],
  ['a reply of 101 characters', { replyText: 'a'.repeat(101) }],
  ['a range that is already logged', { entries: [buildEntry({ endAt: '15:30' })] }],
])('%s saves nothing', (_description, options) => {
  expect(resolveReply(options).values).toBeNull();
});

test.each([
  null,
  { route: '/delete-all', intervalMin: 30, sinceTime: '14:00' },
  { route: '/entry/new', intervalMin: 45, sinceTime: '14:00' },
])('ignores the data %j', (data) => {
  expect(
    resolveResponse({ actionId: null, data }, openStore().getState(), toTimeMs('15:00')),
  ).toBeNull();
});
