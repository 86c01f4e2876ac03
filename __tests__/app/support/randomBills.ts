import { addPerson, removePerson } from '../../../src/core/bill/people';
import { newShortId } from '../../../src/core/ids';
import {
  changeLine,
  insertLine,
  moveLine,
  removeLine,
  setFormula,
} from '../../../src/core/replay/lines';
import { newLine } from '../../../src/core/replay/model';
import {
  addItem,
  fieldId,
  labelItem,
  setAudience,
  typeNumber,
} from '../../../viewer/model/copy';
import { applyEdits } from '../../../viewer/model/edited';
import { contentFrom } from '../../core/support/replays';

export const isItem = line => !/L\d/.test(line.formula);

export function startingBill() {
  const bill = ['Ana', 'Ben', 'Cleo'].reduce(
    addPerson,
    contentFrom([
      'A: 1',
      'B: 2',
      'C: 3',
      'Subtotal: L1+L2+L3',
      'Tip: L4×10%',
      'Total: L4+L5',
    ]),
  );
  return {
    ...bill,
    lines: bill.lines.map((line, index) =>
      isItem(line) ? { ...line, for: { [bill.people[index].id]: 1 } } : line,
    ),
  };
}

export function randomEdits(seed) {
  let [state, unique] = [seed * 7919 + 1, 10];
  const below = bound =>
    Math.floor(((state = (state * 48271) % 2147483647) / 2147483647) * bound);
  const pick = list => list[below(list.length)];
  const edit = content => {
    const items = content.lines.filter(isItem);
    const item = pick(items);
    const person = pick(content.people);
    const fresh = ++unique;
    const newOne = () =>
      insertLine(
        content,
        newLine({
          label: `Item ${fresh}`,
          formula: String(fresh),
          type: 'amount',
          for: person ? { [person.id]: 1 } : null,
        }),
        below(items.length + 1),
      );
    return (
      !item || !person
        ? newOne
        : pick([
            newOne,
            () => setFormula(content, item.id, String(fresh)),
            () => setFormula(content, item.id, String(fresh)),
            () => changeLine(content, item.id, { label: `Name ${fresh}` }),
            () =>
              changeLine(content, item.id, {
                for: { ...item.for, [person.id]: fresh % 99 || 99 },
              }),
            () =>
              changeLine(content, item.id, {
                for: { [person.id]: fresh % 99 || 99 },
              }),
            () => (items.length > 1 ? removeLine(content, item.id) : content),
            () =>
              moveLine(
                content,
                content.lines.indexOf(item),
                below(items.length),
              ),
            () =>
              below(2)
                ? addPerson(content, `P${fresh}`)
                : removePerson(content, person.id),
          ])
    )();
  };
  const editInViewer = copy => {
    const { lines, people } = applyEdits(copy).content;
    const [item, person, fresh] = [
      pick(lines.filter(isItem)),
      pick(people),
      ++unique,
    ];
    const id = newShortId();
    const audience = person ? { [person.id]: fresh % 99 || 99 } : null;
    const added = () =>
      setAudience(
        typeNumber(
          labelItem(addItem(copy, id), id, `Item ${fresh}`),
          fieldId(id),
          String(fresh),
        ),
        id,
        audience,
      );
    return pick(
      item
        ? [
            added,
            () => typeNumber(copy, fieldId(item.id), String(fresh)),
            () => setAudience(copy, item.id, audience),
          ]
        : [added],
    )();
  };
  return { below, pick, edit, editInViewer };
}
