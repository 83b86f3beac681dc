import type { Locator, Page } from '@playwright/test';

import type { ImportedData } from '@/store/actions';
import { FIXED_NOW, toTimeMs } from '@dev/fixtures/builders';
import { seedReplicas } from '@dev/fixtures/open-store';

export type PreviewOptions = {
  /** A route with its query, which can include `scenario` and `fontScale`. */
  url?: string;
  /** The clock starts here and keeps running. Accepts the forms of `expandTimestamp`. */
  now?: string;
  /** Stored in localStorage before the first launch. */
  data?: ImportedData;
};

export async function openPreview(
  page: Page,
  { url = '/', now = FIXED_NOW, data }: PreviewOptions = {},
): Promise<void> {
  await page.clock.setSystemTime(toTimeMs(now));
  // Against `npm run dev`, this keeps a file change from reloading the page in mid-test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  if (data) await seedLocalStorage(page, data);
  await page.goto(url);
  await page.locator('#root [dir="auto"]:visible').first().waitFor({ timeout: 90_000 });
}

async function seedLocalStorage(page: Page, data: ImportedData): Promise<void> {
  await page.addInitScript(
    (storedValues) => {
      if (localStorage.length > 0) return;
      for (const [key, value] of storedValues) {
        localStorage.setItem(`primary/${key}`, value);
        localStorage.setItem(`secondary/${key}`, value);
      }
    },
    [...seedReplicas(data).primary.values],
  );
}

/** Returns the last match, which is the one in the top layer when a dialog or sheet is open. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

/** Answers the document picker that the import screen opens. */
export async function chooseFile(
  page: Page,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await chooserPromise
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Opens the time picker from the button `fieldName` and confirms `clockTime` (24-hour). */
export async function pickTime(
  page: Page,
  fieldName: string | RegExp,
  clockTime: string,
): Promise<void> {
  const [hour, minute] = clockTime.split(':');
  await getButton(page, fieldName).click();
  await page.getByRole('radiogroup', { name: 'Hour' }).getByRole('radio', { name: hour }).click();
  await page
    .getByRole('radiogroup', { name: 'Minute' })
    .getByRole('radio', { name: minute })
    .click();
  await getButton(page, 'Done').click();
}

/** Opens the date picker from the button `fieldName` and confirms `date`. */
export async function pickDate(
  page: Page,
  fieldName: string | RegExp,
  date: string,
): Promise<void> {
  await getButton(page, fieldName).click();
  const firstDay = getButton(page, /^\d{4}-\d{2}-01$/);
  const isEarlier = date < String(await firstDay.getAttribute('aria-label'));
  while (!(await getButton(page, date).isVisible())) {
    await getButton(page, isEarlier ? 'Previous month' : 'Next month').click();
  }
  await getButton(page, date).click();
  await getButton(page, 'Done').click();
}
