import { referenceOf, type Token } from '../formula/tokens';
import { hashId } from '../ids';
import { newContent, newLine, type Content, type Line } from '../replay/model';
import { referencesIn, sumTerms } from '../replay/shapes';
import { solve, type SolvedLine } from '../results/solve';
import { plainText } from '../text';
import type { Link } from './link';
import { MAX_ANCESTORS, type Payload1 } from './payload';

/** A Replay as links and records of version 1 hold it. */
interface Content1 {
  name: string;
  kind: Content['kind'];
  /** A received line's id is `#` and its position in the owner's revision. */
  lines: Pick<Line, 'id' | 'label' | 'formula'>[];
}

interface Link1 {
  /** 0 if the link names none. */
  revision: number;
  isReply: boolean;
  sheet: Content1;
}

/** In version 1 a reference was always a plain value, which brackets still make it. */
function bracketPercentages(
  formula: string,
  tokens: readonly Token[],
  percentages: Set<number>,
): string {
  const isSign = (token?: Token) => token?.text === '+' || token?.text === '−';
  return tokens.reduceRight((text, token, index) => {
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    const standsAlone =
      (isSign(before) || tokens.length === 1) &&
      (!after || isSign(after) || after.kind === 'close');
    return token.kind === 'reference' &&
      percentages.has(referenceOf(token)) &&
      standsAlone
      ? `${text.slice(0, token.start)}(${text.slice(
          token.start,
          token.end,
        )})${text.slice(token.end)}`
      : text;
  }, formula);
}

/** Version 1 added new items below the totals, and ended an uneven split with the shares. */
function chosenAnswer(lines: Line[], solved: SolvedLine[]): string | null {
  const isShare = lines[lines.length - 1]?.formula.startsWith('cents((');
  const index = solved
    .map(({ tokens }) =>
      isShare ? !!sumTerms(tokens) : referencesIn(tokens).length > 0,
    )
    .lastIndexOf(true);
  return index === lines.length - 1 ? null : lines[index]?.id ?? null;
}

/** Every result stays as it was. A position becomes the id "<revision>.<position>". */
export function upgradeContent(
  { name, kind, lines: old }: Content1,
  revision = 0,
): Content {
  const solved = solve(old.map(line => line.formula));
  const percentages = new Set(
    solved.flatMap(({ tokens, outcome }, index) =>
      outcome.ok &&
      outcome.isPercentage &&
      tokens[tokens.length - 1]?.text === '%'
        ? [index + 1]
        : [],
    ),
  );
  const lines = old.map(({ id, label, formula }, index) =>
    newLine({
      id: /^[A-Za-z0-9]{1,20}$/.test(id)
        ? id
        : /^#\d+$/.test(id)
        ? `${revision}.${id.slice(1)}`
        : hashId(id),
      label,
      formula: bracketPercentages(
        formula,
        solved[index]?.tokens ?? [],
        percentages,
      ),
      type: kind === 'bill' ? 'unrounded' : 'number',
    }),
  );
  return newContent({ name, kind, lines, answer: chosenAnswer(lines, solved) });
}

/** A revision is the version of that number, and descends from those before it. */
export const revisionsUpTo = (revision: number): string[] =>
  Array.from({ length: Math.min(revision, MAX_ANCESTORS) }, (_, back) =>
    String(revision - back),
  );

/** A reply has no id of its own, so the same reply gets the same one from its text. */
export function upgradeLink(
  { revision, isReply, sheet }: Link1,
  replayId: string | null,
): Link {
  const lines = sheet.lines.map(({ id, label, formula }) => [
    id,
    label,
    formula,
  ]);
  const hash = hashId(
    JSON.stringify([revision, sheet.name, sheet.kind, lines]),
  );
  const [latest, ...earlier] = revisionsUpTo(revision);
  const content = upgradeContent(sheet, revision);
  return {
    replayId: replayId ?? hash,
    version:
      isReply || !latest
        ? { id: hash, ancestors: revisionsUpTo(revision), content }
        : { id: latest, ancestors: earlier, content },
    original: isReply ? { id: String(revision), content: null } : null,
    note: null,
  };
}

export const isVersion1Reply = ({ original }: Link): boolean =>
  !!original && !original.content && /^\d+$/.test(original.id);

export function linkOfPayload1({ n, k, l, r = 0, i, o }: Payload1): Link {
  const lines = l.map(([label, formula], index) => {
    const origin = o?.[index] ?? index + 1;
    return {
      id: typeof origin === 'number' ? `#${origin}` : origin,
      label: plainText(label),
      formula,
    };
  });
  return upgradeLink(
    {
      revision: r,
      isReply: !!o,
      sheet: { name: plainText(n), kind: k, lines },
    },
    i ?? null,
  );
}
