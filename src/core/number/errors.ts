/** A step that has no answer. The message is the cause, in words for the user. */
export class NoAnswer extends Error {}

export const tooLarge = () => new NoAnswer('Number is too large');
export const tooSmall = () => new NoAnswer('Number is too close to zero');
export const divisionByZero = () => new NoAnswer("Can't divide by zero");

/** The cause of a caught `NoAnswer`. Anything else is a bug, and is thrown on. */
export function causeOf(thrown: unknown): string {
  if (thrown instanceof NoAnswer) {
    return thrown.message;
  }
  throw thrown;
}

/** The result of a calculation, or null if it has no answer. */
export function orNull<Result>(calculation: () => Result): Result | null {
  try {
    return calculation();
  } catch (thrown) {
    if (thrown instanceof NoAnswer) {
      return null;
    }
    throw thrown;
  }
}
