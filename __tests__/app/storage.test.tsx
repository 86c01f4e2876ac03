import { screen } from '@testing-library/react-native';
import * as v from 'valibot';
import { linkTo, newReplay, receive } from '../../src/core/library/replay';
import { changeLine } from '../../src/core/replay/lines';
import { tipTemplate } from '../../src/core/replay/templates';
import { returningSettings } from '../../src/core/settings';
import { defineRepository } from '../../src/repositories/repository';
import {
  button,
  goTo,
  lineResults,
  press,
  restartApp,
  settingsRecord,
  settle,
  shownResult,
  startApp,
} from './support/app';
import { phone, record, resetPhone, stored } from './support/phone';

let mockCrash = false;
jest.mock('../../src/screens/Settings/SettingsScreen', () => {
  const { SettingsScreen } = jest.requireActual(
    '../../src/screens/Settings/SettingsScreen',
  );
  return {
    SettingsScreen() {
      if (mockCrash) {
        throw new Error('A render error');
      }
      return SettingsScreen();
    },
  };
});

jest.useFakeTimers();

const draft = newReplay(tipTemplate('90', 20, 4));
const link = linkTo(draft);
const bill = { ...draft, ancestors: [link.version.id] };
const reply = receive(
  linkTo(changeLine(receive(link), '1', { formula: '100' })),
);
const saved = { ...settingsRecord(), [`replay/${bill.id}`]: record(bill, 2) };

const failing =
  (...operations) =>
  operation => {
    if (operations.includes(operation)) {
      throw new Error('Storage refused');
    }
  };

test.each(['getAllKeys', 'getMany'])(
  'a failed %s is not a first launch, and writes nothing',
  async operation => {
    resetPhone(saved);
    phone.fault = failing(operation);
    await startApp();
    expect(screen.getByText('Your data could not be read.')).toBeTruthy();
    expect(phone.writes).toEqual([]);
    phone.fault = failing();
    await press('Try again');
    await goTo('Replays');
    expect(button(/Bill split/)).toBeTruthy();
  },
);

test('a failed write is reported, never shown as saved, and retried', async () => {
  resetPhone(settingsRecord({ mode: 'tip' }));
  await startApp();
  await press('9', 'SEND');
  phone.fault = failing('setMany');
  await press('SAVE');
  expect(screen.queryByText('Saved')).toBeNull();
  expect(screen.getByText(/not stored yet\. Keep the app open/)).toBeTruthy();
  await press('Back');
  await goTo('Replays');
  expect(screen.getByText(/· Not stored yet ·/)).toBeTruthy();

  phone.fault = failing();
  await settle(3000);
  expect([stored('replay/').length, stored('draft/').length]).toEqual([1, 0]);
  expect(screen.queryByText(/not stored yet/i)).toBeNull();
});

test.each([
  ['cut short', '{"version":1,"da'],
  ['of the wrong shape', record({ lines: 7 })],
  ['from a newer version', record(bill, 99)],
])(
  'a record %s is kept and reported once, and the rest load',
  async (_, text) => {
    resetPhone({
      ...saved,
      'replay/odd': text,
      'settings/current': `${text} `,
    });
    await startApp();
    expect(
      screen.getByText(/^2 stored records could not be read/),
    ).toBeTruthy();
    expect(screen.queryByText('Try example')).toBeNull();
    await press('Tip');
    await restartApp();
    expect(screen.queryByText(/could not be read/)).toBeNull();
    expect(phone.disk.get('replay/odd')).toBe(text);
    await goTo('Replays');
    expect(button(/Bill split/)).toBeTruthy();
    await goTo('Settings');
    await press(/Export 2 unreadable records/);
    expect(
      Object.values(JSON.parse(phone.files['/cache/set-aside.json'])).sort(),
    ).toEqual([text, `${text} `]);
  },
);

