import { readdirSync, readFileSync } from 'node:fs';

const PACKAGE_FOLDER = /^.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;

function noticeOf(folder: string): string {
  const { name, version, license } = JSON.parse(
    readFileSync(`${folder}/package.json`, 'utf8'),
  );
  const files = readdirSync(folder).filter(file => /^licen[cs]e/i.test(file));
  if (files.length === 0) {
    throw new Error(`${name} has no licence file.`);
  }
  // Unwrapped, the same licence compresses to almost nothing the second time.
  const texts = files.map(file =>
    readFileSync(`${folder}/${file}`, 'utf8')
      .trim()
      .replace(/(?<=\S)\r?\n(?=\S)/g, ' '),
  );
  return [`${name} ${version}, ${license}`, ...texts].join('\n\n');
}

/** The licence of every package that these modules come from, as an HTML comment. */
export function licenceComment(moduleIds: string[]): string {
  const folders = new Set(
    moduleIds.flatMap(id => PACKAGE_FOLDER.exec(id)?.[0] ?? []),
  );
  const notices = [...folders].sort().map(noticeOf).join('\n\n\n');
  return `<!--\nThis page contains these libraries.\n\n${notices.replace(
    /--+/g,
    '-',
  )}\n-->\n`;
}
