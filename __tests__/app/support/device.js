/** Stands in for the native side of the libraries. Their JavaScript is real where it can be. */
require('react-native-gesture-handler/jestSetup');
require('./launcher').installLauncher();

require('./phone').resetPhone();

jest.mock('@react-native-async-storage/async-storage', () => {
  const operation = (name, run) => async argument => {
    global.phone.fault(name, argument);
    return run(global.phone.disk, argument);
  };
  return {
    createAsyncStorage: () => ({
      getAllKeys: operation('getAllKeys', disk => [...disk.keys()]),
      getMany: operation('getMany', (disk, keys) =>
        Object.fromEntries(keys.map(key => [key, disk.get(key) ?? null])),
      ),
      setMany: operation('setMany', (disk, batch) => {
        global.phone.writes.push(Object.keys(batch));
        Object.entries(batch).forEach(([key, text]) => disk.set(key, text));
      }),
      removeMany: operation('removeMany', (disk, keys) =>
        keys.forEach(key => disk.delete(key)),
      ),
    }),
  };
});

jest.mock(
  '@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
  () => ({
    __esModule: true,
    default: {
      configure() {},
      addListener() {},
      removeListeners() {},
      getCurrentState: async () => global.phone.connection,
    },
  }),
);

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: async () => global.phone.clipboard,
  setString: text => (global.phone.clipboard = text),
}));
jest.mock('react-native-share', () => ({
  open: async options => global.phone.shared.push(options),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: async (path, content) => (global.phone.files[path] = content),
  pickFile: async () => global.phone.picked,
  stat: async path => ({ size: global.phone.files[path].length }),
  readFile: async path =>
    global.phone.files[path] ?? Promise.reject(new Error('ENOENT')),
}));
jest.mock('react-native-localize', () => ({
  getNumberFormatSettings: () => global.phone.separators,
}));
jest.mock('react-native-haptic-feedback', () => ({
  trigger: type => global.phone.haptics.push(type),
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: async () => 'cGFwZXI=',
}));
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaFrame: () =>
    global.phone.frame ?? require('react-native').Dimensions.get('window'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(60),
  };
});

// No test may reach the ECB: the app's own source asks an adapter that is offline.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios/dist/node/axios.cjs');
  const overHttp = axios.getAdapter('http');
  axios.defaults.proxy = false;
  axios.defaults.adapter = config =>
    config.url.startsWith('http://127.0.0.1:')
      ? overHttp(config)
      : Promise.reject(new Error('Offline'));
  return axios;
});
