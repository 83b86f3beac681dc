import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/fake-services';
import { buildEntry } from '@dev/fixtures/builders';
import { seedReplicas } from '@dev/fixtures/open-store';
import { getTab } from '@test/support/queries';
import { renderApp, returnToForeground } from '@test/support/render-app';
import { pressButton, pressTab } from '@test/support/user-actions';

test('opens on the Timeline tab', async () => {
  await renderApp();

  expect(getTab('Timeline')).toBeSelected();
});

test.each(['Insights', 'Export', 'Settings'])('the %s tab opens its screen', async (name) => {
  await renderApp();

  await pressTab(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('an unknown route offers a way to the Timeline', async () => {
  const { getPathname } = await renderApp({ url: '/no-such-screen' });

  await pressButton('Go to Timeline');

  expect(getPathname()).toBe('/');
});

test('data from a newer version asks for an update and is not written to', async () => {
  const services = createFakeServices();
  services.replicas.primary.setString('prefs', '{"schemaVersion":2}');
  services.replicas.beforeWrite = jest.fn();

  await renderApp({ services });

  expect(screen.getByText('Update the app to continue')).toBeOnTheScreen();
  expect(services.replicas.beforeWrite).not.toHaveBeenCalled();
});

test('rebuilds an emptied replica after launch', async () => {
  const services = createFakeServices();
  const { primary, secondary } = seedReplicas({ entries: [buildEntry()] }, services.replicas);
  primary.eraseAll();

  await renderApp({ services });

  expect(primary.values).toEqual(secondary.values);
});

test('deletes the cached exports of the previous run after launch', async () => {
  const services = createFakeServices();
  await services.files.writeTextFile('previous.csv', ['date']);

  await renderApp({ services });

  expect(services.files.filesByUri.size).toBe(0);
});

test('reloads on return to the foreground in another time zone', async () => {
  const { services } = await renderApp();
  services.device.timeZone = 'Asia/Tokyo';

  await returnToForeground();

  expect(services.device.reloadCount).toBe(1);
});

test('does not reload on return to the foreground in the same time zone', async () => {
  const { services } = await renderApp();

  await returnToForeground();

  expect(services.device.reloadCount).toBe(0);
});

test('a render error can be retried', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices();
  const getString = jest.spyOn(services.replicas.primary, 'getString').mockImplementation(() => {
    throw new Error('Injected failure');
  });
  await renderApp({ services });
  getString.mockRestore();
  consoleError.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('Nothing logged for this day')).toBeOnTheScreen();
});
