import { cents } from '../number/arithmetic';
import { ceil, floor, larger, round, smaller } from '../number/rounding';
import { commonLog, naturalLog, squareRoot } from '../number/scientific';
import {
  cosine,
  fromDegrees,
  fromRadians,
  sine,
  tangent,
} from '../number/trigonometry';
import type { Value } from '../number/value';

interface Arguments {
  least: number;
  most: number;
  /** Ends the message for a wrong count: "min takes …". */
  usage: string;
}

interface MathFunction {
  evaluate(first: Value, others?: Value[]): Value;
  /** Only for a function that can take more than one. */
  arguments?: Arguments;
  /** Whether it counts towards MAX_COSTLY_STEPS. */
  costly: boolean;
  /** What a screen reader calls it. */
  spoken: string;
  /** Its group of keys, and its label if that is not its name. */
  key?: {
    group: 'degrees' | 'radians' | 'logarithms' | 'roots' | 'bills';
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
  min: {
    evaluate: (first, others = []) => others.reduce(smaller, first),
    arguments: {
      least: 2,
      most: Infinity,
      usage: 'two or more numbers, as in min(1;2)',
    },
    costly: false,
    spoken: 'minimum',
    key: { group: 'bills' },
  },
  max: {
    evaluate: (first, others = []) => others.reduce(larger, first),
    arguments: {
      least: 2,
      most: Infinity,
      usage: 'two or more numbers, as in max(1;2)',
    },
    costly: false,
    spoken: 'maximum',
    key: { group: 'bills' },
  },
  round: {
    evaluate: (value, others) => round(value, others?.[0]),
    arguments: {
      least: 1,
      most: 2,
      usage: 'a number and at most its decimals, as in round(1÷3;2)',
    },
    costly: false,
    spoken: 'round',
    key: { group: 'bills' },
  },
  floor: {
    evaluate: floor,
    costly: false,
    spoken: 'round down',
    key: { group: 'bills' },
  },
  ceil: {
    evaluate: ceil,
    costly: false,
    spoken: 'round up',
    key: { group: 'bills' },
  },
} satisfies Record<string, MathFunction>;

export type FunctionName = keyof typeof TABLE;

export const FUNCTIONS: ReadonlyMap<string, MathFunction> = new Map(
  Object.entries(TABLE),
);

export const argumentsOf = (name = ''): Arguments | undefined =>
  FUNCTIONS.get(name)?.arguments;

export const functionKeys = (
  group: NonNullable<MathFunction['key']>['group'],
) =>
  [...FUNCTIONS].flatMap(([name, { key }]) =>
    key?.group === group ? [name as FunctionName] : [],
  );
