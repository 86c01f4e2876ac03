import { answerOf } from '../../src/core/bill/wording';
import { linkTo, receive } from '../../src/core/library/replay';
import { replayLink } from '../../src/core/link/address';
import { lineageOf, noteText } from '../../src/core/link/link';
import { blankItem, removeItem, type Copy } from './copy';
import { applyEdits, isAdded } from './edited';
import { billTitle, labelled, lineTitle } from './names';

export type Reply =
  | {
      ok: true;
      address: string;
      /** There is nothing to reply, so this is the link that was opened. */
      isReceived: boolean;
      /** The words that go before the link in a message. */
      message: string;
      /** The copy to go on with once the link is handed out. */
      copy: Copy;
    }
  | { ok: false; problem: string; field?: string };

function withoutBlanks(copy: Copy): Copy {
  const blank = blankItem(copy);
  return blank ? withoutBlanks(removeItem(copy, blank)) : copy;
}

/** The link to a copy as it stands. `base` ends in a slash, or is '' for a path. */
export function writeReply(copy: Copy, base = ''): Reply {
  const { content, formulas } = applyEdits(withoutBlanks(copy));
  for (const [index, line] of content.lines.entries()) {
    const field = formulas[index]!.fields.find(
      ({ text, problem }) =>
        problem || (isAdded(copy, line.id) && !text.trim()),
    );
    if (field) {
      const problem = `Finish the number in ${lineTitle(line, index)} first.`;
      return { ok: false, problem, field: field.id };
    }
  }
  const { name, reason } = copy.edits.note;
  const note = { name: name.trim(), reason: reason.trim() };
  const link = linkTo(
    {
      ...receive(copy.link),
      ...content,
      ancestors: lineageOf(copy.sent ?? copy.link.version),
    },
    copy.sent,
    note.name || note.reason ? note : null,
  );
  const isReceived = link === copy.link;
  const { label, result } = answerOf(labelled(content), copy.style);
  try {
    return {
      ok: true,
      address: replayLink(base, link),
      isReceived,
      message: [
        billTitle(content) + (link.original ? ' (edited copy)' : ''),
        `${label}: ${result}`,
        noteText(link.note),
      ]
        .filter(Boolean)
        .join('\n'),
      copy: isReceived ? copy : { ...copy, sent: link.version },
    };
  } catch (tooLarge) {
    return { ok: false, problem: (tooLarge as Error).message };
  }
}
