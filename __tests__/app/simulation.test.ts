import { addPerson, toggledFor } from '../../src/core/bill/people';
import { readLinks } from '../../src/core/link/decode';
import { changeLine, setFormula } from '../../src/core/replay/lines';
import { contentOf } from '../../src/core/replay/model';
import { openCopy } from '../../viewer/model/copy';
import { applyEdits } from '../../viewer/model/edited';
import { writeReply } from '../../viewer/model/reply';
import { add, ENGLISH, resultsOf } from '../core/support/replays';
import { factsOf, newHistory, subjectsOf } from './support/history';
import { isItem, randomEdits, startingBill } from './support/randomBills';
import { newUser } from './support/user';

const SEED = Number(process.env.SEED ?? 14);
const RUNS = Number(process.env.RUNS ?? 150);

function expectEverythingCounted(bill) {
  const items = bill.lines.filter(isItem);
  const subtotal =
    resultsOf(bill)[bill.lines.findIndex(line => line.label === 'Subtotal')];
  expect(subtotal.replace(',', '')).toBe(
    items.length > 0
      ? `${items.reduce((sum, line) => sum + Number(line.formula), 0)}.00`
      : 'Missing line',
  );
}

async function simulate(seed) {
  const { below, pick, edit, editInViewer } = randomEdits(seed);
  const history = newHistory();
  const sent = [];

  /** Writes down whatever differs between two states of a device's bill. */
  function note(device, before, after) {
    const [old, now] = [before, after].map(bill =>
      bill ? factsOf(bill) : new Map(),
    );
    for (const key of new Set([...old.keys(), ...now.keys()])) {
      if (!now.has(key)) {
        // Removing a line or a person takes back whatever one knew of them.
        history.settle(device.seen, key, undefined);
      }
      const isThere = subjectsOf(key).every(subject => now.has(subject));
      if (isThere && (old.get(key) ?? 0) !== (now.get(key) ?? 0)) {
        history.write(
          device.seen,
          key,
          now.get(key) ?? 0,
          now.get(key) || key.startsWith('for')
            ? subjectsOf(key).slice(0, now.get(key) ? 2 : 1)
            : [],
        );
      }
    }
  }

  /** Without a choice, the latest write stands, and nothing goes that was worked on since. */
  function judge({ seen, user }, questions, removed) {
    const facts = factsOf(user.bill());
    const asked = key =>
      questions.some(question =>
        [key, ...subjectsOf(key)].some(each =>
          `${each}:`.startsWith(`${question.key}:`),
        ),
      );
    const [settled, faults] = [[], []];
    for (const key of history.keys(seen)) {
      const latest = history.latest(seen, key);
      const value = facts.get(key) ?? 0;
      const values = [...new Set(latest.map(write => write.value))];
      const subjects = subjectsOf(key);
      const missing = subjects.find(subject => !facts.has(subject));
      // What one side removed, and someone chose to keep, is as the keeper had it.
      if (
        asked(key) ||
        (!missing && subjects.some(subject => removed.includes(subject)))
      ) {
        settled.push([key, missing ? undefined : value]);
      } else if (missing) {
        const isUnseen = write =>
          write.value &&
          write.about.includes(missing) &&
          history
            .latest(seen, missing)
            .every(removal => !removal.past.has(write));
        faults.push(
          ...latest.filter(isUnseen).map(() => `${key} went with ${missing}`),
        );
      } else if (values.length > 0) {
        // Taking someone off a line, while another device gives them parts, yields to the parts.
        const rivals =
          values.length > 1 && subjects.length > 0
            ? values.filter(Boolean)
            : values;
        // A value that a choice restored may stand or yield.
        const isRight = latest.some(write => write.isRestored)
          ? values.includes(value)
          : rivals.includes(value) &&
            (rivals.length === 1 || subjects.length === 0);
        if (!isRight) {
          faults.push(`${key} is ${value}, of ${values}`);
        }
        settled.push(...(values.length > 1 ? [[key, value]] : []));
      }
    }
    expect([seed, ...faults]).toEqual([seed]);
    settled
      .sort(([x], [y]) => subjectsOf(y).length - subjectsOf(x).length)
      .forEach(([key, value]) =>
        subjectsOf(key).length === 0
          ? history.write(seen, key, value)
          : history.settle(seen, key, value),
      );
    expectEverythingCounted(user.bill());
  }

  const removedFrom = (bill, seen) => {
    const facts = bill && factsOf(bill);
    return history
      .keys(seen)
      .filter(key => subjectsOf(key).length === 0 && !facts.has(key));
  };

  const send = async device =>
    sent[
      sent.push({
        address: await device.user.share(),
        seen: new Set(device.seen),
      }) - 1
    ];
  async function take(device, link) {
    const removed = [
      ...removedFrom(device.user.bill(), device.seen),
      ...removedFrom(
        readLinks(link.address).links[0].version.content,
        link.seen,
      ),
    ];
    const questions = await device.user.take(link.address, () =>
      pick(['mine', 'theirs']),
    );
    link.seen.forEach(write => device.seen.add(write));
    judge(device, questions ?? [], removed);
    device.user.save();
    return questions;
  }

  const devices = [];
  for (let count = 3 + below(4); count > 0; count--) {
    devices.push({ user: await newUser(), seen: new Set() });
  }
  const [owner, ...recipients] = devices;
  note(owner, null, (await owner.user.create(startingBill())).bill());
  await send(owner);

  /** Someone without the app opens a link, then edits and copies it once or twice. */
  function visit({ address, seen }) {
    const visitor = { seen: new Set(seen) };
    let copy = openCopy(readLinks(address).links[0], ENGLISH);
    for (let copies = 1 + below(2); copies > 0; copies--) {
      const edited = editInViewer(copy);
      note(visitor, applyEdits(copy).content, applyEdits(edited).content);
      const reply = writeReply(edited, '/');
      sent.push({ address: reply.address, seen: new Set(visitor.seen) });
      ({ copy } = reply);
    }
  }

  for (let step = 0; step < 30; step++) {
    if (below(10) === 0) {
      visit(pick(sent));
    }
    const device = pick(devices);
    const before = device.user.bill();
    const action = before ? below(5) : 0;
    if (action < 2) {
      await take(device, pick(sent));
    } else {
      note(device, before, device.user.edit(edit).bill());
      if (action > 2) {
        await send(device);
      }
    }
  }

  for (const recipient of recipients.filter(({ user }) => user.bill())) {
    await take(owner, await send(recipient));
  }
  const last = await send(owner);
  for (const recipient of recipients) {
    expect([seed, (await take(recipient, last)) ?? []]).toEqual([seed, []]);
    expect([seed, contentOf(recipient.user.bill())]).toEqual([
      seed,
      contentOf(owner.user.bill()),
    ]);
  }
}

