import { sameContent, type Content, type Line } from '../replay/model';

/** Derives something once for the same content and setting. Callers share the result, so none may change it. */
export function memoize<Result, Setting = void>(
  derive: (content: Content, setting: Setting) => Result,
): (content: Content, setting: Setting) => Result {
  const known = new WeakMap<Line[], [Content, Setting, Result]>();
  return (content, setting) => {
    let last = known.get(content.lines);
    if (!last || last[1] !== setting || !sameContent(last[0], content)) {
      last = [content, setting, derive(content, setting)];
      known.set(content.lines, last);
    }
    last[0] = content;
    return last[2];
  };
}
