import type { NumberStyle } from '../amount/style';
import type { Replay } from '../library/replay';
import {
  lineageOf,
  originalOf,
  versionsIn,
  type Link,
  type Version,
} from '../link/link';
import { isVersion1Reply } from '../link/version1';
import { MAX_PEOPLE } from '../money/split';
import { byId } from '../replay/binding';
import { contentOf, MAX_LINES, type Content } from '../replay/model';
import { commonAncestor } from './ancestry';
import { describeFields, describeLines, nameOf, typeName } from './changes';
import { keyOf, type Choices, type Conflict } from './choices';
import { mergeContents } from './merge';
import { mapSides } from './sides';
import {
  idsByLikeness,
  idsByPosition,
  withAdoptedLines,
  withLineIds,
} from './version1';

const KEPT_ANCESTORS = 200;

/** An incoming link, and the Replay on this device that it belongs to. */
export interface MergeInput {
  link: Link;
  mine: Replay;
  /** The versions of this Replay that the device has sent, received or applied. */
  kept: Version[];
}

/** A conflict in words. */
export interface OpenChoice {
  key: string;
  title: string;
  mine: string;
  theirs: string;
  canKeepBoth: boolean;
}

export interface Review {
  /** What APPLY saves, with the choices so far. */
  after: Replay;
  /** The versions to keep from then on. */
  versions: Version[];
  hasBase: boolean;
  questions: OpenChoice[];
  /** Why it cannot be applied, whatever is still to choose. Null if it can. */
  obstacle: string | null;
}

function sideInWords(
  { field, id }: Conflict,
  content: Content,
  style: NumberStyle,
): { title?: string; text: string } {
  const lines = describeLines(content, style);
  const line = byId(lines).get(id);
  const about = (text = '') => ({ title: line?.title, text });
  switch (field) {
    case 'name':
    case 'kind':
    case 'currency':
    case 'payer':
    case 'answer':
      return describeFields(content)[field];
    case 'order':
      return {
        title: 'Order of lines',
        text: lines.map(({ title }) => title).join(', '),
      };
    case 'sums':
      return {
        title: 'How it adds up',
        text: lines
          .flatMap(({ formula, title, wording }) =>
            formula.terms ? `${title} = ${wording()}` : [],
          )
          .join('; '),
      };
    case 'person':
      return {
        title: nameOf(content, id),
        text: nameOf(content, id) ? 'takes part' : 'removed',
      };
    case 'personName':
      return { title: 'A person’s name', text: nameOf(content, id) ?? '' };
    case 'label':
      return about(`“${line?.label}”`);
    case 'type':
      return about(line && typeName(line));
    case 'for':
      return about(`for ${line?.audience}`);
    case 'paidBy':
      return about(`paid by ${line?.payer}`);
    case 'twin':
      return about(
        `added ${line?.wording()}${line?.for ? ` (${line.audience})` : ''}`,
      );
    default:
      return about(line?.wording() ?? 'no such line');
  }
}

function obstacleOf({ lines, people }: Content): string | null {
  if (people.length > MAX_PEOPLE) {
    return `The result would have ${people.length} people, and a Replay holds ${MAX_PEOPLE}.`;
  }
  return lines.length === 0 || lines.length > MAX_LINES
    ? `The result would have ${lines.length} lines, and a Replay holds 1 to ${MAX_LINES}.`
    : null;
}

/** The three sides, with one id for each line. The device's own copy of a version outranks a link's. */
function sidesOf({ link, mine, kept }: MergeInput) {
  const owners =
    mine.origin === 'local' ? idsByPosition(kept) : new Map<string, string>();
  const withOwnIds = (version: Version) => ({
    ...version,
    content: withLineIds(version.content, owners),
  });
  const carried = [
    ...versionsIn(link),
    ...(mine.received ? versionsIn(mine.received) : []),
  ];
  const versions = byId([...carried, ...kept].map(withOwnIds));
  const theirs = withOwnIds(link.version).content;
  const common = commonAncestor(
    mine.ancestors,
    lineageOf(link.version),
    versions,
  );
  const base =
    common && isVersion1Reply(link)
      ? withAdoptedLines(
          common,
          theirs,
          mine.ancestors.flatMap(id => versions.get(id)?.content ?? []),
        )
      : common;
  const toMine = idsByLikeness(base ?? theirs, mine);
  const ids = toMine.size > 0 ? toMine : idsByLikeness(base ?? mine, theirs);
  return {
    sides: mapSides<Content, Content>({ base, mine, theirs }, side =>
      withLineIds(side, ids),
    ),
    versions: carried.map(({ id }) => versions.get(id)!),
  };
}

/** The same code serves the owner and a recipient. */
export function reviewLink(
  input: MergeInput,
  choices: Choices,
  style: NumberStyle,
): Review {
  const { link, mine } = input;
  const { sides, versions } = sidesOf(input);
  const isIncluded = mine.ancestors.includes(link.version.id);
  const { content, conflicts } = isIncluded
    ? { content: contentOf(mine), conflicts: [] }
    : mergeContents(sides, choices);
  const lineage = lineageOf(link.version);
  const hasNewerOriginal =
    !!mine.received && !mine.ancestors.includes(originalOf(link).id);
  return {
    after: {
      ...mine,
      ...content,
      received: hasNewerOriginal ? link : mine.received,
      ancestors: [
        ...lineage.filter(id => !mine.ancestors.includes(id)),
        ...mine.ancestors,
      ].slice(0, KEPT_ANCESTORS),
    },
    versions,
    hasBase: isIncluded || !!sides.base,
    questions: conflicts.map(conflict => {
      const my = sideInWords(conflict, sides.mine, style);
      const their = sideInWords(
        { ...conflict, id: conflict.twinId ?? conflict.id },
        sides.theirs,
        style,
      );
      return {
        key: keyOf(conflict),
        title: my.title ?? their.title ?? '',
        mine: my.text,
        theirs: their.text,
        canKeepBoth: conflict.field === 'twin',
      };
    }),
    obstacle: obstacleOf(content),
  };
}