test('whoever edits, forwards and applies, in whatever order, nothing is lost or doubled without a choice', async () => {
  for (let run = 0; run < RUNS; run++) {
    await simulate(SEED * 100_000 + run);
  }
}, 3_600_000);

test('independent edits give the same bill in any order', async () => {
  for (let run = 0; run < RUNS; run++) {
    const { below, pick } = randomEdits(SEED * 100_000 + run);
    const owner = await (await newUser()).create(startingBill());
    const link = await owner.share();
    const replies = [];
    for (const [index, { id, label }] of owner
      .bill()
      .lines.filter(isItem)
      .entries()) {
      const user = await newUser();
      await user.open(link);
      for (let count = 0; count < 3; count++) {
        const name = `${label}${count}`;
        user.edit(
          pick([
            add(name, String(below(99)), below(4)),
            content => addPerson(content, name),
            content => setFormula(content, id, String(below(99))),
            content =>
              changeLine(content, id, {
                for: toggledFor(
                  content.lines.find(line => line.id === id),
                  pick(content.people).id,
                ),
              }),
          ]),
        );
      }
      replies.splice(below(index + 1), 0, await user.share());
    }
    const bills = [];
    for (const order of [replies, [...replies].reverse()]) {
      for (const reply of order) {
        expect((await owner.take(reply)) ?? []).toEqual([]);
      }
      bills.push(contentOf(owner.bill()));
      order.forEach(owner.undo);
    }
    expect(bills[1]).toEqual(bills[0]);
  }
}, 3_600_000);
