import Decimal from 'decimal.js';
import fc from 'fast-check';
import Fraction from 'fraction.js';
import { calculate } from '../../src/core/formula/calculate';
import { gcd } from '../../src/core/number/gcd';
import { EULER, PI } from '../../src/core/number/scientific';

const seed = 20270106;
const Wide = Decimal.clone({ precision: 130, rounding: Decimal.ROUND_HALF_UP });

const shown = formula => {
  const result = calculate(formula);
  return result.ok ? result.text : result.cause;
};

const expectDigits = (formula, expected) =>
  expect(new Wide(shown(formula)).toString()).toBe(
    expected.toSD(12).toString(),
  );

describe.each([
  [
    'exactness',
    [
      ['10÷3×3−10', '0'],
      ['1E299+1E−10−1E299', '1E-10'],
      ['1E299+1E−11−1E299', '0'],
      ['(1÷3)^600×3^600−1', '0'],
      ['(1000÷2000)^900×2^900+1E60−1E60', '1'],
      ['(7÷6)^366+1−(7÷6)^366', '1'],
      ['((7÷6)^366−(7÷6)^366+1)+1E60−1E60', '1'],
      ['((7÷6)^367−(7÷6)^367+1)+1E60−1E60', '0'],
      [`1.${'0'.repeat(298)}1−1`, '1E-299'],
      [`1.${'0'.repeat(400)}1−1`, '0'],
      [`${'0'.repeat(400)}7.${'0'.repeat(2000)}+1E60−1E60`, '7'],
    ],
  ],
  [
    'noise',
    [
      ['√1+1E−34−1', '1E-34'],
      ['√1+1E−35−1', '0'],
      ['√0+1E−200', '1E-200'],
      ['ln(1+1E−40)', '1E-40'],
      ['ln(√1+1E−35×2)', '2E-35'],
      ['ln(√1+1E−36)', '0'],
      ['sinr(1E−200)', '1E-200'],
      ['sinr(1000π)', '0'],
      ['sin(−1E−60)', '-1.74532925199E-62'],
      ['sin(180+1E−30)', '-1.74532925199E-32'],
      ['tan(90−1E−20)', '5.72957795131E21'],
      ['tan(−270)', "The tangent of this angle isn't defined"],
    ],
  ],
  [
    'exact arguments',
    [
      ['ln(1+1E−60)', '1E-60'],
      ['ln(1−1E−290)', '-1E-290'],
      ['log(1+1÷7E42)', '6.20420688433E-44'],
      ['sin(180+1E−60)', '-1.74532925199E-62'],
      ['cos(90+1÷3E70)', '-5.81776417331E-73'],
      ['tan(90−1E−60)', '5.72957795131E61'],
      ['cos(1E200+170)', '0'],
      [`sinr(${PI})`, '5.82097494459E-51'],
      ['(1+1÷3E40)^1E14−1', '3.33333333333E-27'],
    ],
  ],
  [
    'display',
    [
      ['1.000000000005', '1.00000000001'],
      ['−1.000000000005', '-1.00000000001'],
      ['1.00000000000499999999999999999999999999999999999999999', '1'],
      ['sin(30)×2.00000000001', '1.00000000001'],
      ['999999999999', '999999999999'],
      ['0.00000099999999999995', '0.000001'],
      ['−0', '0'],
      ['−sin(0)', '0'],
      ['cents(−0.004)', '0'],
      ['2.50×4', '10'],
    ],
  ],
  [
    'range',
    [
      ['9.99E299', '9.99E299'],
      ['1E−300', '1E-300'],
      ['1E300', 'Number is too large'],
      ['9.99E−301', 'Number is too close to zero'],
      ['1E299×10÷10', 'Number is too large'],
      ['π×1E299×10', 'Number is too large'],
      ['1E−300÷π', 'Number is too close to zero'],
      ['1E−999999999', 'Number is too close to zero'],
      [`1E${'9'.repeat(400)}`, 'Number is too large'],
      [`1E−${'9'.repeat(400)}`, 'Number is too close to zero'],
      ['0E999999999', '0'],
      ['9^9^9', 'Number is too large'],
      ['9^9^9+2', 'Number is too large'],
      ['9^−9^9', 'Number is too close to zero'],
      ['1E299^99999999999999.5', 'Number is too large'],
      ['1E−299^99999999999999.5', 'Number is too close to zero'],
      ['sin(1E−300)', 'Number is too close to zero'],
    ],
  ],
  [
    'large angles and exponents',
    [
      ['cos(3.6E299)', '1'],
      ['cos(√1×1E15)', 'Angle is too large'],
      ['cosr(−1E15)', 'Angle is too large'],
      ['(1+1E−15)^999999999999999', '2.71828182846'],
      ['(1+1E−15)^1E15', 'Exponent is too large'],
      ['0^1E200', '0'],
      ['1^−1E200', '1'],
      ['(−1)^(1E200+1)', '-1'],
      ['(−2÷2)^1E200', '1'],
      ['(−1)^0.5', 'A negative number needs a whole exponent'],
      ['(−π)^3', '-31.0062766803'],
      ['(−2)^−3', '-0.125'],
      ['5^0', '1'],
    ],
  ],
])('%s', (_, cases) => {
  test.each(
    cases.map(([formula, text]) => [formula.slice(0, 50), text, formula]),
  )('%s gives %s', (_name, text, formula) => expect(shown(formula)).toBe(text));
});

