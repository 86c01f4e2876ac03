import { cents } from '../number/arithmetic';
import { commonLog, naturalLog, squareRoot } from '../number/scientific';
import {
  cosine,
  fromDegrees,
  fromRadians,
  sine,
  tangent,
} from '../number/trigonometry';
import type { Value } from '../number/value';

interface MathFunction {
  evaluate(operand: Value): Value;
  /** Whether it counts towards MAX_COSTLY_STEPS. */
  costly: boolean;
  /** What a screen reader calls it. */
  spoken: string;
  /** Its group on the scientific keypad, and its label if that is not its name. */
  key?: {
    group: 'degrees' | 'radians' | 'logarithms' | 'roots';
    label?: string;
  };
}

/** The lexer, the evaluator, the limits, speech and the keys all follow this table. */
const TABLE = {
  '√': {
    evaluate: squareRoot,
    costly: true,
    spoken: 'square root',
    key: { group: 'roots' },
  },
  sin: {
    evaluate: angle => sine(fromDegrees(angle)),
    costly: true,
    spoken: 'sine',
    key: { group: 'degrees' },
  },
  cos: {
    evaluate: angle => cosine(fromDegrees(angle)),
    costly: true,
    spoken: 'cosine',
    key: { group: 'degrees' },
  },
  tan: {
    evaluate: angle => tangent(fromDegrees(angle)),
    costly: true,
    spoken: 'tangent',
    key: { group: 'degrees' },
  },
  sinr: {
    evaluate: angle => sine(fromRadians(angle)),
    costly: true,
    spoken: 'sine in radians',
    key: { group: 'radians', label: 'sin' },
  },
  cosr: {
    evaluate: angle => cosine(fromRadians(angle)),
    costly: true,
    spoken: 'cosine in radians',
    key: { group: 'radians', label: 'cos' },
  },
  tanr: {
    evaluate: angle => tangent(fromRadians(angle)),
    costly: true,
    spoken: 'tangent in radians',
    key: { group: 'radians', label: 'tan' },
  },
  ln: {
    evaluate: naturalLog,
    costly: true,
    spoken: 'natural logarithm',
    key: { group: 'logarithms' },
  },
  log: {
    evaluate: commonLog,
    costly: true,
    spoken: 'logarithm base 10',
    key: { group: 'logarithms' },
  },
  cents: { evaluate: cents, costly: false, spoken: 'rounded to cents' },
} satisfies Record<string, MathFunction>;

export type FunctionName = keyof typeof TABLE;

export const FUNCTIONS: ReadonlyMap<string, MathFunction> = new Map(
  Object.entries(TABLE),
);

export const functionKeys = (
  group: NonNullable<MathFunction['key']>['group'],
) =>
  [...FUNCTIONS].flatMap(([name, { key }]) =>
    key?.group === group ? [name as FunctionName] : [],
  );
