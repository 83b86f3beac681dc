import { captureState } from './capture-state';
import { SAMPLE_DATA as data } from './sample-data';

const SEARCH = { url: '/search', data };

captureState('search-before-typing', SEARCH);
captureState('search-results', SEARCH, (page) => page.getByRole('textbox').fill('report'));
captureState('search-large-text', { url: '/search?fontScale=2', data }, (page) =>
  page.getByRole('textbox').fill('cafe'),
);
captureState('search-no-results', SEARCH, (page) => page.getByRole('textbox').fill('kayak'));
captureState('search-high-impact', SEARCH, (page) =>
  page.getByRole('checkbox', { name: 'High Impact' }).click(),
);

captureState('search-still-searching', { url: '/search?scenario=one-year' }, async (page) => {
  // The scan yields through setTimeout, so a minimum delay keeps it running.
  await page.evaluate(() => {
    const scheduleTimeout = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: () => void, delayMs: number) =>
        scheduleTimeout(handler, delayMs || 1000),
    });
  });
  await page.getByRole('textbox').fill('report');
  await page.getByText(/^in \d+ entries/).waitFor();
});
