/**
 * Stands in for the native side of links, quick actions and hardware keys.
 * React Native's Linking and the quick-actions library's own JavaScript for
 * each platform run on top of it, unmocked.
 */
const NATIVE_MODULES = 'react-native/Libraries/BatchedBridge/NativeModules';

const emit = (event, body) =>
  require('react-native').DeviceEventEmitter.emit(event, body);

const shortcutOf = type => ({ type, title: type, userInfo: { url: '' } });

/** A module that, like RCTEventEmitter, sends only while it has listeners. */
function countingEmitter(event) {
  let listeners = 0;
  return {
    addListener() {
      listeners += 1;
    },
    removeListeners(count) {
      listeners -= count;
    },
    send(body) {
      const captured = listeners > 0;
      if (captured) {
        emit(event, body);
      }
      return captured;
    },
  };
}

/** `phone.launch` is the launch options, which never change. */
function iosSide(phone) {
  const links = countingEmitter('url');
  const relay = { isOpen: false, held: null };
  const forward = url =>
    relay.isOpen ? links.send({ url }) : (relay.held = url);
  return {
    modules: {
      LinkRelay: {
        start() {
          relay.isOpen = true;
          if (relay.held) {
            forward(relay.held);
          }
        },
      },
      LinkingManager: {
        ...links,
        getInitialURL: async () => phone.launch.url ?? null,
      },
      RNQuickActionManager: {
        get initialAction() {
          return phone.launch.shortcut ?? null;
        },
        setShortcutItems(items) {
          phone.shortcuts = items;
        },
      },
      ActivityIntent: undefined,
    },
    warm: ({ url, shortcut }) =>
      url ? forward(url) : emit('quickActionShortcut', shortcut),
  };
}

/** `phone.launch` is the Activity's intent, which reading does not clear. */
function androidSide(phone) {
  return {
    modules: {
      LinkRelay: undefined,
      IntentAndroid: { getInitialURL: async () => phone.launch.url ?? null },
      ReactAppShortcuts: {
        popInitialAction: async () => phone.launch.shortcut ?? null,
        setShortcutItems(items) {
          if (items.some(item => typeof item.userInfo?.url !== 'string')) {
            throw new Error('Every shortcut needs userInfo.url on Android.');
          }
          phone.shortcuts = items;
        },
      },
      ActivityIntent: {
        clear() {
          phone.launch = {};
        },
      },
    },
    warm(intent) {
      phone.launch = intent;
      const { url, shortcut } = intent;
      return url ? emit('url', { url }) : emit('quickActionShortcut', shortcut);
    },
  };
}

/** Adds the modules now, and again after every `jest.resetModules()`. */
function addNativeModules(modules) {
  jest.doMock(NATIVE_MODULES, () => {
    const preset = jest.requireActual(
      '@react-native/jest-preset/jest/mocks/NativeModules',
    );
    Object.assign(preset.default, modules);
    return preset;
  });
  Object.assign(require(NATIVE_MODULES).default, modules);
}

/**
 * Call after `jest.resetModules()` and before requiring the app. `coldAction`
 * and `coldLink` also come before the app; on Android, calling one later starts
 * a new Activity under the same JavaScript. `pressKey` answers whether the app
 * captured the key.
 */
function installLauncher(platform = 'ios') {
  const phone = { launch: {}, shortcuts: [] };
  const side = { ios: iosSide, android: androidSide }[platform](phone);
  const keys = countingEmitter('hardwareKey');

  addNativeModules({ ...side.modules, HardwareKeys: keys });
  require('react-native').Platform.OS = platform;
  jest.dontMock('react-native/Libraries/Linking/Linking');
  jest.doMock('react-native-quick-actions', () =>
    jest.requireActual(`react-native-quick-actions/index.${platform}.js`),
  );

  return {
    coldAction(type) {
      phone.launch = { shortcut: shortcutOf(type) };
    },
    coldLink(url) {
      phone.launch = { url };
    },
    warmAction(type) {
      side.warm({ shortcut: shortcutOf(type) });
    },
    warmLink(url) {
      side.warm({ url });
    },
    pressKey: keys.send,
    shortcuts: () => phone.shortcuts,
  };
}

module.exports = { installLauncher };