const literal = fc
  .tuple(fc.nat(99999), fc.nat(999))
  .map(([whole, part]) => `${whole}.${part}`);

test('arithmetic agrees with fraction.js on any expression tree', () => {
  const methods = { '+': 'add', '−': 'sub', '×': 'mul', '÷': 'div' };
  const { tree } = fc.letrec(tie => ({
    tree: fc.oneof(
      { maxDepth: 4, depthSize: 'large' },
      literal,
      fc.tuple(
        tie('tree'),
        fc.constantFrom(...Object.keys(methods)),
        tie('tree'),
      ),
    ),
  }));
  const written = node =>
    Array.isArray(node)
      ? `(${written(node[0])}${node[1]}${written(node[2])})`
      : node;
  const exact = node =>
    Array.isArray(node)
      ? exact(node[0])[methods[node[1]]](exact(node[2]))
      : new Fraction(node);

  fc.assert(
    fc.property(tree, node => {
      if (shown(written(node)) === "Can't divide by zero") {
        expect(() => exact(node)).toThrow('Division by Zero');
      } else {
        const { s, n, d } = exact(node);
        expectDigits(written(node), new Wide(`${s * n}`).div(`${d}`));
      }
    }),
    { seed, numRuns: 1000 },
  );
});

test('functions agree with a calculation to 130 digits', () => {
  const radians = x => x.times(Wide.acos(-1)).div(180);
  const references = {
    '√': x => x.sqrt(),
    ln: x => x.ln(),
    log: x => x.log(),
    sinr: x => x.sin(),
    cosr: x => x.cos(),
    tanr: x => x.sin().div(x.cos()),
    sin: x => radians(x).sin(),
    cos: x => radians(x).cos(),
    '1.001^': x => Wide.pow('1.001', x),
  };
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(references)),
      literal,
      (name, x) => {
        expectDigits(`${name}${x}1`, references[name](new Wide(`${x}1`)));
      },
    ),
    { seed, numRuns: 100 },
  );
});

test('an exact argument keeps every digit that the result hangs on', () => {
  const Widest = Decimal.clone({ precision: 400 });
  const pi = Widest.acos(-1);
  const radians = x => x.times(pi).div(180);
  const rightAngles = count => pi.times(count).div(2).toFixed(200);
  // Each function, with the places where it magnifies its argument's last digits.
  const cases = [
    ['ln(#)', () => 1, x => x.ln()],
    ['log(#)', () => 1, x => x.log()],
    ['sin(#)', n => 180 * n, x => radians(x).sin()],
    ['cos(#)', n => 180 * n + 90, x => radians(x).cos()],
    ['tan(#)', n => 90 * n, x => radians(x).sin().div(radians(x).cos())],
    ['sinr(#)', n => rightAngles(2 * n), x => x.sin()],
    ['cosr(#)', n => rightAngles(2 * n + 1), x => x.cos()],
    ['tanr(#)', rightAngles, x => x.sin().div(x.cos())],
    ['√(#)', n => n * n + 2, x => x.sqrt()],
    ['(#)^0.3', n => n * n + 2, x => x.pow('0.3')],
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...cases),
      fc.integer({ min: -99999, max: 99999 }),
      fc.constantFrom('3', '-7', '13', '-64'),
      fc.integer({ min: 1, max: 190 }),
      ([form, near, reference], n, divisor, depth) => {
        const offset = `${divisor}E${depth}`;
        const x = new Widest(near(n)).plus(Widest.div(1, offset));
        expectDigits(form.replace('#', `${near(n)}+1÷${offset}`), reference(x));
      },
    ),
    { seed, numRuns: 120 },
  );
});

test('π and e are right in all their 50 digits', () => {
  expect(PI.toString()).toBe(Wide.acos(-1).toSD(50).toString());
  expect(EULER.toString()).toBe(Wide.exp(1).toSD(50).toString());
});

test('gcd agrees with Euclid, and gives up only where it cannot help', () => {
  const euclid = (a, b) => (b === 0n ? a : euclid(b, a % b));
  const whole = fc
    .integer({ min: 1, max: 1100 })
    .chain(bits => fc.bigInt({ min: 1n, max: 2n ** BigInt(bits) }));
  fc.assert(
    fc.property(whole, whole, whole, fc.nat(1200), (p, q, common, bits) => {
      const [a, b] = [p * common, q * common];
      const divisor = euclid(a, b);
      expect(gcd(a, b, 4000)).toBe(divisor);
      expect(gcd(0n, b, bits)).toBe(b);
      const fits = (a > b ? a : b) / divisor < 2n ** BigInt(bits);
      expect(fits ? [divisor] : [divisor, 1n]).toContain(gcd(a, b, bits));
    }),
    { seed, numRuns: 500 },
  );
});
