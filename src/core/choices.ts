import { fold } from './text';

/** A unit or a currency in a picker. */
export interface Choice<Id extends string = string> {
  id: Id;
  symbol: string;
  name: string;
  category?: string;
  /** A sign that stands for it above all others: `$` for the US dollar. */
  sign?: string;
  /** Other words that find it. */
  keywords?: string;
}

const wordsOf = (text: string) =>
  fold(text)
    .replace(/ł/g, 'l')
    .split(/[\s(),]+/)
    .filter(Boolean);

/** "miles" is also "mile", and "inches" "inch". */
const formsOf = (word: string) =>
  word.length > 2
    ? [word, word.replace(/s$/, ''), word.replace(/(ch)es$/, '$1')]
    : [word];

/** From 0 for its very symbol, through whole words, to parts of words. Null if it does not match. */
function rankOf(
  { symbol, name, category, sign, keywords }: Choice,
  typed: string[],
): number | null {
  const text = typed.join(' ');
  const isJust = (what = '') => formsOf(text).includes(wordsOf(what).join(' '));
  const own = wordsOf(`${symbol} ${name}`);
  const all = [...own, ...wordsOf(`${category ?? ''} ${keywords ?? ''}`)];
  const finds = (
    words: string[],
    matches: (word: string, form: string) => boolean,
  ) =>
    typed.every(each =>
      formsOf(each).some(form => words.some(word => matches(word, form))),
    );
  const rank = [
    isJust(symbol) || isJust(symbol.replace('°', '')) || isJust(sign),
    isJust(name),
    finds(all, (word, form) => word === form),
    finds(own, (word, form) => word.startsWith(form)),
    finds(all, (word, form) => word.startsWith(form)),
    finds(own, (word, form) => word.includes(form)),
  ].indexOf(true);
  return rank < 0 ? null : rank;
}

/** The choices that hold every typed word, best first. */
export function searchChoices<Id extends string>(
  choices: readonly Choice<Id>[],
  query: string,
): readonly Choice<Id>[] {
  const typed = wordsOf(query);
  return typed.length === 0
    ? choices
    : choices
        .flatMap((choice, index) => {
          const rank = rankOf(choice, typed);
          return rank === null ? [] : { choice, index, rank };
        })
        .sort((a, b) => a.rank - b.rank || a.index - b.index)
        .map(({ choice }) => choice);
}
