import { buildCategories } from '@dev/fixtures/builders';
import { importText } from '@dev/fixtures/import-text';
import { openStore, seedReplicas } from '@dev/fixtures/open-store';

import { UNASSIGNED_CATEGORY_ID } from '../import-plan';

const LONG_PREFIX = 'Introduction to Distributed Systems';

function buildCsv(...rows) {
  const lines = rows.map(
    ({ title = 'Review', project = '', notes = '' }) =>
      `2026-01-20,10:00,11:00,${title},${project},${notes}`,
  );
  return ['date,start,end,title,project,notes', ...lines].join('\n');
}

test('identical rows within one file are all kept', async () => {
  expect((await importText(buildCsv({}, {}))).entries).toHaveLength(2);
});

test('a stored entry in another category is not a duplicate', async () => {
  const store = openStore();
  await importText(buildCsv({ project: 'Work' }), { store });

  expect((await importText(buildCsv({ project: 'Study' }), { store })).entries).toHaveLength(1);
});

test('a long title is shortened and kept in the notes', async () => {
  const title = 'a'.repeat(120);

  expect((await importText(buildCsv({ title, notes: 'Note' }))).entries).toMatchObject([
    { title: `${'a'.repeat(99)}…`, notes: `${title}\nNote` },
  ]);
});

test('notes over the limit are cut and their row is named', async () => {
  expect(await importText(buildCsv({ notes: 'a'.repeat(200_000) }))).toMatchObject({
    entries: [{ notes: `${'a'.repeat(1999)}…` }],
    plan: { truncatedRowNumbers: [2] },
  });
});

test('projects that shorten to the same name stay different categories, across files too', async () => {
  const store = openStore();
  await importText(buildCsv({ project: `${LONG_PREFIX} Lab` }), { store });

  const { entries } = await importText(
    buildCsv({ project: `${LONG_PREFIX} Exam` }, { project: `${LONG_PREFIX} Lab`, title: 'Other' }),
    { store },
  );

  expect(entries.map((entry) => entry.categoryName)).toEqual([
    'Introduction to Distributed… 2',
    'Introduction to Distributed S…',
  ]);
});

test('a project beyond the limit of 50 categories is left for the user to assign', async () => {
  const store = openStore(seedReplicas({ categories: buildCategories(44) }));

  const { plan } = await importText(buildCsv({ project: 'Fiftieth' }, { project: 'Fifty-first' }), {
    store,
  });

  expect(plan.entries.map((entry) => entry.categoryId === UNASSIGNED_CATEGORY_ID)).toEqual([
    false,
    true,
  ]);
});

test('moving one entry of a long-named project does not redirect the project', async () => {
  const store = openStore();
  const { plan } = await importText(
    buildCsv({ project: LONG_PREFIX }, { project: LONG_PREFIX, title: 'Moved' }),
    { store },
  );
  store.saveEntry({ ...plan.entries[1], categoryId: 'personal' });

  expect((await importText(buildCsv({ project: LONG_PREFIX }), { store })).entries).toEqual([]);
});
