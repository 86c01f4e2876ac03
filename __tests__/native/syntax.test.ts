import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { filesUnder, IOS_APP, KOTLIN, read, readXml } from './support/files';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks text it cannot place, and makes up empty missing tokens. */
function faultyLines(node) {
  const faulty = node.kind() === 'ERROR' || (node.isLeaf() && !node.text());
  return faulty
    ? [node.range().start.line + 1]
    : node.children().flatMap(faultyLines);
}

describe.each([
  ['swift', IOS_APP, /\.swift$/, 'class A {\n  func b() { c(1 }\n}\n'],
  ['kotlin', KOTLIN, /\.kt$/, 'class A {\n  fun b() { c(1 }\n}\n'],
])('%s', (language, folder, pattern, broken) => {
  const faultsIn = source => faultyLines(parse(language, source).root());

  test.each(filesUnder(folder, pattern))('%s parses', path => {
    expect(faultsIn(read(path))).toEqual([]);
  });

  test('a missing bracket is noticed', () => {
    expect(faultsIn(broken)).not.toEqual([]);
  });
});

test.each([
  ...filesUnder('android/app/src', /\.xml$/),
  ...filesUnder(IOS_APP, /\.(plist|xcprivacy|entitlements|storyboard|svg)$/),
])('%s is well-formed XML', path => {
  expect(() => readXml(path)).not.toThrow();
});
