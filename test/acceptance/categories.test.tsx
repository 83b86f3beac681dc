import { screen } from '@testing-library/react-native';

import { BUILT_IN_CATEGORIES } from '@/domain/categories/category';
import { LIGHT_THEME } from '@/ui/theme';
import { buildCategories, buildCategory, buildEntry } from '@dev/fixtures/builders';
import { getButton, listLabels, queryButton } from '@test/support/queries';
import { renderApp } from '@test/support/render-app';
import { enterText, pressButton, pressRadio, setSwitch } from '@test/support/user-actions';

const GUITAR_DATA = {
  categories: [buildCategory()],
  entries: Array.from({ length: 3 }, () => buildEntry({ categoryId: 'guitar' })),
};

test('Settings opens a list of the categories with their entry counts', async () => {
  await renderApp({ url: '/settings', data: GUITAR_DATA });

  await pressButton(/^Categories/);

  expect(listLabels('button', /entries$/)).toEqual([
    'Work, 0 entries',
    'Study, 0 entries',
    'Rest, 0 entries',
    'Exercise, 0 entries',
    'Personal, 0 entries',
    'Guitar, 3 entries',
  ]);
});

describe('a category created from the editor', () => {
  beforeEach(async () => {
    await renderApp({ url: '/entry/new' });
    await enterText('Title', 'Scales');
    await pressButton('Edit categories');
    await pressButton('New category');
    await enterText('Category name', 'Guitar');
    await pressRadio('music');
    await pressRadio('purple');
    await pressButton('Save');
    await pressButton('Close');
  });

  test('comes back selected, with the draft intact', () => {
    expect(screen.getByRole('radio', { name: 'Guitar' })).toBeChecked();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Scales');
  });

  test('gives its color to the block on the Timeline', async () => {
    await pressButton('Save');

    expect(getButton(/^Scales, Guitar/)).toHaveStyle({
      backgroundColor: LIGHT_THEME.getTint('#A847D6'),
    });
  });
});

test('a name that differs only in case is refused', async () => {
  const { readStoredData } = await renderApp({ url: '/categories/new' });
  await enterText('Category name', ' WORK ');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('You already have a category called “Work”.');
  expect(readStoredData().categories).toHaveLength(5);
});

test('deleting a category moves its entries to the chosen one', async () => {
  await renderApp({ url: '/categories/guitar', data: GUITAR_DATA });
  await pressButton('Delete category');

  await pressButton('Rest');
  await pressButton('Move and delete');

  expect(listLabels('button', /^Draft report, Rest/)).toHaveLength(3);
});

test('a draft in a deleted category follows to the move target', async () => {
  await renderApp({ url: '/entry/new', data: GUITAR_DATA });
  await pressRadio('Guitar');
  await pressButton('Edit categories');
  await pressButton(/^Guitar/);
  await pressButton('Delete category');
  await pressButton('Rest');
  await pressButton('Move and delete');

  await pressButton('Close');

  expect(screen.getByRole('radio', { name: 'Rest' })).toBeChecked();
});

describe('a built-in category', () => {
  test('offers no Delete', async () => {
    await renderApp({ url: '/categories/work' });

    expect(screen.getByLabelText('Category name')).toHaveDisplayValue('Work');
    expect(queryButton('Delete category')).toBeNull();
  });

  test('can be renamed', async () => {
    const { readStoredData } = await renderApp({ url: '/categories/work' });
    await enterText('Category name', 'Clients');

    await pressButton('Save');

    expect(readStoredData().categories[0]).toMatchObject({ id: 'work', name: 'Clients' });
  });
});

test('archiving hides a category from the picker', async () => {
  await renderApp({ url: '/categories/work' });
  await setSwitch('Archived', true);
  await pressButton('Save');

  await pressButton('New entry');

  expect(listLabels('radio')).toEqual(['Study', 'Rest', 'Exercise', 'Personal']);
});

test('the last unarchived category can be neither archived nor deleted', async () => {
  const archivedBuiltIns = BUILT_IN_CATEGORIES.map((category) => ({ ...category, archived: true }));

  await renderApp({
    url: '/categories/guitar',
    data: { categories: [...archivedBuiltIns, buildCategory()] },
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/it has to stay/);
  expect([screen.queryByRole('switch'), queryButton('Delete category')]).toEqual([null, null]);
});

describe('with 50 categories', () => {
  const data = { categories: buildCategories(45) };

  test('the list explains the limit in place of the New category button', async () => {
    await renderApp({ url: '/categories', data });

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 50 categories/);
    expect(queryButton('New category')).toBeNull();
  });

  test('the picker shows a category chosen from the rest', async () => {
    await renderApp({ url: '/entry/new', data });
    await pressButton('43 more');

    await pressButton('Project 45');

    expect(screen.getByRole('radio', { name: 'Project 45' })).toBeChecked();
  });
});
