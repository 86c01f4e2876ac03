import { encodeFragment } from '../../../src/core';
import { newReplay } from '../../../src/core/library/replay';
import { returningSettings } from '../../../src/core/settings';
import { contentFrom } from '../../core/support/replays';
import { installLauncher } from './launcher';
import { record, resetPhone, stored } from './phone';

const LINK = `billcalc://r/#${encodeFragment({
  v: 1,
  n: 'Taxi',
  k: 'general',
  l: [['Fare', '6×7']],
})}`;
const draft = {
  replay: newReplay(contentFrom(['Flat: 1200'], { name: 'Rent' })),
  isProtected: true,
};

const used = {
  'settings/current': record({ ...returningSettings, mode: 'scientific' }),
  'keypad/current': record({
    entry: { formula: '5+5', caret: 3, phase: 'editing' },
    past: [],
  }),
};

const STATES = {
  'empty storage': {},
  'an open draft, converter locked': {
    ...used,
    [`draft/${draft.replay.id}`]: record(draft, 2),
  },
  'converter owned': { ...used, 'entitlements/current': record(['converter']) },
};

/** Every quick action and a link, cold and warm, in each state, on one platform. */
export function testLaunches(platform) {
  jest.useFakeTimers();
  let app, screen, launcher;

  beforeEach(() => {
    jest.resetModules();
    jest.doMock('@testing-library/react-native', () =>
      jest.requireActual('@testing-library/react-native/pure'),
    );
    launcher = installLauncher(platform);
  });
  afterEach(() => screen.unmount());

  async function start() {
    global.IS_REACT_ACT_ENVIRONMENT = true;
    app = require('./app');
    await app.startApp();
    ({ screen } = require('@testing-library/react-native'));
  }

  async function launch(temperature, intent, state) {
    const [method, argument] =
      intent === 'link' ? ['Link', LINK] : ['Action', intent];
    if (temperature === 'cold') {
      launcher[`cold${method}`](argument);
      await start();
      return;
    }
    await start();
    if (state.includes('draft')) {
      await app.goTo('Replays');
      await app.press(/Rent/, 'More');
    }
    await app.fromOutside(() => launcher[`warm${method}`](argument));
  }

  const isChosen = name => app.button(name).props.accessibilityState.selected;

  const LANDINGS = {
    async new(state) {
      expect([isChosen('Basic'), app.shownResult()]).toEqual([true, '0']);
      await app.press('undo');
      expect(app.shownResult()).toBe(state === 'empty storage' ? '0' : '10');
    },
    async split() {
      expect(screen.getByText('Enter the bill amount.')).toBeTruthy();
      await app.fromOutside(() => launcher.pressKey('8'));
      expect(app.shownResult()).toBe('8');
    },
    async converter(state) {
      if (state !== 'converter owned') {
        await app.press('Unlock Converter', 'Buy Converter, No charge');
      }
      expect(app.button('From: EUR, Euro')).toBeTruthy();
    },
    async tape() {
      expect(screen.getByText('No calculations yet.')).toBeTruthy();
    },
    async link() {
      expect([
        screen.getByText('Received') && 'Received',
        ...app.lineResults(),
      ]).toEqual(['Received', '42']);
      expect(
        stored('draft/').filter(({ replay }) => replay.name === 'Taxi'),
      ).toHaveLength(1);
    },
  };

  describe.each(['cold', 'warm'])('a %s start', temperature => {
    describe.each(Object.keys(STATES))('with %s', state => {
      test.each(Object.keys(LANDINGS))('from %s', async intent => {
        resetPhone(STATES[state]);
        await launch(temperature, intent, state);
        expect(screen.queryByText('Try example')).toBeNull();
        expect(screen.queryByText('Rename')).toBeNull();
        await LANDINGS[intent](state);
        expect(stored(`draft/${draft.replay.id}`)).toEqual(
          state.includes('draft') ? [draft] : [],
        );
        expect(launcher.shortcuts().map(shortcut => shortcut.title)).toEqual([
          'New calculation',
          'Split bill',
          'Converter',
          'Tape',
        ]);
      });
    });
  });

  test('a link at first launch comes before the guide, which waits behind Back', async () => {
    resetPhone();
    await launch('cold', 'link', '');
    await app.press('Back');
    expect(app.button('Try example')).toBeTruthy();
  });

  test('a launch is not handled again when the root is mounted again', async () => {
    resetPhone(used);
    await launch('cold', 'new', '');
    await app.press('4');
    await app.restartApp();
    ({ screen } = require('@testing-library/react-native'));
    expect(app.shownResult()).toBe('4');
  });
}
