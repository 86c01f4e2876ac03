const QUICK_MS = 400;
const SAME_SPOT = 24;

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A view or an element. React Native and the DOM both give it these. */
interface TouchTarget<Self> {
  contains(other: Self): boolean;
  getBoundingClientRect(): Box;
}

interface Touch {
  x: number;
  y: number;
  time: number;
}

const isNear = (a: Touch, b: Touch) =>
  Math.abs(a.x - b.x) <= SAME_SPOT && Math.abs(a.y - b.y) <= SAME_SPOT;

export const isInside = (
  { x, y }: Pick<Touch, 'x' | 'y'>,
  { left, top, right, bottom }: Box,
) => x > left && x < right && y > top && y < bottom;

export const areRelated = <Target extends TouchTarget<Target>>(
  a: Target,
  b: Target,
) => a.contains(b) || b.contains(a);

/**
 * Recognises the second tap of a double tap whose first has put something else
 * under the finger. The same key twice, and two neighbours, both pass.
 */
export function createDoubleTapGuard<Target extends TouchTarget<Target>>() {
  type Press = Touch & { target: Target; box: Box };
  let pressed: Press | null = null;
  let tapped: Press | null = null;
  return {
    /** Whether to ignore the touch that starts now. */
    start(touch: Touch, target: Target): boolean {
      const box = target.getBoundingClientRect();
      const first = tapped;
      const isStray =
        !!first &&
        touch.time - first.time <= QUICK_MS &&
        isNear(first, touch) &&
        !areRelated(first.target, target) &&
        (isInside(touch, first.box) || isInside(first, box));
      tapped = null;
      pressed = isStray ? null : { ...touch, target, box };
      return isStray;
    },
    end(touch: Touch): void {
      tapped =
        pressed && isNear(pressed, touch)
          ? { ...pressed, time: touch.time }
          : null;
      pressed = null;
    },
  };
}
