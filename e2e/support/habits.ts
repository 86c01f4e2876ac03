import { readFile } from 'node:fs/promises';

/** Every address that the page asks for from now on. */
export function requestsOf(page) {
  const urls = [];
  page.on('request', request => urls.push(request.url()));
  return urls;
}

/** Tapes 1+0, 2+0 and so on, from a hardware keyboard. */
export const typeEntries = (page, count) =>
  page.keyboard.type(
    Array.from({ length: count }, (_, index) => `${index + 1}+0=`).join(''),
  );

export async function downloaded(download) {
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
