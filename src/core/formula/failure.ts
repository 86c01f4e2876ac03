export interface Failure {
  ok: false;
  error: 'Error';
  /** Plain words for the user: "Can't divide by zero". */
  cause: string;
  /** The index of the token at fault, or the formula's length if it ends early. */
  position: number;
}

export const failure = (cause: string, position = 0): Failure => ({
  ok: false,
  error: 'Error',
  cause,
  position,
});
