import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';

export const ROOT = resolve(__dirname, '../../..');
export const IOS_APP = 'ios/BillCalculator';
export const ANDROID_MAIN = 'android/app/src/main';
export const KOTLIN = `${ANDROID_MAIN}/java/com/billcalculator`;

export const read = path => readFileSync(join(ROOT, path), 'utf8');
export const exists = path => existsSync(join(ROOT, path));
export const readJson = path => JSON.parse(read(path));
export const readPlist = path => plist.parse(read(path));

export const readXml = path =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    read(path),
    'text/xml',
  );

export const elements = (parent, tag) => [...parent.getElementsByTagName(tag)];

/** The values that elements of one kind give to an attribute. */
export const attributes = (parent, tag, name) =>
  elements(parent, tag)
    .map(element => element.getAttribute(name))
    .filter(Boolean);

export const filesUnder = (folder, pattern) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter(path => pattern.test(basename(path)))
    .map(path => join(folder, path))
    .sort();

/** The first group of every match. */
export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
