import Papa from 'papaparse';
import { readLines, recalculate } from '../../src/core';
import cases from '../cases/lists.json';

function linesOf(text, mark) {
  const { lines } = readLines(text, mark);
  const results = recalculate(lines.map(line => line.formula));
  return lines.map(({ label }, index) => ({
    label,
    result: results[index].text,
  }));
}

const brief = (text, mark) =>
  linesOf(text, mark)
    .map(({ label, result }) => `${label}=${result}`)
    .join('|');

test.each(cases)('$case', ({ text, decimalMark, lines }) => {
  expect(linesOf(text, decimalMark)).toEqual(lines);
});

test.each([
  [
    '[06/01/2027, 19:42] Ana: Taxi was $20 last night\n[06/01/2027, 19:43] Bo: ok',
    '.',
    'Taxi was last night=20',
  ],
  [
    'Trip 2027\n1. Hotel - 240\n2) Fuel:61.5\n3. Tolls 12/2',
    '.',
    'Hotel=240|Fuel=61.5|Tolls=6',
  ],
  [
    'Pizza, large 12,50\nBier, 3,50\nMiete 1.200',
    '.',
    'Pizza, large=12.5|Bier=3.5|Miete=1200',
  ],
  [
    'Pizza 12.50, Beer 4; Taxi ~9\n20 for parking\nsee you at 8',
    '.',
    'Pizza=12.5|Beer=4|Taxi=9|for parking=20',
  ],
  ['Хлеб =45.90\nИТОГ =45.90\nНАЛИЧНЫМИ =100.00', ',', 'Хлеб=45.9'],
  ['Date,Item,Amount\n6 Jan 2027,Rent,900', '.', 'Rent=900'],
  ['note,formula,label,line\nx,2×3,Tea,L1', '.', 'Tea=6'],
  ['Room 2, breakfast 12.00', '.', 'Room 2, breakfast=12'],
  ['18,40\n6,95', ',', '=18.4|=6.95'],
  ['Rent 1,200.00\nPower 1,084.50', '.', 'Rent=1200|Power=1084.5'],
  ['Loyer 1 200,00 €\nCafé 2 euros', ',', 'Loyer=1200|Café=2'],
  ['Steak 2 120.00\nTANK TOP 12.00 T\nTip 10%', '.', 'Steak 2=120|TANK TOP=12'],
  ['ラーメン¥900\n餃子 450円\n合計 1,350円', '.', 'ラーメン=900|餃子=450'],
  ['Tea\n2.50\nCake\n4.00', '.', 'Tea=2.5|Cake=4'],
  ['Item,Qty,Price\nBolt,3,0.25\nNut,1,2\nWasher,4,', '.', 'Bolt=0.75|Nut=2'],
  [
    'Date;Text;Amount;Balance\n06.01.2027;Rent;-900,00;100,00',
    ',',
    'Rent=-900',
  ],
  ['| Item | Cost |\n|---|---|\n| Tea | $3 |', '.', 'Tea=3'],
  ['Item,Amount\nRent,1,200.00', '.', 'Rent=1200'],
  ['"Big pizza\t12\nTea\t3', '.', '"Big pizza=12|Tea=3'],
])('%j', (text, mark, lines) => expect(brief(text, mark)).toBe(lines));

describe('a total', () => {
  test.each([
    ['Tea 2.50\nCake 4\nTotal 6.50\nCash 10.00\nChange 3.50', 'Tea=2.5|Cake=4'],
    [
      'Springfield 62704\nTea 2.50\nSubtotal 2.50\nTax 0.20\nTotal due 2.70',
      'Tea=2.5|Tax=0.2',
    ],
    ['Milch 2,58 A\n2 Stk x 1,29\nMwSt 7% 0,17\nSumme 2,58', 'Milch=2.58'],
    ['Tea 2.50\nTotal 2.50\nTip 1.00\nGrand total 3.50', 'Tea=2.5|Tip=1'],
    ['Total: 5\nTea 2\nTotal cereal 3', 'Tea=2|Total cereal=3'],
    ['Tea 2.50\nSubtotal 2.50\nTip 1.00\nVisa 3.50', 'Tea=2.5|Tip=1'],
  ])('agrees in %j', (text, lines) => {
    expect(brief(text, '.')).toBe(lines);
    expect(readLines(text, '.').total.matches).toBe(true);
  });

  test('that differs is reported, and every row is accounted for', () => {
    expect(readLines('Shop\nTea 2.50\nCake 4\nTOTAL 7.00', '.')).toEqual({
      lines: [
        { label: 'Tea', formula: '2.5' },
        { label: 'Cake', formula: '4' },
      ],
      surcharges: 0,
      skipped: ['Shop', 'TOTAL 7.00'],
      total: { stated: '7', sum: '6.5', matches: false },
      problem: null,
    });
  });
});

describe.each([',', ';', '\t', '|'])('delimited by %j', delimiter => {
  const saved = rows =>
    ['\n', '\r\n', '\r'].flatMap(newline =>
      [true, false].flatMap(quotes =>
        [[], [['Costs 2027'], []], [['Exported', '2027']]].map(
          title =>
            '\ufeff' +
            Papa.unparse([...title, ...rows], { delimiter, newline, quotes }),
        ),
      ),
    );

  test('a sheet gives the same lines however it is saved', () => {
    const rows = [
      ['Item', 'Amount'],
      ['Rent; "cold", May', '1,200.00'],
      ['Room 2', '49'],
      ['Two\nlines', '-3.50'],
    ];
    for (const text of saved(rows)) {
      expect(brief(text, '.')).toBe(
        'Rent; "cold", May=1200|Room 2=49|Two lines=-3.5',
      );
    }
  });

  test('our own CSV comes back whole, without its shares', () => {
    const rows = [
      ['line', 'label', 'formula', 'result'],
      ['L1', "'-5 off", "'-1.234", '-1.23'],
      ['L2', 'Empty', '', ''],
      ['L3', 'Total', 'max(L1;0)+L9', 'Missing line'],
      ['', 'Ana', '', '12.00'],
    ];
    for (const text of saved(rows)) {
      expect(readLines(text, ',').lines).toEqual([
        { label: '-5 off', formula: '-1.234' },
        { label: 'Empty', formula: '' },
        { label: 'Total', formula: 'max(L1;0)+L9' },
      ]);
    }
  });
});

test('references follow their rows when some of our CSV is left out', () => {
  const text = 'line,label,formula,result\nL2,Tip,5,5\nL3,Total,L1+L2,95';
  expect(readLines(text, '.').lines[1].formula).toBe('L0+L1');
});

test('labels are cleaned and clipped', () => {
  const [{ label }] = readLines(`a\u202e${'😀'.repeat(50)} 3.00`, '.').lines;
  expect(label).toBe(`a${'😀'.repeat(39)}`);
});

test('a text past the limit is refused', () => {
  expect(readLines('Tea 1\n'.repeat(200_000), '.')).toMatchObject({
    lines: [],
    problem: expect.stringContaining('20 thousand characters'),
  });
});
