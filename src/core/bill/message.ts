import { localize, type NumberStyle } from '../amount/style';
import { noteText, type Link } from '../link/link';
import { titleOf, type Content } from '../replay/model';
import { debtorsFirst } from './settlement';
import { answerOf, checksOf, personCaption, withCurrency } from './wording';

/** What a chat shows before the link: the answer, each person's amount, and anything amiss. */
export function messageOf(
  content: Content,
  style: NumberStyle,
  note: Link['note'] = null,
): string {
  const { label, result } = answerOf(content, style);
  return [
    titleOf(content),
    noteText(note),
    result && `${label}: ${result}`,
    ...debtorsFirst(content).map(
      person =>
        `${personCaption(person)}: ${withCurrency(
          localize(person.headline, style),
          content.currency,
          style,
        )}`,
    ),
    ...checksOf(content, style).problems,
    'Check every line, or change a number.',
  ]
    .filter(Boolean)
    .join('\n');
}
