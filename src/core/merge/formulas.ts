import {
  boundSum,
  rebind,
  withTerm,
  type BoundFormula,
} from '../replay/binding';
import type { Chooser, Side } from './choices';
import type { Roster } from './survivors';

const countOf = (formula: BoundFormula | undefined, id: string) =>
  formula?.terms?.reduce(
    (count, term) => count + (term.id === id ? term.sign : 0),
    0,
  );

interface FormulaRules {
  lines: Roster;
  chooser: Chooser;
  /** The ids of the merged lines, in order. */
  order: string[];
  /** The side whose way of adding up stands, and the lines that are sums on the other. */
  imposed?: { side: Side; otherSums: Set<string> };
}

/** Term by term, after the choices: a line that is kept is counted, and one that goes is not. */
function mergeSum(
  id: string,
  was: BoundFormula | undefined,
  formulas: Record<Side, BoundFormula>,
  { lines, chooser, order, imposed }: FormulaRules,
): BoundFormula {
  const { mine, theirs } = formulas;
  const termIds = [...new Set([...mine.uses, ...theirs.uses])].filter(
    term => term !== '',
  );
  const counts = new Map(
    termIds.map(term => {
      const owner = lines.onlyIn.get(term);
      if (owner) {
        const isCounted = lines.kept.has(term) && !imposed?.otherSums.has(term);
        return [term, isCounted ? countOf(formulas[owner], term) ?? 0 : 0];
      }
      const side =
        imposed?.side ??
        chooser.sideOf(
          { field: 'formula', id },
          countOf(was, term),
          countOf(mine, term),
          countOf(theirs, term),
        );
      return [term, countOf(formulas[side], term) ?? 0];
    }),
  );
  const candidates =
    mine.meaning === was?.meaning ? [theirs, mine] : [mine, theirs];
  const whole = candidates.find(
    formula =>
      termIds.every(term => countOf(formula, term) === counts.get(term)) &&
      formula.uses.every(
        term => !lines.onlyIn.has(term) || lines.kept.has(term),
      ),
  );
  let terms = (mine.terms ?? []).filter(
    term =>
      counts.get(term.id) && countOf(mine, term.id) === counts.get(term.id),
  );
  for (const [term, count] of counts) {
    for (
      let added = 0;
      count !== countOf(mine, term) && added < Math.abs(count);
      added++
    ) {
      terms = withTerm(terms, { id: term, sign: count > 0 ? 1 : -1 }, order);
    }
  }
  return whole ?? boundSum(terms);
}

export function mergeFormula(
  id: string,
  was: BoundFormula | undefined,
  formulas: Record<Side, BoundFormula>,
  rules: FormulaRules,
): BoundFormula {
  if (formulas.mine.terms && formulas.theirs.terms && (!was || was.terms)) {
    return mergeSum(id, was, formulas, rules);
  }
  const { lines, chooser } = rules;
  // An `L0` that a removed line left behind is no edit of this formula.
  const edited = (side: Side) => {
    const isHere = (used: string) =>
      (lines.onlyIn.get(used) ?? (lines.kept.has(used) && side)) === side;
    return was &&
      rebind(was, used => (isHere(used) ? used : '')).meaning ===
        formulas[side].meaning
      ? was
      : formulas[side];
  };
  const [mine, theirs] = [edited('mine'), edited('theirs')];
  return chooser.sideOf(
    { field: 'formula', id },
    was?.meaning,
    mine.meaning,
    theirs.meaning,
  ) === 'mine'
    ? mine
    : theirs;
}
