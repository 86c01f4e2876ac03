import { readLines } from '../../src/core';
import { contentOfBill, plainResults } from '../../src/core/bill/plainBill';
import { settle } from '../../src/core/bill/settlement';
import { editLineEntry, lineEntry } from '../../src/core/editing/lineEntry';
import { addNames, namesUsedBefore } from '../../src/core/editing/names';
import {
  addedLine,
  withAdded,
  withoutUntouched,
} from '../../src/core/editing/newLines';
import {
  addPasted,
  addReceipt,
  roomForPasted,
} from '../../src/core/editing/pastedLines';
import { newReplay } from '../../src/core/library/replay';
import { noFilter, searchReplays } from '../../src/core/replay/search';
import {
  blankTemplate,
  itemsTemplate,
  quoteTemplate,
  tipTemplate,
  tripTemplate,
} from '../../src/core/replay/templates';
import { marksOf } from '../../src/core/results/marks';

const list = (...formulas: string[]) =>
  formulas.map(formula => ({ label: '', formula }));
const formulasOf = content => content.lines.map(line => line.formula);
const namesOf = content => content.people.map(person => person.name);

describe('a pasted list', () => {
  test('takes the blank item’s place, and joins its sum', () => {
    const bill = addPasted(itemsTemplate(10), list('24', '16'));
    expect(formulasOf(bill)).toEqual(['24', '16', 'L1+L2', 'L3×10%', 'L3+L4']);
    expect(formulasOf(addPasted(blankTemplate(), list('1', '2')))).toEqual([
      '1',
      '2',
    ]);
  });

  test('keeps its references, and counts its own total once', () => {
    const trip = addPasted(
      addNames(tripTemplate(), 'Ana, Ben').content,
      list('7'),
    );
    const bill = addPasted(trip, list('90', 'L1×20%', 'L1+L2', '4', 'L3/L4'));
    expect(formulasOf(bill)).toEqual([
      '7',
      '90',
      'L2×20%',
      'L2+L3',
      '4',
      'L4/L5',
      'L1+L4',
    ]);
    expect(plainResults(bill).slice(4)).toEqual(['4', '27.00', '115.00']);
    expect(marksOf(bill).filter(Boolean)).toEqual([]);
    expect(settle(bill)).toMatchObject({ addsUp: true });
  });

  test.each([
    [
      'below its subtotal',
      'Fish 30.00\nSoup 10.00\nSubtotal 40.00\nCoperto 4.00\nTotal 44.00',
    ],
    ['by name', 'Fish 30.00\nSoup 10.00\nService charge 10% 4.00'],
  ])('has its surcharges, known %s, shared in proportion', (_, text) => {
    const paste = bill => addReceipt(bill, readLines(text, '.'));
    const seat = bill => addNames(bill, 'Ana, Ben').content;
    for (const bill of [
      paste(seat(itemsTemplate(20))),
      seat(paste(itemsTemplate(20))),
    ]) {
      expect(bill.lines.map(line => `${line.formula} ${line.for}`)).toEqual([
        '30 everyone',
        '10 everyone',
        'L1+L2 null',
        '4 proportion',
        'L3×20% proportion',
        'L3+L4+L5 null',
      ]);
    }
    expect(formulasOf(paste(tripTemplate()))).toEqual([
      '30',
      '10',
      '4',
      'L1+L2+L3',
    ]);
  });

  test('puts its tax below a subtotal that ends in a percentage', () => {
    const bill = contentOfBill({
      name: 'Lunch',
      people: ['Ana', 'Ben'],
      lines: [
        { label: 'Steak', formula: '60', for: { Ana: 1 } },
        { label: 'Coupon', formula: '10%', for: 'proportion' },
        { label: 'Subtotal', formula: 'L1−L2' },
        { label: 'Total', formula: 'L3' },
      ],
    });
    const pasted = addReceipt(
      bill,
      readLines('Fish 30.00\nSoup 10.00\nTax 5.00', '.'),
    );
    // Ana had 80 of 100, and so pays four fifths of 95.
    expect(settle(pasted).people.map(person => person.share)).toEqual([
      '76.00',
      '19.00',
    ]);
  });

  test.each([
    'Tyres 300.00\nCar service 120.00',
    'Service 120.00\nTax 24.00',
    'Subtotal 40.00\nFish 30.00\nSoup 10.00',
  ])('finds no surcharge in %j', text =>
    expect(readLines(text, '.').surcharges).toBe(0),
  );

  test('cannot reach a line outside itself', () => {
    expect(plainResults(addPasted(quoteTemplate(), list('L5')))[0]).toBe(
      'Missing line',
    );
  });

  test('has the room that the Replay leaves', () => {
    expect(
      [blankTemplate(), itemsTemplate(), tipTemplate('9', 10, 2)].map(
        roomForPasted,
      ),
    ).toEqual([50, 47, 45]);
  });
});

describe('a new line', () => {
  const bill = addPasted(itemsTemplate(10, 2), list('24', '16'));

  test('is for everyone among the items, in proportion after the subtotal, and for nobody below the total', () => {
    expect(
      [0, 2, 3, 4, 5].map(index => addedLine(bill, index).line.for),
    ).toEqual(['everyone', 'everyone', 'proportion', 'proportion', null]);
  });

  test.each([0, 1, 2, 3, 4, 5])(
    'left untouched at %i changes nothing',
    index => {
      const added = addedLine(bill, index);
      expect(withoutUntouched(withAdded(bill, added), added)).toEqual(bill);
    },
  );
});

describe('names', () => {
  test('go first to people who were only counted, and never twice', () => {
    const { content, refused } = addNames(
      itemsTemplate(10, 2),
      'Ana, ana,Ben; Cleo,',
    );
    expect([namesOf(content), refused]).toEqual([
      ['Ana', 'Ben', 'Cleo'],
      ['ana'],
    ]);
  });

  test('are offered again once each, unless they are here already', () => {
    const withNames = names => addNames(tripTemplate(), names).content;
    const earlier = [
      withNames('Ana, Ben'),
      itemsTemplate(0, 2),
      withNames('ben, Dev'),
    ];
    expect(namesUsedBefore(earlier, withNames('Ana'))).toEqual(['Ben', 'Dev']);
  });
});

test('a search takes words in any order', () => {
  const replays = ['Café in Rome', 'Rome'].map(name =>
    newReplay({ ...blankTemplate(), name }),
  );
  expect(searchReplays(replays, { ...noFilter, name: ' rome CAFE' })).toEqual([
    replays[0],
  ]);
});

test.each([
  ['L1×20%', '15', 'L1×15%'],
  ['L1×20%', '8.5%', 'L1×8.5%'],
  ['L1×20%', '15+2', 'L1×15%+2'],
  ['L1×20%', '÷2', 'L1×20%÷2'],
  ['L1×20%', '16⌫5', 'L1×15%'],
  ['L1×20%', '1⌫3', 'L1×3'],
  ['0%', '19', '19%'],
  ['90', '100', '100'],
])('on the line %s, the keys %s write %s', (formula, keys, written) => {
  const inputs = Array.from(keys, key => (key === '⌫' ? 'backspace' : key));
  expect(inputs.reduce(editLineEntry, lineEntry(formula)).formula).toBe(
    written,
  );
});
