import { getButton } from '@dev/automation/preview-page';
import { buildCategories, buildCategory, buildEntry } from '@dev/fixtures/builders';

import { captureState } from './capture-state';
import { PAST_ENTRIES } from './sample-data';

const data = {
  categories: [buildCategory()],
  entries: [...PAST_ENTRIES, buildEntry({ categoryId: 'guitar' })],
};
const archivedCategory = buildCategory({
  id: 'thesis',
  name: 'Thesis on distributed systems',
  icon: 'graduation-cap',
  archived: true,
});

captureState('categories-list', { url: '/categories', data });
captureState('categories-archived', {
  url: '/categories',
  capturesFullHeight: true,
  data: { ...data, categories: [buildCategory(), archivedCategory] },
});
captureState('categories-form', { url: '/categories/guitar', data, capturesFullHeight: true });
captureState('categories-large-text', { url: '/categories?fontScale=2', data });
captureState('categories-duplicate-name', { url: '/categories/new', data }, (page) =>
  page.getByLabel('Category name').fill('guitar'),
);
captureState('categories-limit-reached', {
  url: '/categories',
  data: { categories: buildCategories(45) },
});
captureState('categories-move-target', { url: '/categories/guitar', data }, (page) =>
  getButton(page, 'Delete category').click(),
);
