import { partsOf, type Line, type Person } from '../../src/core/replay/model';
import {
  labelItem,
  removeItem,
  setAudience,
  togglePerson,
  type Copy,
} from '../model/copy';
import type { Row } from '../model/rows';
import type { Edit } from './billPage';
import { button, element, setAttribute, setValue, textField } from './dom';

const GROUPS = { everyone: 'Everyone', proportion: 'In proportion' } as const;

/** Opens under a line: who it is for, and for an added item its label. */
export function itemPanel(first: Row, people: Person[], edit: Edit) {
  let { line } = first;
  const { id } = line;
  const chip = (
    name: string,
    isOn: (now: Line) => boolean,
    change: (copy: Copy) => Copy,
  ) => ({ isOn, node: button('button chip', () => edit(change), name) });
  const chips = [
    ...people.map(person =>
      chip(
        person.name,
        now => !!partsOf(now)[person.id],
        copy => togglePerson(copy, line, person.id),
      ),
    ),
    ...(['everyone', 'proportion'] as const).map(group =>
      chip(
        GROUPS[group],
        now => now.for === group,
        copy => setAudience(copy, id, group),
      ),
    ),
  ];
  const label = textField('What was it?', text =>
    edit(copy => labelItem(copy, id, text)),
  );
  const remove = button(
    'link',
    () => edit(copy => removeItem(copy, id)),
    'Remove this item',
  );
  const root = element(
    'div',
    'panel',
    first.isAdded ? label.root : '',
    first.audience &&
      element(
        'fieldset',
        {},
        element('legend', {}, 'Who is it for?'),
        ...chips.map(({ node }) => node),
      ),
    first.isAdded ? remove : '',
  );

  function update(row: Row, { edits }: Copy): void {
    line = row.line;
    for (const { node, isOn } of chips) {
      setAttribute(node, 'aria-pressed', isOn(line));
    }
    setValue(
      label.input,
      edits.added.find(item => item.id === id)?.label ?? '',
    );
  }

  return { root, update };
}
