import { captureState } from './capture-state';

captureState('app-unknown-route', { url: '/no-such-screen' });

captureState('app-newer-data', {}, async (page) => {
  await page.evaluate(() => localStorage.setItem('primary/prefs', '{"schemaVersion":99}'));
  await page.reload();
  await page.getByText('Update the app to continue').waitFor();
});
