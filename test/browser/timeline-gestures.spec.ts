import { expect, test } from '@playwright/test';

import { getButton, openPreview } from '@dev/automation/preview-page';
import { createTouchscreen, getBounds, getCenter } from '@dev/automation/touch-input';
import { buildEntry } from '@dev/fixtures/builders';

const HOUR_HEIGHT = 64;
const entries = [
  buildEntry(),
  buildEntry({ title: 'Late call', startAt: '2027-01-06 19:00', endAt: '2027-01-06 20:00' }),
];

const getBlock = (page) => getButton(page, /^Draft report, Work/);

let touchscreen;

test.beforeEach(async ({ page }) => {
  await openPreview(page, { data: { entries } });
  await getButton(page, 'Log Draft report').waitFor();
  touchscreen = await createTouchscreen(page);
});

async function dragBlock(page, hourCount) {
  await touchscreen.longPressAt(await getCenter(getBlock(page)));
  await touchscreen.moveBy({ y: hourCount * HOUR_HEIGHT });
  await touchscreen.releaseAll();
}

async function swipeFrom(point, offset) {
  await touchscreen.pressAt(point);
  await touchscreen.moveBy(offset);
  await touchscreen.releaseAll();
}

test('today opens at the current time', async ({ page }) => {
  await expect(page.getByLabel(/^Now, /)).toBeInViewport();
});

test('a long press and a drag on the empty axis create an entry for that range', async ({
  page,
}) => {
  const { y } = await getCenter(page.getByText('12:00', { exact: true }));

  await touchscreen.longPressAt({ x: 200, y });
  await touchscreen.moveBy({ y: 1.5 * HOUR_HEIGHT });
  await touchscreen.releaseAll();
  await page.getByLabel('Title').fill('Lunch');
  await getButton(page, 'Save').tap();

  await expect(getButton(page, /^Lunch, Work, 12:00–13:30/)).toBeVisible();
});

test('a long press and a drag move a block', async ({ page }) => {
  await dragBlock(page, 1.25);

  await expect(getBlock(page)).toHaveAccessibleName(/11:15–12:15/);
});

test('Undo puts a moved block back and releases it', async ({ page }) => {
  await dragBlock(page, 1.25);

  await getButton(page, 'Undo').tap();

  await expect(getBlock(page)).toHaveAccessibleName(/10:00–11:00/);
  await expect(getButton(page, 'Finish adjusting')).toBeHidden();
});

test('a block cannot be moved into the future', async ({ page }) => {
  await dragBlock(page, 4);

  await expect(page.getByRole('alert')).toHaveText("Can't log the future.");
  await expect(getBlock(page)).toHaveAccessibleName(/10:00–11:00/);
});

for (const [mode, expectedTimes] of [
  ['resizeStart', /10:30–11:00/],
  ['resizeEnd', /10:00–11:30/],
  ['move', /10:30–11:30/],
]) {
  test(`a lifted block follows its ${mode} area without another long press`, async ({ page }) => {
    await dragBlock(page, 0);

    await swipeFrom(await getCenter(page.getByTestId(`drag-area-${mode}`)), { y: HOUR_HEIGHT / 2 });

    await expect(getBlock(page)).toHaveAccessibleName(expectedTimes);
  });
}

test('holding a block at the top edge scrolls the axis', async ({ page }) => {
  await touchscreen.longPressAt(await getCenter(getBlock(page)));

  await touchscreen.moveBy({ y: -160 });

  await expect(page.getByText('02:00', { exact: true })).toBeInViewport();
});

test('a drag without a long press scrolls and leaves the block alone', async ({ page }) => {
  await swipeFrom(await getCenter(getBlock(page)), { y: 3 * HOUR_HEIGHT });

  await expect(page.getByLabel(/^Now, /)).not.toBeInViewport();
  await expect(getBlock(page)).toHaveAccessibleName(/10:00–11:00/);
});

test('a swipe to the right opens the previous day at its first entry', async ({ page }) => {
  await swipeFrom({ x: 100, y: 400 }, { x: 180 });

  await expect(getButton(page, /^Late call, Work/)).toBeInViewport();
});

test('a pinch zooms the axis around the fingers', async ({ page }) => {
  const { x, y } = await getCenter(getBlock(page));

  await touchscreen.pressAt({ x, y: y - 30 }, { x, y: y + 30 });
  await touchscreen.moveBy({ y: -90 }, { y: 90 });
  await touchscreen.releaseAll();

  await expect
    .poll(async () => (await getBounds(getBlock(page))).height)
    .toBeGreaterThan(2 * HOUR_HEIGHT);
  await expect.poll(async () => Math.abs((await getCenter(getBlock(page))).y - y)).toBeLessThan(20);
});

test('a tap on a lifted block opens its editor', async ({ page }) => {
  await dragBlock(page, 0);

  await page.getByTestId('drag-area-move').tap();

  await expect(page.getByLabel('Title')).toHaveValue('Draft report');
});
