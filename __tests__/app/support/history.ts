/**
 * The true history of a bill, which no device has. Each write knows the writes
 * that its author had seen, and a device is the set of writes that has reached it.
 */
export function newHistory() {
  const writes = new Map();
  const record = (seen, write) => {
    writes.set(write.key, [...(writes.get(write.key) ?? []), write]);
    seen.add(write);
  };
  return {
    /** `about` names the lines and people that the write needs to exist. */
    write(seen, key, value, about = []) {
      const write = { key, value, about, past: new Set(seen) };
      record(seen, write);
    },
    /** A choice rules out the latest writes that it did not pick. If it picks an older value, that is restored. */
    settle(seen, key, value) {
      const latest = this.latest(seen, key);
      const losers = latest.filter(write => write.value !== value);
      const isRestored = value !== undefined && losers.length === latest.length;
      record(seen, {
        key,
        value,
        about: [],
        past: new Set(losers),
        isRestored,
        isRuling: !isRestored,
      });
    },
    /** The writes to a key that nothing among `seen` has since replaced. */
    latest(seen, key) {
      const own = (writes.get(key) ?? []).filter(write => seen.has(write));
      return own.filter(
        write => !write.isRuling && !own.some(later => later.past.has(write)),
      );
    },
    keys: seen => [...new Set([...seen].map(write => write.key))],
  };
}

/** A bill as the plain facts that its history is about. */
export function factsOf({ lines, people }) {
  return new Map([
    ...people.map(({ id }) => [`person:${id}`, true]),
    ...lines.flatMap(line => [
      [`line:${line.id}`, true],
      [`label:${line.id}`, line.label],
      ...(/L\d/.test(line.formula)
        ? []
        : [
            [`formula:${line.id}`, line.formula],
            ...people.map(({ id }) => [
              `for:${line.id}:${id}`,
              line.for?.[id] ?? 0,
            ]),
          ]),
    ]),
  ]);
}

export const subjectsOf = key => {
  const [field, first, second] = key.split(':');
  return field === 'line' || field === 'person'
    ? []
    : [`line:${first}`, ...(second ? [`person:${second}`] : [])];
};
