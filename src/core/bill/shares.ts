import { partsOf, type Line, type Person } from '../replay/model';
import type { Charge } from './charges';

export const total = (numbers: bigint[]): bigint =>
  numbers.reduce((sum, number) => sum + number, 0n);

/** Each person's parts of a line that is for some people or for everyone. */
function partsFor(line: Line, people: Person[]): bigint[] {
  const parts = partsOf(line);
  return people.map(({ id }) =>
    line.for === 'everyone' ? 1n : BigInt(parts[id] ?? 0),
  );
}

/** Each person's exact share of the lines that are not in proportion, over one denominator. */
function directShares(charges: Charge[], people: Person[]) {
  const byParts = new Map<bigint, bigint[]>();
  for (const { line, units } of charges.filter(
    charge => charge.line.for !== 'proportion',
  )) {
    const parts = partsFor(line, people);
    const whole = total(parts);
    const sums = byParts.get(whole);
    byParts.set(
      whole,
      parts.map((part, person) => (sums?.[person] ?? 0n) + part * units),
    );
  }
  const den = [...byParts.keys()].reduce(
    (product, whole) => product * whole,
    1n,
  );
  let nums = people.map(() => 0n);
  byParts.forEach((sums, whole) => {
    const scale = den / whole;
    nums = nums.map((num, person) => num + sums[person]! * scale);
  });
  return { nums, den };
}

/** Weights with a positive sum for the lines in proportion. */
function proportions(direct: bigint[]): bigint[] {
  const sum = total(direct);
  return direct.map(num => (sum === 0n ? 1n : sum < 0n ? -num : num));
}

/** For each charge, everyone's weight in it. */
export function weightsOf(charges: Charge[], people: Person[]): bigint[][] {
  const inProportion = proportions(directShares(charges, people).nums);
  return charges.map(({ line }) =>
    line.for === 'proportion' ? inProportion : partsFor(line, people),
  );
}

/** Rounds each down, then hands out the missing units by largest remainder, ties in order. */
function roundTogether(nums: bigint[], den: bigint): bigint[] {
  const remainders = nums.map(num => ((num % den) + den) % den);
  const missing = Number(total(remainders) / den);
  const lucky = [...remainders.keys()]
    .sort((a, b) =>
      remainders[a] === remainders[b]
        ? a - b
        : remainders[a]! > remainders[b]!
        ? -1
        : 1,
    )
    .slice(0, missing);
  return nums.map(
    (num, person) =>
      (num - remainders[person]!) / den + (lucky.includes(person) ? 1n : 0n),
  );
}

/** Each person's share. They add up to the charges, and each is within one unit of exact. */
export function sharesOf(charges: Charge[], people: Person[]): bigint[] {
  const { nums, den } = directShares(charges, people);
  const weights = proportions(nums);
  const whole = total(weights);
  const extra = total(
    charges.flatMap(({ line, units }) =>
      line.for === 'proportion' ? units : [],
    ),
  );
  return roundTogether(
    nums.map((num, person) => num * whole + extra * weights[person]! * den),
    den * whole,
  );
}
