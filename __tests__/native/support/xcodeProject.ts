import { join } from 'node:path';
import xcode from 'xcode';
import { ROOT } from './files';

export const PROJECT = 'ios/BillCalculator.xcodeproj';

const { objects: sections } = xcode
  .project(join(ROOT, PROJECT, 'project.pbxproj'))
  .parseSync().hash.project;

export const objects = Object.fromEntries(
  Object.values(sections)
    .flatMap(Object.entries)
    .filter(([id]) => !id.endsWith('_comment')),
);

export const objectsOf = isa =>
  Object.values(objects).filter(object => object.isa === isa);

/** Every group but the one that CocoaPods fills sits at the top of ios/. */
export const pathOf = file => join('ios', file.path.replaceAll('"', ''));

export const filesIn = phase =>
  objectsOf(phase)
    .flatMap(({ files }) => files)
    .map(({ value }) => pathOf(objects[objects[value].fileRef]))
    .sort();