describe.each([
  [
    'settings',
    { ...returningSettings, haptics: false },
    { haptics: false, mode: 'scientific' },
  ],
  [
    'memories',
    { selected: 'M1', values: { M2: '7' } },
    { values: { M1: '5', M2: '7' } },
  ],
  ['entitlements', ['converter'], ['converter', 'replay_pro']],
])('unreadable %s', (name, data, joined) => {
  const key = `${name}/current`;
  const future = record(data, 99);

  async function changeEverything() {
    resetPhone({ ...settingsRecord(), [key]: future });
    await startApp();
    await press('Scientific', '5', /^M\+/);
    await goTo('Replays');
    await press('0/3 saved', 'Buy Replay Pro, No charge');
    await restartApp();
  }

  test('stay where they are, while the changes since are kept too', async () => {
    await changeEverything();
    expect(phone.disk.get(key)).toBe(future);
    expect(button('sine')).toBeTruthy();
    expect(screen.getByLabelText('M1 in use')).toBeTruthy();
    await goTo('Replays');
    expect(screen.queryByText('0/3')).toBeNull();
  });

  test('come back in a version that can read them', async () => {
    await changeEverything();
    phone.disk.forEach(
      (text, at) => text === future && phone.disk.set(at, record(data)),
    );
    await restartApp();
    expect(stored(key)).toMatchObject([joined].flat());
    expect([...stored('aside/'), ...stored('instead/')]).toEqual([]);
  });
});

test('a copy whose original was overwritten is loaded again, and purchases come from billing', async () => {
  resetPhone({
    ...settingsRecord(),
    'aside/memories/current/abcdefghij': record({
      selected: 'M1',
      values: { M1: '7' },
    }),
    'entitlements/current': '{',
    'receipt/converter': record('converter'),
  });
  await startApp();
  await press(/^MR/);
  expect(shownResult()).toBe('7');
  await press('Convert');
  expect(button('Swap')).toBeTruthy();
});

describe('a kill at each write', () => {
  const replyRecords = {
    ...saved,
    [`snapshot/${bill.id}.${link.version.id}`]: record(
      {
        replayId: bill.id,
        version: link.version,
        position: 1,
        sentAs: 'original',
      },
      2,
    ),
    [`draft/${reply.id}`]: record({ replay: reply, isProtected: false }, 2),
  };
  const draftRecords = {
    ...settingsRecord(),
    [`draft/${bill.id}`]: record({ replay: bill, isProtected: true }, 2),
  };
  const state = () => ({
    saved: stored('replay/').map(replay => replay.lines[0].formula),
    drafts: stored('draft/').length,
  });

  test.each([
    ['SAVE', 0, draftRecords, { saved: [], drafts: 1 }],
    ['SAVE', 1, draftRecords, { saved: ['90'], drafts: 0 }],
    ['SAVE', 2, draftRecords, { saved: ['90'], drafts: 0 }],
    ['APPLY', 0, replyRecords, { saved: ['90'], drafts: 1 }],
    ['APPLY', 1, replyRecords, { saved: ['100'], drafts: 0 }],
    ['APPLY', 2, replyRecords, { saved: ['100'], drafts: 0 }],
  ])(
    '%s, killed after %i, leaves the old state or the new',
    async (action, allowed, records, expected) => {
      resetPhone(records);
      await startApp();
      await goTo('Replays');
      await press(/Not saved/);
      const operations = [];
      phone.fault = operation =>
        operations.push(operation) > allowed && failing(operation)(operation);
      await press(action);
      expect(operations.slice(0, 2)).toEqual([
        'setMany',
        allowed > 0 ? 'removeMany' : 'setMany',
      ]);
      screen.unmount();
      await settle();

      phone.fault = failing();
      await startApp();
      await goTo('Replays');
      expect(state()).toEqual(expected);
      expect(screen.getAllByText('Bill split')).toHaveLength(
        expected.saved.length + expected.drafts,
      );
    },
  );
});

test('a double SAVE makes one record', async () => {
  resetPhone(settingsRecord({ mode: 'tip' }));
  await startApp();
  await press('9', 'SEND', 'SAVE', 'SAVE');
  expect(stored('replay/')).toHaveLength(1);
  expect(lineResults()[0]).toBe('9.00');
});

test('a render error shows a way back, with what was typed', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  resetPhone(settingsRecord());
  await startApp();
  await press('4', '2');
  mockCrash = true;
  await goTo('Settings');
  mockCrash = false;
  await press('Back to the calculator');
  expect(shownResult()).toBe('42');
  logged.mockRestore();
});

test('a record goes through the migrations from its own version on', () => {
  const repository = defineRepository('sample', v.string(), [
    text => `${text}2`,
    text => `${text}3`,
  ]);
  expect(
    [1, 2, 3, 4].map(version => repository.decode(record('v', version))),
  ).toEqual(['v23', 'v3', 'v', undefined]);
  expect(repository.encode('v')).toBe(record('v', 3));
});
