import { causeOf } from '../number/errors';
import { valueOfLiteral } from '../number/literal';
import { EULER, PI } from '../number/scientific';
import type { Value } from '../number/value';
import { failure, type Failure } from './failure';
import {
  ARGUMENT_SIGN,
  BINDS,
  OPERATIONS,
  PERCENT,
  PRODUCT,
  RELATIVE,
  SIGN,
  type Operation,
} from './operations';
import type { Token } from './tokens';

/** A value, and whether its whole formula is a percentage. */
export interface Operand {
  value: Value;
  isPercentage: boolean;
}

/** A sum, on each side of a percentage that it adds or takes away. */
type PercentageStep = [before: Value, after: Value];

/** The value is null for an empty formula. */
export interface Evaluated {
  ok: true;
  value: Value | null;
  isPercentage: boolean;
  percentageSteps: PercentageStep[];
}

type Evaluation = Evaluated | Failure;

/** Gives the value of a reference, or throws `NoAnswer`. */
type Resolve = (reference: Token) => Operand;

/** Operator precedence on explicit stacks, so depth costs no recursion. */
interface Machine {
  values: Value[];
  /** Operations that wait for their right operand; null is an open bracket. */
  waiting: ({ operation: Operation; start: number } | null)[];
  /** For each open bracket, how many values there were before it. */
  bracketStarts: number[];
  /** Whether the top value is an unbracketed percentage, signed or not. */
  isPercentage: boolean;
  percentageSteps: PercentageStep[];
  /** Where the running step stands in the formula. */
  position: number;
}

function run(machine: Machine, operation: Operation, start: number): void {
  const { values, isPercentage } = machine;
  const step = (isPercentage && RELATIVE.get(operation)) || operation;
  machine.position = start;
  machine.isPercentage = step === PERCENT || (step === SIGN && isPercentage);
  // The syntax check guarantees the operands.
  const right = values.pop()!;
  if (step.arity === 1) {
    values.push(step.apply(right));
    return;
  }
  const left = values.pop()!;
  const result = step.apply(left, right);
  values.push(result);
  if (step !== operation) {
    machine.percentageSteps.push([left, result]);
  }
}

/** Runs what waits in the present bracket and binds at least this tightly. */
function runWaiting(machine: Machine, binds: number): void {
  const { waiting } = machine;
  while (waiting.length > 0) {
    const top = waiting[waiting.length - 1];
    if (!top || top.operation.binds < binds) {
      return;
    }
    waiting.pop();
    run(machine, top.operation, top.start);
  }
}

/** Several values in one bracket are the arguments of the function before it. */
function runCall(machine: Machine, [first, ...others]: Value[]): void {
  const call = machine.waiting.pop();
  if (first && call?.operation.arity === 1) {
    machine.position = call.start;
    machine.values.push(call.operation.apply(first, others));
  }
}

function closeBracket(machine: Machine): void {
  runWaiting(machine, BINDS.bracket);
  machine.waiting.pop();
  machine.isPercentage = false;
  const outside = machine.bracketStarts.pop()!;
  if (machine.values.length > outside + 1) {
    runCall(machine, machine.values.splice(outside));
  }
}

function takeAfterOperand(
  machine: Machine,
  operation: Operation,
  start: number,
): void {
  const { binds, arity } = operation;
  // `^` groups from the right, so an earlier one goes on waiting.
  runWaiting(machine, binds === BINDS.power ? BINDS.postfix : binds);
  if (arity === 1) {
    run(machine, operation, start);
  } else {
    machine.waiting.push({ operation, start });
  }
}

function takeBeforeOperand(machine: Machine, { text, start }: Token): void {
  const { waiting } = machine;
  if (text === '−') {
    const binds = waiting[waiting.length - 1]?.operation.binds;
    const operation = binds === BINDS.function ? ARGUMENT_SIGN : SIGN;
    waiting.push({ operation, start });
  } else if (text === '(') {
    waiting.push(null);
    machine.bracketStarts.push(machine.values.length);
  } else if (text !== '+') {
    waiting.push({ operation: OPERATIONS.get(text)!, start });
  }
}

function valueOfName(machine: Machine, token: Token, resolve: Resolve): Value {
  if (token.kind === 'reference') {
    const { value, isPercentage } = resolve(token);
    machine.isPercentage = isPercentage;
    return value;
  }
  return token.text === 'π' ? PI : EULER;
}

function runTokens(
  machine: Machine,
  tokens: readonly Token[],
  resolve: Resolve,
): void {
  let afterOperand = false;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    const { kind, text, start } = token;
    if (kind === 'close') {
      closeBracket(machine);
    } else if (kind === 'separator') {
      runWaiting(machine, BINDS.bracket);
      afterOperand = false;
    } else if (afterOperand && (kind === 'operator' || kind === 'postfix')) {
      takeAfterOperand(machine, OPERATIONS.get(text)!, start);
      afterOperand = kind === 'postfix';
    } else {
      if (afterOperand) {
        takeAfterOperand(machine, PRODUCT, start);
      }
      afterOperand =
        kind !== 'open' && kind !== 'operator' && kind !== 'function';
      if (afterOperand) {
        machine.position = start;
        machine.isPercentage = false;
        machine.values.push(
          kind === 'number'
            ? valueOfLiteral(text)
            : valueOfName(machine, token, resolve),
        );
      } else {
        takeBeforeOperand(machine, token);
      }
    }
  }
  runWaiting(machine, BINDS.bracket);
  while (machine.waiting.length > 0) {
    closeBracket(machine);
    runWaiting(machine, BINDS.bracket);
  }
}

/** Evaluates the tokens of a formula that `parse` accepted. */
export function evaluate(
  tokens: readonly Token[],
  resolve: Resolve,
): Evaluation {
  const machine: Machine = {
    values: [],
    waiting: [],
    bracketStarts: [],
    isPercentage: false,
    percentageSteps: [],
    position: 0,
  };
  try {
    runTokens(machine, tokens, resolve);
  } catch (thrown) {
    return failure(causeOf(thrown), machine.position);
  }
  return {
    ok: true,
    value: machine.values[0] ?? null,
    isPercentage: machine.isPercentage,
    percentageSteps: machine.percentageSteps,
  };
}
