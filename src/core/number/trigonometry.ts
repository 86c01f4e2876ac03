import type Decimal from 'decimal.js';
import { NoAnswer } from './errors';
import {
  minus,
  over,
  powerOfTen,
  ratioOfPlain,
  roundToDecimals,
  times,
  wholeRatio,
  type Ratio,
} from './ratio';
import { PI } from './scientific';
import {
  admitInexact,
  Inexact,
  INEXACT_DIGITS,
  isExact,
  NOISE_DEPTH,
  RANGE,
  toInexact,
  type Value,
} from './value';

const MAX_ANGLE_DIGITS = 15;

/** A decimal this short reaches decimal.js whole, which reduces it faster itself. */
const SHORT_DECIMAL = powerOfTen(20);

const RIGHT_ANGLE_IN_DEGREES = wholeRatio(90);

/** With digits enough for the largest angle to leave the smallest rest. */
const RIGHT_ANGLE_IN_RADIANS = ratioOfPlain(
  Inexact.clone({ precision: MAX_ANGLE_DIGITS + RANGE + INEXACT_DIGITS })
    .acos(0)
    .toFixed(),
);

/** So many right angles, and the rest in radians. */
interface Angle {
  rightAngles: bigint;
  rest: Decimal;
  exact: boolean;
}

/** Takes the right angles off before anything is rounded. */
function reduce(angle: Ratio, rightAngle: Ratio): Angle {
  const count = roundToDecimals(over(angle, rightAngle), 0);
  const rest = toInexact(minus(angle, times(count, rightAngle)));
  return { rightAngles: count.num, rest, exact: true };
}

function unreduced(angle: Value): Angle {
  const rest = toInexact(angle);
  if (rest.e >= MAX_ANGLE_DIGITS) {
    throw new NoAnswer('Angle is too large');
  }
  return { rightAngles: 0n, rest, exact: isExact(angle) };
}

export function fromRadians(value: Value): Angle {
  const angle = unreduced(value);
  return isExact(value) && SHORT_DECIMAL % value.den !== 0n
    ? reduce(value, RIGHT_ANGLE_IN_RADIANS)
    : angle;
}

/** An exact angle in degrees may have any size. */
export function fromDegrees(value: Value): Angle {
  const angle = isExact(value)
    ? reduce(value, RIGHT_ANGLE_IN_DEGREES)
    : unreduced(value);
  return { ...angle, rest: angle.rest.times(PI).div(180) };
}

export function sine({ rightAngles, rest, exact }: Angle): Decimal {
  const quadrant = ((rightAngles % 4n) + 4n) % 4n;
  const size = quadrant % 2n === 0n ? rest.sin() : rest.cos();
  if (!exact && size.e <= rest.e - NOISE_DEPTH) {
    return new Inexact(0);
  }
  return admitInexact(quadrant < 2n ? size : size.neg());
}

export const cosine = (angle: Angle): Decimal =>
  sine({ ...angle, rightAngles: angle.rightAngles + 1n });

/** decimal.js's own `tan` loses its digits near a pole. */
export function tangent(angle: Angle): Value {
  const divisor = cosine(angle);
  if (divisor.isZero()) {
    throw new NoAnswer("The tangent of this angle isn't defined");
  }
  return admitInexact(sine(angle).div(divisor));
}
