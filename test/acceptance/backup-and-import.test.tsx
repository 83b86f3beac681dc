import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fake-services';
import { failWrites } from '@dev/fakes/memory-storage';
import { buildEntry } from '@dev/fixtures/builders';
import { readImportFile } from '@dev/fixtures/read-import-file';
import { getButton } from '@test/support/queries';
import { advanceTime, renderApp, restartApp } from '@test/support/render-app';
import { pressButton } from '@test/support/user-actions';

async function chooseFile(content) {
  const app = await renderApp({ url: '/settings' });
  app.services.documentPicker.enqueueDocument('picked-file', content);
  await pressButton('Restore or import');
  await pressButton('Choose a file');
  return app;
}

test('a backup from one phone restores on another', async () => {
  const entries = [buildEntry()];
  const oldPhone = await renderApp({ url: '/settings', data: { entries } });
  await pressButton('Back up');
  const [{ fileName, text }] = oldPhone.services.shareSheet.sharedFiles;
  const newPhone = await restartApp(createFakeServices(), { url: '/import' });
  newPhone.services.documentPicker.enqueueDocument(fileName, text);
  await pressButton('Choose a file');

  await pressButton('Restore');

  expect(newPhone.readStoredData().entries).toEqual(entries);
});

test('restored reminders ask for permission again', async () => {
  const { services } = await chooseFile(readImportFile('backup-version-1.json'));

  await pressButton('Restore');

  expect(services.notifications.permission).toBe('granted');
});

describe('the preview of a CSV file', () => {
  const TOGGL_CSV = readImportFile('toggl.csv');

  test('gives the date span, the counts and the skipped rows', async () => {
    await chooseFile(TOGGL_CSV);

    expect(screen.getByText('6 May 2024 – 7 May 2024')).toBeOnTheScreen();
    expect(screen.getByLabelText('Entries to add, 4')).toBeOnTheScreen();
    expect(screen.getByText('Row 8').parent).toHaveTextContent(/It has no end time/);
  });

  test('writes nothing', async () => {
    const { services } = await chooseFile(TOGGL_CSV);

    expect(services.replicas.primary.listKeys()).toEqual(['revision']);
  });

  test('is committed as one revision', async () => {
    const { services } = await chooseFile(TOGGL_CSV);

    await pressButton('Import');

    expect(services.replicas.primary.getString('revision')).toBe('2');
  });

  test('lets the user choose the category for rows without a project', async () => {
    await chooseFile(TOGGL_CSV);
    await pressButton('Work, 1 entry');
    await pressButton('Personal');

    await pressButton('Import');
    await pressButton('Show on Timeline');

    expect(getButton(/^Untitled, Personal/)).toBeOnTheScreen();
  });

  test('stays open with a toast when the commit fails', async () => {
    const { services } = await chooseFile(TOGGL_CSV);
    failWrites(services.replicas);

    await pressButton('Import');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save/);
    expect(getButton('Import')).toBeEnabled();
  });
});

test.each([
  [/Day first/, '2023-04-03T11:30:00+02:00'],
  [/Month first/, '2023-03-04T11:30:00+01:00'],
])('answering %s to ambiguous dates imports %s', async (answer, startAt) => {
  const { readStoredData } = await chooseFile(readImportFile('clockify-ambiguous.csv'));

  await pressButton(answer);
  await pressButton('Import');

  expect(readStoredData().entries).toMatchObject([{ startAt, durationMin: 90 }]);
});

test('a file that is not UTF-8 is refused with the cause', async () => {
  await chooseFile(new Uint8Array([0x43, 0x61, 0x66, 0xe9, 0x2c]));

  expect(screen.getByText(/isn't UTF-8/)).toBeOnTheScreen();
});

test('a file over 100 MB is refused without being read', async () => {
  const { services } = await renderApp({ url: '/import' });
  const readBytes = jest.fn();
  services.documentPicker.pickDocument = async () => ({
    name: 'large.csv',
    byteCount: 110_000_000,
    readBytes,
  });

  await pressButton('Choose a file');

  expect(screen.getByText(/over 100 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

test('reading can be cancelled', async () => {
  const { services } = await renderApp({ url: '/import' });
  services.documentPicker.enqueueDocument('toggl.csv', readImportFile('toggl.csv'));
  await fireEvent.press(getButton('Choose a file'));
  await advanceTime(1);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  await pressButton('Cancel');

  expect(getButton('Choose a file')).toBeOnTheScreen();
});
