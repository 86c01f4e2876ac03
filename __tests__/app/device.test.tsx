import { screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { INCLUDED_THEME } from '../../src/core/products';
import { shareFiles } from '../../src/services/sharing/share';
import { palettes } from '../../src/theme/theme';
import {
  fromOutside,
  goTo,
  press,
  settingsRecord,
  startApp,
} from './support/app';
import { phone, record, resetPhone, stored } from './support/phone';

jest.useFakeTimers();
beforeEach(() => resetPhone(settingsRecord()));

const hostsWith = prop =>
  screen.root.findAll(
    node => typeof node.type === 'string' && node.props[prop] !== undefined,
  );

test.each([
  [',', '.', '1.234,5', '1.250'],
  [',', '\u202f', '1\u202f234,5', '1.250'],
  ['.', '’', '1’234.5', '1250'],
  ['٫', '٬', '1,234.5', '1250'],
])(
  'English with the system’s marks %s and %s',
  (decimalSeparator, groupingSeparator, shown, read) => {
    phone.separators = { decimalSeparator, groupingSeparator };
    jest.isolateModules(() => {
      const { numberStyle } = require('../../src/services/device/region');
      expect(
        require('../../src/core/amount/style').localize('1234.5', numberStyle),
      ).toBe(shown);
      expect(
        Number(
          require('../../src/core').parseAmount('1,250', numberStyle.decimal),
        ),
      ).toBe(Number(read));
    });
  },
);

test('only several files are shared as a list', async () => {
  const file = name => ({
    name,
    type: 'text/csv',
    content: '',
    encoding: 'utf8',
  });
  await shareFiles([file('a')]);
  await shareFiles([file('a'), file('b')]);
  expect(phone.shared.map(({ url, urls }) => [url, urls])).toEqual([
    ['file:///cache/a', undefined],
    [undefined, ['file:///cache/a', 'file:///cache/b']],
  ]);
});

test('a sheet that opens over the keyboard stands above it, as the screen does', async () => {
  const keyboard = (event, screenY) =>
    fromOutside(() =>
      DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }),
    );
  await startApp();
  await goTo('Replays');
  await keyboard('keyboardDidShow', 500);
  await press('Paste a link');
  const rooms = screen.getAllByTestId('keyboard-room', {
    includeHiddenElements: true,
  });
  expect(within(rooms.at(-1)).getByText('From clipboard')).toBeTruthy();
  await fromOutside(() =>
    rooms.forEach(room =>
      room.props.onLayout({ nativeEvent: { layout: { y: 0, height: 844 } } }),
    ),
  );
  rooms.forEach(room => expect(room).toHaveStyle({ paddingBottom: 344 }));
  await keyboard('keyboardDidHide', 844);
  rooms.forEach(room => expect(room).toHaveStyle({ paddingBottom: 0 }));
});

test('a view that hides from screen readers for a sheet or a tab is never flattened', async () => {
  await startApp();
  await goTo('Replays');
  await press('Paste a link');
  const views = hostsWith('inert');
  expect(views.length).toBeGreaterThan(2);
  expect(views.filter(view => view.props.collapsable !== false)).toEqual([]);
});

test.each([
  [INCLUDED_THEME, 'dark'],
  [Object.keys(palettes).find(id => palettes[id].dark), 'light'],
])(
  'in the theme %s, every stack asks for a %s status bar',
  async (themeId, style) => {
    resetPhone({
      ...settingsRecord({ themeId }),
      'entitlements/current': record(['theme_bundle']),
    });
    await startApp();
    await goTo('Tape');
    expect(
      hostsWith('statusBarStyle').map(({ props }) => props.statusBarStyle),
    ).toEqual([style, style]);
  },
);

test('the layout follows the root view, not the window’s last known size', async () => {
  phone.frame = { width: 844, height: 390 };
  await startApp();
  expect(screen.getByRole('button', { name: 'sine' })).toBeTruthy();
});

test('Replays leave through the share sheet and return through the file picker', async () => {
  await startApp();
  await press('Tip', '9', 'SEND', 'SAVE', 'Back');
  await goTo('Settings');
  await press(/^Export Replays/, 'Export');
  const [{ files }, replays] = [phone, stored('replay/')];
  expect(replays).toHaveLength(1);

  screen.unmount();
  resetPhone(settingsRecord());
  await startApp();
  await goTo('Settings');
  await press(/^Import Replays/, 'Choose a file');
  expect(screen.queryByText(/Imported|could not/)).toBeNull();
  phone.picked = Object.keys(files);
  await press('Choose a file');
  expect(screen.getByText(/^The file could not be read/)).toBeTruthy();
  phone.files = files;
  await press('Choose a file');
  expect(screen.getByText('Imported 1 Replay')).toBeTruthy();
  expect(stored('replay/')).toEqual(replays);
});
