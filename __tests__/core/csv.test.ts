import { readLines } from '../../src/core';
import { contentOfBill } from '../../src/core/bill/plainBill';
import { csvFileName, toCsv } from '../../src/core/replay/csv';
import { contentFrom } from './support/replays';

test('text stays text and results stay numbers', () => {
  const rows = [
    'Café, "terrace": 1234.5',
    '=1+1: -L1/2',
    '@home: 1÷0',
    ['', { formula: '+2\n+3' }],
    'a;b: min(1;2)',
  ];
  expect(toCsv(contentFrom(rows, { kind: 'general' }))).toBe(
    '\ufeffline,label,formula,result\r\n' +
      'L1,"Café, ""terrace""",1234.5,1234.5\r\n' +
      "L2,'=1+1,'-L1/2,-617.25\r\n" +
      "L3,'@home,1÷0,Error\r\n" +
      'L4,,"\'+2\n+3",5\r\n' +
      'L5,"a;b","min(1;2)",1\r\n',
  );
});

test('results are as shown, the shares follow, and the lines can be pasted back', () => {
  const lines = [{ label: 'Taxi', formula: '10÷3', for: 'everyone' }];
  const csv = toCsv(
    contentOfBill({ name: '', people: ['Ana', '=Ben'], paidBy: 'Ana', lines }),
  );
  expect(csv.split('\r\n').slice(1)).toEqual([
    'L1,Taxi,10÷3,3.33',
    ',Share of Ana,,1.67',
    ',Share of =Ben,,1.66',
    ",'=Ben pays Ana,,1.66",
    '',
  ]);
  expect(readLines(csv, ',').lines).toEqual([
    { label: 'Taxi', formula: '10÷3' },
  ]);
});

test.each([
  ['Café, January', 'café-january.csv'],
  ['旅行 2027', '旅行-2027.csv'],
  ['Ужин/../счёт#1?', 'ужин-счёт-1.csv'],
  ['\u202e.', 'replay.csv'],
])('%j is exported as %s', (name, file) => {
  expect(csvFileName({ name })).toBe(file);
});
