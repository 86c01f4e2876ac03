import type { Page } from '@playwright/test';

/** Puts texts, by key, into the browser build's storage, and loads the app on them. */
export async function startWith(
  page: Page,
  records: Record<string, string>,
  origin = '',
) {
  await page.goto(`${origin}/`);
  await page.getByRole('button', { name: 'Skip' }).waitFor();
  await page.evaluate(
    entries =>
      new Promise(done => {
        const opening = indexedDB.open('billcalc');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('entries', 'readwrite');
          entries.forEach(([key, text]) =>
            writing.objectStore('entries').put(text, key),
          );
          writing.oncomplete = done;
        };
      }),
    Object.entries(records),
  );
  await page.reload();
}
