import { readFileSync } from 'node:fs';
import { readLinks } from '../../src/core/link/decode';
import { upgradeContent } from '../../src/core/link/version1';
import { presentLines } from '../../src/core/results/present';
import { replayRepository } from '../../src/repositories/replays';
import { ENGLISH } from './support/replays';

// Version 1 wrote these links and records, and showed these results.
const recorded = JSON.parse(
  readFileSync(
    process.env.RECORDED ?? `${__dirname}/../fixtures/released-1/recorded.json`,
    'utf8',
  ),
);

/** Version 1 showed a line that is just a percentage as its hundredth. */
function asVersion1(content) {
  const plain = {
    ...content,
    lines: content.lines.map(line => ({
      ...line,
      formula: line.formula && `(${line.formula})`,
    })),
  };
  const hundredths = presentLines(plain, ENGLISH);
  return presentLines(content, ENGLISH).map(({ result, note }, index) =>
    result.endsWith('%')
      ? hundredths[index].result
      : [result, note].filter(Boolean).join(' '),
  );
}

test('every recorded link and record shows the results that it showed', () => {
  for (const { link, record, shown } of recorded) {
    expect([
      link,
      asVersion1(readLinks(link).links[0].version.content),
    ]).toEqual([link, shown]);
    expect([record, asVersion1(replayRepository.decode(record))]).toEqual([
      record,
      shown,
    ]);
  }
});

test('only a reference whose meaning would change gets brackets', () => {
  const formulas = [
    '100',
    '19%',
    'L1+L2',
    'L1×L2',
    'L2',
    'L2+L1',
    '200−15%',
    'L1+L7',
  ];
  const lines = formulas.map((formula, index) => ({
    id: `#${index + 1}`,
    label: '',
    formula,
  }));
  expect(
    upgradeContent({ name: '', kind: 'general', lines }).lines.map(
      line => line.formula,
    ),
  ).toEqual([
    '100',
    '19%',
    'L1+(L2)',
    'L1×L2',
    '(L2)',
    'L2+L1',
    '200−15%',
    'L1+L7',
  ]);
});
