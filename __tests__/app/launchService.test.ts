import { installLauncher } from './support/launcher';

const LINK = 'billcalc://r/#abc';
const link = { kind: 'link', url: LINK };
const action = type => ({ kind: 'action', action: type });
const TYPES = ['new', 'split', 'converter', 'tape'];

const loadService = () => require('../../src/services/launch');

function freshPhone(platform) {
  jest.resetModules();
  return installLauncher(platform);
}

function listen(service) {
  const heard = [];
  const stop = service.onIntent(intent => heard.push(intent));
  return { heard, stop };
}

describe.each(['ios', 'android'])('on %s', platform => {
  let phone;
  beforeEach(() => {
    phone = freshPhone(platform);
  });

  describe('a cold start', () => {
    test('from the icon has no intent', async () => {
      expect(await loadService().initialIntent()).toBeNull();
    });

    test.each(TYPES)('from %s is answered once, by one path', async type => {
      phone.coldAction(type);
      const service = loadService();
      const { heard } = listen(service);
      expect(await service.initialIntent()).toEqual(action(type));
      expect(await service.initialIntent()).toBeNull();
      expect(heard).toEqual([]);
    });

    test('from a link is answered once, by one path', async () => {
      phone.coldLink(LINK);
      const service = loadService();
      const { heard } = listen(service);
      expect(await service.initialIntent()).toEqual(link);
      expect(await service.initialIntent()).toBeNull();
      expect(heard).toEqual([]);
    });

    test('is answered once when asked twice at the same time', async () => {
      phone.coldLink(LINK);
      const { initialIntent } = loadService();
      expect(await Promise.all([initialIntent(), initialIntent()])).toEqual([
        link,
        null,
      ]);
    });

    test('gives way to a link that comes before JavaScript has started', async () => {
      phone.coldLink('billcalc://r/#first');
      phone.warmLink(LINK);
      const { initialIntent } = loadService();
      expect([await initialIntent(), await initialIntent()]).toEqual([
        link,
        null,
      ]);
    });

    test('from an unknown shortcut has no intent', async () => {
      phone.coldAction('retired');
      expect(await loadService().initialIntent()).toBeNull();
    });

    test('keeps its action when reading the link fails', async () => {
      phone.coldAction('tape');
      jest
        .spyOn(require('react-native').Linking, 'getInitialURL')
        .mockRejectedValue(new Error('Could not get the initial URL'));
      expect(await loadService().initialIntent()).toEqual(action('tape'));
    });

    test('gives way to an intent that comes while it is read', async () => {
      phone.coldAction('tape');
      const service = loadService();
      const { heard } = listen(service);
      const answer = service.initialIntent();
      phone.warmLink(LINK);
      expect(await answer).toBeNull();
      expect(heard).toEqual([link]);
    });
  });

  describe('the running app', () => {
    test('hears each intent once, also a repeated one', async () => {
      const service = loadService();
      const { heard } = listen(service);
      phone.warmLink(LINK);
      phone.warmAction('retired');
      phone.warmAction('split');
      phone.warmAction('split');
      expect(heard).toEqual([link, action('split'), action('split')]);
      expect(await service.initialIntent()).toBeNull();
    });

    test('hears nothing after it stops listening', () => {
      const { heard, stop } = listen(loadService());
      stop();
      phone.warmAction('new');
      expect(heard).toEqual([]);
    });

    test('keeps an early intent for the first listener', async () => {
      phone.coldAction('tape');
      const service = loadService();
      phone.warmLink(LINK);
      expect(listen(service).heard).toEqual([link]);
      expect(await service.initialIntent()).toBeNull();
    });

    test('answers an early intent in place of the launch', async () => {
      phone.coldAction('tape');
      const service = loadService();
      phone.warmLink(LINK);
      expect(await service.initialIntent()).toEqual(link);
      expect(listen(service).heard).toEqual([]);
    });
  });

  test('the four quick actions are registered in order', () => {
    loadService().registerQuickActions();
    expect(
      phone.shortcuts().map(({ type, title, icon }) => [type, title, icon]),
    ).toEqual([
      ['new', 'New calculation', 'shortcut_new'],
      ['split', 'Split bill', 'shortcut_split'],
      ['converter', 'Converter', 'shortcut_converter'],
      ['tape', 'Tape', 'shortcut_tape'],
    ]);
  });

  test('keys are captured only while there is a listener', () => {
    const { onHardwareKey } = require('../../src/services/device/hardwareKeys');
    const keys = [];
    expect(phone.pressKey('1')).toBe(false);
    const stop = onHardwareKey(key => keys.push(key));
    expect(phone.pressKey('2')).toBe(true);
    expect(phone.pressKey('Enter')).toBe(true);
    stop();
    expect(phone.pressKey('3')).toBe(false);
    expect(keys).toEqual(['2', 'Enter']);
  });
});

describe('on Android, under JavaScript that lives on', () => {
  test('each new Activity is answered, also with the same action', async () => {
    const phone = freshPhone('android');
    const { initialIntent } = loadService();
    phone.coldAction('split');
    expect(await initialIntent()).toEqual(action('split'));
    phone.coldAction('split');
    expect(await initialIntent()).toEqual(action('split'));
    phone.coldLink(LINK);
    expect(await initialIntent()).toEqual(link);
    expect(await initialIntent()).toBeNull();
  });

  test('an intent that came before the JavaScript is not lost', async () => {
    const phone = freshPhone('android');
    phone.warmLink(LINK);
    expect(await loadService().initialIntent()).toEqual(link);
  });

  test('a failure to read the action is no intent', async () => {
    freshPhone('android');
    require('react-native').NativeModules.ReactAppShortcuts.popInitialAction =
      () => Promise.reject(new Error('AppShortcuts.popInitialAction error.'));
    expect(await loadService().initialIntent()).toBeNull();
  });
});

describe('the link base', () => {
  const baseFor = site => {
    jest.resetModules();
    jest.doMock('../../release.json', () => ({ site }));
    return require('../../src/services/sharing/linkBase').linkBase;
  };

  test('is the site when one is set', () => {
    expect(baseFor('bills.example')).toBe('https://bills.example/');
  });

  test('is the scheme of the app otherwise', () => {
    expect(baseFor('')).toBe('billcalc://');
  });
});
