import {
  compareRepository,
  tapeRepository,
  tipRepository,
} from '../../repositories/calculator';
import type { Batch } from '../../repositories/database';
import { keypadRepository, memoryRepository } from '../../repositories/keypad';
import { entitlementRepository } from '../../repositories/purchases';
import { rateRepository } from '../../repositories/rates';
import {
  draftRepository,
  historyRepository,
  noteRepository,
  replayRepository,
  snapshotRepository,
} from '../../repositories/replays';
import { ONLY, type Repository } from '../../repositories/repository';
import { settingsRepository } from '../../repositories/settings';
import { selectLastingNotes } from '../editor/selectors';
import type { State } from '../state';

/** Ties one kind of record to its place in the state. */
interface Binding {
  repository: Repository<unknown>;
  /** Adds what has to be written to get from one state to the next. */
  diff(before: State, after: State, batch: Batch): void;
  /** Takes this kind's records in, and adds those that it cannot read to `unreadable`. */
  load(state: State, batch: Batch, unreadable?: Batch): State;
}

function many<T>(
  repository: Repository<T>,
  get: (state: State) => Record<string, T>,
  set: (state: State, records: Record<string, T>) => State,
): Binding {
  const prefix = repository.keyOf('');
  return {
    repository,
    diff(before, after, batch) {
      const [old, now] = [get(before), get(after)];
      for (const id of old === now ? [] : Object.keys({ ...old, ...now })) {
        const [was, value] = [old[id], now[id]];
        const text = (record: T | undefined) =>
          record === undefined ? '' : repository.encode(record);
        const written = value === was ? '' : text(value);
        if (written || (value !== was && text(was))) {
          batch[prefix + id] = written;
        }
      }
    },
    load(state, batch, unreadable = {}) {
      const own = Object.entries(batch).filter(([key]) =>
        key.startsWith(prefix),
      );
      const records = { ...get(state) };
      for (const [key, text] of own) {
        const id = key.slice(prefix.length);
        const value = repository.decode(text);
        if (value !== undefined) {
          records[id] = value;
        } else if (text === '') {
          delete records[id];
        } else {
          unreadable[key] = text;
        }
      }
      return own.length > 0 ? set(state, records) : state;
    },
  };
}

function one<T>(
  repository: Repository<T>,
  get: (state: State) => T | undefined,
  set: (state: State, value: T) => State,
): Binding {
  return many(
    repository,
    (state): Record<string, T> => {
      const value = get(state);
      return value === undefined ? {} : { [ONLY]: value };
    },
    (state, { [ONLY]: value }) =>
      value === undefined ? state : set(state, value),
  );
}

/** The getter and setter of a whole slice. */
const slice = <Name extends keyof State>(name: Name) =>
  [
    (state: State) => state[name],
    (state: State, value: State[Name]): State => ({ ...state, [name]: value }),
  ] as const;

/** The getter and setter of one field of a slice. */
const field = <Name extends keyof State, Key extends keyof State[Name]>(
  name: Name,
  key: Key,
) =>
  [
    (state: State) => state[name][key],
    (state: State, value: State[Name][Key]): State => ({
      ...state,
      [name]: Object.assign({}, state[name], { [key]: value }),
    }),
  ] as const;

/** What every tab of the browser build sees alike. */
const shared = [
  many(tapeRepository, ...slice('tape')),
  many(replayRepository, ...field('replays', 'saved')),
  many(draftRepository, ...field('replays', 'drafts')),
  many(snapshotRepository, ...field('replays', 'snapshots')),
  one(memoryRepository, ...field('keypad', 'memories')),
  one(entitlementRepository, ...field('purchases', 'owned')),
  one(rateRepository, ...field('rates', 'set')),
];

const all = [
  ...shared,
  one(settingsRepository, ...slice('settings')),
  one(
    keypadRepository,
    state => state.keypad,
    (state, keypad) => ({ ...state, keypad: { ...state.keypad, ...keypad } }),
  ),
  one(tipRepository, ...field('forms', 'tip')),
  one(compareRepository, ...field('forms', 'compare')),
  many(historyRepository, ...field('replays', 'history')),
  many(noteRepository, selectLastingNotes, field('editor', 'notes')[1]),
];

export function changedRecords(before: State, after: State): Batch {
  const batch: Batch = {};
  all.forEach(binding => binding.diff(before, after, batch));
  return batch;
}

export const repositoryOf = (
  key: string,
  among = all,
): Repository<unknown> | undefined =>
  among.find(({ repository }) => key.startsWith(repository.keyOf('')))
    ?.repository;

export const loadRecords = (
  state: State,
  batch: Batch,
  unreadable?: Batch,
): State => all.reduce((sum, { load }) => load(sum, batch, unreadable), state);

export const isShared = (key: string): boolean => !!repositoryOf(key, shared);

export const loadSharedRecords = (state: State, batch: Batch): State =>
  shared.reduce((sum, { load }) => load(sum, batch), state);
