import { asOperand } from '../../src/core/amount/parse';
import {
  localize,
  localizeFormula,
  ungrouped,
  type NumberStyle,
} from '../../src/core/amount/style';
import { currencyMarks } from '../../src/core/bill/wording';
import { referenceOf, type Token } from '../../src/core/formula/tokens';
import { nameOf, type LineChange } from '../../src/core/merge/changes';
import {
  answerIndex,
  type Content,
  type Line,
} from '../../src/core/replay/model';
import { figuresOf, type Figure } from '../../src/core/results/figures';
import { MARKS } from '../../src/core/results/marks';
import { presentLine, presentLines } from '../../src/core/results/present';
import { plainText } from '../../src/core/text';
import type { Copy } from './copy';
import { isAdded, type Edited } from './edited';
import type { Field } from './fields';
import { nameReferences } from './names';

/** Everything that one line shows. Absent text is empty. */
export interface Row {
  line: Line;
  number: number;
  /** The formula as words and fields. Empty if it has no number to change. */
  parts: (string | Field)[];
  /** Its formula is one number, whose field stands in the column of results. */
  isBare: boolean;
  /** Its field already reads as its result. */
  isEvident: boolean;
  isSum: boolean;
  isAnswer: boolean;
  isAdded: boolean;
  /** Who it is for, where that can be changed. */
  audience: string;
  oldAudience: string;
  payer: string;
  /** "Changed" or "Added". */
  tags: string;
  remark: string;
  result: string;
  marks: string[];
  was: string;
  failed: boolean;
  /** It has no result only because another line has none. */
  waiting: boolean;
  working: string;
  note: string;
  problem: string;
}

/** The most characters that a field shows at once on the smallest screen. */
const FIELD_CAPACITY = 12;

const withoutIdleZeros = (shown: string) =>
  shown.replace(/\.0*$|(\.\d*?)0+$/, '$1');

/** What a formula with fields came to before it was rounded. */
function roundingOf({ unrounded, passed, shown }: Figure, style: NumberStyle) {
  const full = unrounded ?? (passed === shown ? '' : passed);
  return (
    full &&
    `= ${localize(full, style)}${
      unrounded ? ` → ${localize(shown, style)}` : ''
    }`
  );
}

/**
 * Words a row when it is asked for. `content` is the edited bill with every line
 * labelled, and `changes` lead to it from `before`.
 */
export function rowsOf(
  copy: Copy,
  { outline, formulas }: Edited,
  content: Content,
  before: Content,
  changes: LineChange[],
): (index: number) => Row {
  const { style } = copy;
  const asReceived = presentLines(outline, style);
  const figures = figuresOf(content);
  const oldValues = new Map(
    figuresOf(before).map(({ shown }, at) => [before.lines[at]!.id, shown]),
  );

  function wordFor(token: Token): string {
    if (token.kind !== 'reference') {
      return plainText(token.text);
    }
    const value = figures[referenceOf(token) - 1]?.passed ?? '';
    const name = nameReferences(token.text, content);
    return `${name} ${asOperand(localize(value, style))}`;
  }

  return index => {
    const now = presentLine(content, index, style);
    const [line, first] = [content.lines[index]!, asReceived[index]!];
    const [change, figure] = [changes[index]!, figures[index]!];
    const { parts, fields, formula } = formulas[index]!;
    const unreadable = fields.find(field => field.problem);
    const isBare = !first.formula && fields.length > 0;
    const added = isAdded(copy, line.id);
    const steps =
      fields.length > 0
        ? roundingOf(figure, style)
        : now.working ?? nameReferences(now.formula ?? '', content);
    // A field cannot wrap, so a formula with a long number is also written out.
    const spelledOut =
      formula &&
      fields.some(field => field.text.length > FIELD_CAPACITY) &&
      nameReferences(plainText(localizeFormula(formula, style)), content);
    const typed = fields[0]?.text.trim() ?? '';
    // An added amount can turn 18 into 18.00, which is no change.
    const isSame =
      withoutIdleZeros(oldValues.get(line.id) ?? '') ===
      withoutIdleZeros(figure.shown);
    const isAnswer = index === answerIndex(content);
    const isItem = first.canBeShared && (!first.isSum || !!first.audience);
    return {
      line,
      number: index + 1,
      parts:
        fields.length > 0
          ? parts.map(part => ('id' in part ? part : wordFor(part)))
          : [],
      isBare,
      isEvident:
        isBare &&
        !now.formula &&
        // A percentage's minus stands before its field.
        ungrouped(figure.shown, style)
          .replace(/^-(?=.*%)/, '')
          .startsWith(typed),
      isSum: first.isSum,
      isAnswer,
      isAdded: added,
      audience:
        content.people.length > 0 && (isItem || added)
          ? now.audience ?? 'nobody'
          : '',
      oldAudience: change.oldAudience ?? '',
      payer: nameOf(content, line.paidBy) ?? '',
      tags: change.tags.join(', '),
      remark: change.remark ?? '',
      result: unreadable ? '—' : now.result,
      marks: currencyMarks(
        isAnswer && now.isMoney && !now.failed ? content.currency : null,
        style,
      ),
      was: (!now.failed && !isSame && change.oldResult) || '',
      failed: now.failed,
      waiting: now.waiting,
      working: [spelledOut, steps].filter(Boolean).join(' '),
      note: now.note ?? '',
      problem:
        unreadable?.problem ??
        (now.mark ? MARKS[now.mark] : nameReferences(now.cause ?? '', content)),
    };
  };
}
