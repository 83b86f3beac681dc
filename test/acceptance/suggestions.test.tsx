import { screen } from '@testing-library/react-native';

import { buildCategory, buildEntry } from '@dev/fixtures/builders';
import { listLabels } from '@test/support/queries';
import { renderApp } from '@test/support/render-app';
import { enterText, pressButton, pressRadio } from '@test/support/user-actions';

const entries = [
  buildEntry({ title: 'Café break', categoryId: 'rest', startAt: '09:00', endAt: '09:30' }),
  buildEntry({ endAt: '14:00' }),
];

test('chips narrow as the user types, ignoring case and accents', async () => {
  await renderApp({ url: '/entry/new', data: { entries } });

  await enterText('Title', 'CAFE');

  expect(listLabels('button', /^Use /)).toEqual(['Use Café break']);
});

test('a chip keeps a category that the user has picked', async () => {
  await renderApp({ url: '/entry/new', data: { entries } });
  await pressRadio('Personal');

  await pressButton('Use Café break');

  expect(screen.getByRole('radio', { name: 'Personal' })).toBeChecked();
});

describe('the quick log bar', () => {
  test('names the range that "+" would prefill', async () => {
    await renderApp({ data: { entries } });

    expect(screen.getByText('Log 14:00–14:40 as')).toBeOnTheScreen();
  });

  test('offers Undo after a tap', async () => {
    const { readStoredData } = await renderApp({ data: { entries } });
    await pressButton('Log Café break');

    await pressButton('Undo');

    expect(readStoredData().entries).toEqual(entries);
  });

  test('withdraws Undo when the logged entry is opened', async () => {
    await renderApp({ data: { entries } });
    await pressButton('Log Café break');

    await pressButton(/^Café break, Rest, 14:00/);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test.each([
    ['there are no suggestions', {}],
    ['the only title is over 90 days old', { data: { entries }, now: '2027-04-10 12:00' }],
    [
      'the only title is in an archived category',
      {
        data: {
          entries: [buildEntry({ categoryId: 'guitar' })],
          categories: [buildCategory({ archived: true })],
        },
      },
    ],
    ['the range is under 5 minutes', { data: { entries }, now: '14:04' }],
    ['the range overlaps an entry', { data: { entries }, now: '14:00' }],
  ])('is hidden when %s', async (_description, options) => {
    await renderApp(options);

    expect(screen.queryByText(/^Log .* as$/)).toBeNull();
  });
});
