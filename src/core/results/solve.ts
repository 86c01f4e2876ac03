import { evaluate, type Evaluated, type Operand } from '../formula/evaluate';
import type { Failure } from '../formula/failure';
import { fullAllowance, parse, type Parsed } from '../formula/parse';
import { referenceOf, type Token } from '../formula/tokens';
import { roundToDecimals, wholeRatio } from '../number/ratio';
import { trusted, type Value } from '../number/value';
import { typedNumber } from '../replay/shapes';

export interface LineFailure extends Omit<Failure, 'error'> {
  error: 'Error' | 'Circular reference' | 'Missing line' | '—';
}

/** `unrounded` is what an amount came to before it was rounded. */
export type Outcome = (Evaluated & { unrounded?: Value }) | LineFailure;

export interface SolvedLine {
  /** Empty for a line that is blank or does not parse. */
  tokens: readonly Token[];
  outcome: Outcome;
}

interface Line {
  formula: string;
  tokens: readonly Token[];
  /** An amount's decimals. Any other line has none. */
  decimals: number | undefined;
  /** Each reference with its line, which is undefined if missing or blank. */
  links: { token: Token; target: Line | undefined }[];
  /** Undefined until the line is solved. */
  outcome: Outcome | undefined;
}

/** May spare a calculation. `inputs` are all that it depends on, besides the formula. */
export type Recall = (
  formula: string,
  inputs: unknown[],
  calculate: () => Outcome,
) => Outcome;

type Decimals = readonly (number | undefined)[];

const unlinked = (
  formula: string,
  parsed: Parsed,
  decimals: number | undefined,
): Line => ({
  formula,
  decimals,
  tokens: parsed.ok ? parsed.tokens : [],
  links: [],
  outcome: parsed.ok ? undefined : parsed,
});

/** An amount that is still blank counts as 0, so that its sum can be seen to grow. */
const isMissing = (line: Line) =>
  !line.outcome && line.tokens.length === 0 && line.decimals === undefined;

function linkedLines(formulas: readonly string[], decimals: Decimals): Line[] {
  const allowance = fullAllowance('Replay');
  const lines = formulas.map((formula, index) =>
    unlinked(formula, parse(formula, allowance), decimals[index]),
  );
  // Without a JIT, `for…of` costs more than the work in it.
  lines.forEach(({ tokens, links }) => {
    for (let index = 0; index < tokens.length; index++) {
      const token = tokens[index]!;
      if (token.kind === 'reference') {
        const target = lines[referenceOf(token) - 1];
        const usable = target && !isMissing(target) ? target : undefined;
        links.push({ token, target: usable });
      }
    }
  });
  return lines;
}

const fault = (
  error: LineFailure['error'],
  cause: string,
  { start }: Token,
): LineFailure => ({ ok: false, error, cause, position: start });

/** The outcome of a line that is on no cycle, once all that can be is solved. */
function solveLine({ tokens, links, decimals }: Line): Outcome {
  const missing = links.find(({ target }) => !target)?.token;
  if (missing) {
    const cause =
      missing.text === 'L0'
        ? 'It uses a line that was deleted'
        : `${missing.text} is empty or doesn't exist`;
    return fault('Missing line', cause, missing);
  }
  const values: Operand[] = [];
  for (let index = 0; index < links.length; index++) {
    const { token, target } = links[index]!;
    const outcome = target?.outcome;
    if (!outcome?.ok) {
      return fault('—', `${token.text} has no result`, token);
    }
    values.push({
      value: outcome.value ?? wholeRatio(0),
      isPercentage: outcome.isPercentage,
    });
  }
  // The evaluator meets references in the order in which they are written.
  let next = 0;
  const result = evaluate(tokens, () => values[next++]!);
  if (
    decimals === undefined ||
    !result.ok ||
    !result.value ||
    result.isPercentage ||
    typedNumber(tokens)
  ) {
    return result;
  }
  return {
    ...result,
    value: roundToDecimals(trusted(result.value), decimals),
    unrounded: result.value,
  };
}

/** The lines that lead to `goal` through references, itself included. */
function leadingTo(goal: Line, users: Map<Line, Set<Line>>): Set<Line> {
  const found = new Set([goal]);
  // A set also visits what is added to it on the way.
  found.forEach(line => users.get(line)?.forEach(user => found.add(user)));
  return found;
}

/** Fails the lines that are on a cycle, among those that cannot be solved. */
function failCycles(stuck: Line[]): void {
  const users = new Map(stuck.map(line => [line, new Set<Line>()]));
  for (const line of stuck) {
    line.links.forEach(({ target }) => target && users.get(target)?.add(line));
  }
  for (const line of stuck) {
    const leadBack = leadingTo(line, users);
    const link = line.links.find(
      ({ target }) => target && leadBack.has(target),
    );
    if (link) {
      const cause = `${link.token.text} leads back to this line`;
      line.outcome = fault('Circular reference', cause, link.token);
    }
  }
}

const isReady = ({ links }: Line) =>
  links.every(({ target }) => !target || target.outcome);

const inputsOf = ({ decimals, links }: Line) => [
  decimals,
  ...links.map(({ target }) => target?.outcome),
];

/** Solves each line once, in dependency order. Returns those left over. */
function solveReady(lines: Line[], recall?: Recall): Line[] {
  let unsolved = lines;
  for (let before = Infinity; unsolved.length < before; ) {
    before = unsolved.length;
    unsolved = unsolved.filter(line => {
      if (!line.outcome && isReady(line)) {
        line.outcome = recall
          ? recall(line.formula, inputsOf(line), () => solveLine(line))
          : solveLine(line);
      }
      return !line.outcome;
    });
  }
  return unsolved;
}

/**
 * The value or the failure of each line. Lines with `decimals` are amounts,
 * rounded to them.
 */
export function solve(
  formulas: readonly string[],
  decimals: Decimals = [],
  recall?: Recall,
): SolvedLine[] {
  const lines = linkedLines(formulas, decimals);
  failCycles(solveReady(lines, recall));
  // What is still unsolved depends on a cycle, so it fails without evaluation.
  return lines.map(line => ({
    tokens: line.tokens,
    outcome: line.outcome ?? solveLine(line),
  }));
}
