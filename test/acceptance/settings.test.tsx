import { screen } from '@testing-library/react-native';

import { BUILT_IN_CATEGORIES } from '@/domain/categories/category';
import { createFakeDevice } from '@dev/fakes/fake-device';
import { createFakeServices } from '@dev/fakes/fake-services';
import { buildCategory, buildEntry } from '@dev/fixtures/builders';
import { getButton } from '@test/support/queries';
import { renderWithReminders } from '@test/support/reminders';
import { renderApp } from '@test/support/render-app';
import { enterText, pressButton, pressRadio, pressTab } from '@test/support/user-actions';

async function deleteAllData() {
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'delete');
  await pressButton('Delete everything');
}

test.each(['Sunday', '12-hour'])("the device's setting %s is the default", async (name) => {
  const services = {
    ...createFakeServices(),
    device: createFakeDevice({ weekStart: 'sun', clock: '12h' }),
  };

  await renderApp({ url: '/settings', services });

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test.each([
  ['Sunday', /^Sunday 3 January/],
  ['12-hour', /^Draft report, Work, 10:00 AM/],
])('choosing %s changes the Timeline at once', async (option, expectedLabel) => {
  await renderApp({ data: { entries: [buildEntry()] } });
  await pressTab('Settings');

  await pressRadio(option);
  await pressTab('Timeline');

  expect(getButton(expectedLabel)).toBeOnTheScreen();
});

describe('deleting all data', () => {
  test('needs the typed confirmation', async () => {
    await renderApp({ url: '/delete-all' });

    await enterText('Type DELETE to confirm', 'DELET');

    expect(getButton('Delete everything')).toBeDisabled();
  });

  test('offers a backup first', async () => {
    const { services } = await renderApp({ url: '/delete-all' });

    await pressButton('Back up');

    expect(services.shareSheet.sharedFiles).toMatchObject([{ fileType: 'json' }]);
  });

  test('removes entries and restores the built-in categories', async () => {
    const data = {
      entries: [buildEntry()],
      categories: [buildCategory(), { ...BUILT_IN_CATEGORIES[0], name: 'Clients' }],
    };
    const { readStoredData } = await renderApp({ url: '/settings', data });

    await deleteAllData();

    expect(readStoredData()).toMatchObject({ entries: [], categories: BUILT_IN_CATEGORIES });
  });

  test('cancels reminders', async () => {
    const { services } = await renderWithReminders({ url: '/settings' });

    await deleteAllData();

    expect(services.notifications.scheduled.size).toBe(0);
  });

  test('removes cached files', async () => {
    const { services } = await renderApp({ url: '/settings' });
    await services.files.writeTextFile('export.csv', ['Private title']);

    await deleteAllData();

    expect(services.files.filesByUri.size).toBe(0);
  });

  test('clears the diagnostic log', async () => {
    const { services } = await renderApp({ url: '/settings' });
    services.diagnosticLog.recordEvent('Earlier event');

    await deleteAllData();

    expect(services.diagnosticLog.messages).toEqual([]);
  });
});
