import fc from 'fast-check';
import { recalculate } from '../../src/core';
import { toCsv } from '../../src/core/replay/csv';
import {
  dependentsOf,
  insertLine,
  moveLine,
  removeLine,
} from '../../src/core/replay/lines';
import { newLine } from '../../src/core/replay/model';
import { presentLines } from '../../src/core/replay/present';

const ENGLISH = { decimal: '.', group: ',' };
const linesOf = (...formulas) => formulas.map(formula => newLine('', formula));
const formulasOf = lines => lines.map(line => line.formula);
const resultsOf = lines =>
  recalculate(formulasOf(lines)).map(result => result.text ?? result.error);

describe('references follow their line', () => {
  const flat = linesOf('1200', '84.30', '39.99', 'L1+L2+L3', 'L4/3');

  test('inserting a line at position 2 leaves the share at 441.43', () => {
    const lines = insertLine(flat, 1, newLine('Water', '20'));
    expect(formulasOf(lines).slice(4)).toEqual(['L1+L3+L4', 'L5/3']);
    expect(resultsOf(lines)[5]).toBe('441.43');
  });

  test('a deleted line becomes L0 and never binds to another', () => {
    expect(dependentsOf(flat, flat[1].id)).toEqual(['L4']);
    const lines = insertLine(removeLine(flat, 1), 1, newLine('', '5'));
    expect(lines[3].formula).toBe('L1+L0+L3');
    expect(resultsOf(lines).slice(3)).toEqual(['Missing line', '—']);
  });

  test('references past the end wait for the lines that are added there', () => {
    const waiting = insertLine(linesOf('L2+L3'), 0, newLine('', '1'));
    const lines = ['20', '300'].reduce(
      (all, formula) => insertLine(all, all.length, newLine('', formula)),
      removeLine(waiting, 0),
    );
    expect(resultsOf(lines)).toEqual(['320', '20', '300']);
  });

  test('moves and inserts never change a result', () => {
    const operand = fc.oneof(
      fc.nat(99).map(String),
      fc.nat(9).map(n => `L${n}`),
      fc.nat(9).map(n => ` l${n}%`),
    );
    const formula = fc
      .tuple(operand, fc.constantFrom('+', '×', '/', '−'), operand)
      .map(parts => parts.join(''));
    const step = fc.tuple(fc.boolean(), fc.nat(), fc.nat());
    fc.assert(
      fc.property(
        fc.array(formula, { minLength: 1, maxLength: 8 }),
        fc.array(step),
        (formulas, steps) => {
          const before = linesOf(...formulas);
          const after = steps.reduce(
            (lines, [move, a, b]) =>
              move
                ? moveLine(lines, a % lines.length, b % lines.length)
                : insertLine(lines, a % lines.length, newLine('', '7')),
            before,
          );
          const results = resultsOf(after);
          expect(
            before.map(
              ({ id }) => results[after.findIndex(line => line.id === id)],
            ),
          ).toEqual(resultsOf(before));
        },
      ),
      { seed: 4, numRuns: 400 },
    );
  });

  test('"Sum lines above" counts nothing twice', () => {
    expect(
      formulasOf(appendSum(linesOf('1', '', '2', 'L1+L3', 'L4×10%'))).pop(),
    ).toBe('L4+L5');
  });
});

describe('an uneven split', () => {
  const formOf = (orders, tax, tip) => ({
    people: orders.map(order => ({ name: '', order })),
    tax: { text: tax, isPercent: false },
    tip: { text: tip, isPercent: true },
  });

  test('orders of 60 and 20 with 10% on top give 66 and 22', () => {
    expect(
      resultsOf(
        fromUnevenForm(formOf(['60', '12,50+7.50'], '', '10'), ENGLISH).lines,
      ).slice(-2),
    ).toEqual(['66', '22']);
    expect(
      resultsOf(
        fromUnevenForm(formOf(['60', '20'], '10 %', ''), ENGLISH).lines,
      ).slice(-2),
    ).toEqual(['66', '22']);
  });

  test('a form with no orders, or an unreadable one, says so', () => {
    expect(formProblem(formOf(['', '0'], '', ''), ENGLISH)).toBe(
      'Enter what people ordered.',
    );
    expect(formProblem(formOf(['5', 'soup'], '', ''), ENGLISH)).toBe(
      'Correct the marked amounts.',
    );
  });

  test('shares add up to the total, each within a cent of exact, after any number is edited', () => {
    const amount = fc
      .integer({ min: 1, max: 99999 })
      .map(cents => (cents / 100).toFixed(2));
    const centsOf = shown =>
      Math.round(Number(shown.result.replace(/,/g, '')) * 100);
    fc.assert(
      fc.property(
        fc.array(amount, { minLength: 2, maxLength: 20 }),
        amount,
        fc.nat(30),
        fc.nat(),
        amount,
        (orders, tax, tip, pick, edited) => {
          const count = orders.length;
          const formulas = formulasOf(
            fromUnevenForm(formOf(orders, tax, String(tip)), ENGLISH).lines,
          );
          formulas[pick % (count + 4)] = edited;
          const cents = presentLines('bill', formulas, ENGLISH).map(centsOf);
          const [total, shares] = [cents[count + 3], cents.slice(-count)];
          const ordered = cents.slice(0, count).reduce((a, b) => a + b);
          expect(shares.reduce((a, b) => a + b)).toBe(total);
          shares.forEach((share, index) =>
            expect(
              Math.abs(share * ordered - cents[index] * total),
            ).toBeLessThanOrEqual(ordered),
          );
        },
      ),
      { seed: 5, numRuns: 200 },
    );
  });
});

test('CSV keeps text as text and results as numbers', () => {
  const lines = [
    newLine('Café, "terrace"', '1234.5'),
    newLine('=1+1', '-L1/2'),
    newLine('@home', '1÷0'),
    newLine('', '+2\n+3'),
  ];
  expect(toCsv({ name: '', kind: 'general', lines })).toBe(
    '\ufeffline,label,formula,result\r\n' +
      'L1,"Café, ""terrace""",1234.5,1234.5\r\n' +
      "L2,'=1+1,'-L1/2,-617.25\r\n" +
      "L3,'@home,1÷0,Error\r\n" +
      'L4,,"\'+2\n+3",5\r\n',
  );
});
