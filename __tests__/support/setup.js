// Stand-ins for what lies below the app on iOS. Each takes the device that was current when the app was
// loaded, so the app's own services run as they are.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

// Hermes lacks these, so the app must not lean on them.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
  'supportedValuesOf',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatToParts;

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-sqlite/kv-store', () => globalThis.device.log);
jest.mock('@react-native-async-storage/async-storage', () => globalThis.device.preferences);
jest.mock('expo-file-system', () => require('./fileSystem').fileSystemOf(globalThis.device));

jest.mock('@/services/nativeModule', () => {
  const modules = require('./nativeModules').nativeModulesOf(globalThis.device);
  return { nativeModule: (name) => modules[name] };
});

jest.mock('expo-localization', () => {
  const { device } = globalThis;
  return { getLocales: () => [device.locale], getCalendars: () => [device.calendar] };
});

jest.mock('expo-haptics', () => {
  const { device } = globalThis;
  return { NotificationFeedbackType: {}, notificationAsync: async () => device.haptics++ };
});

jest.mock('expo-sharing', () => {
  const { device } = globalThis;
  return {
    shareAsync: async (uri, options) =>
      device.shared.push({ uri, ...options, content: device.files.get(uri) }),
  };
});

jest.mock('@react-native-community/netinfo', () => {
  const { device } = globalThis;
  return {
    configure: (settings) => (device.netInfoSettings = settings),
    addEventListener(listener) {
      listener({ isConnected: device.isOnline });
      return device.on('network', listener).remove;
    },
  };
});

jest.mock('expo-image-manipulator', () => require('./pictures').manipulatorOf(globalThis.device));

jest.mock('expo-image-picker', () => {
  const { device } = globalThis;
  const pickWith = (source) => async () => {
    device.pickedWith = source;
    return { assets: device.picked === undefined ? null : [{ uri: device.addFile(device.picked) }] };
  };
  return {
    launchImageLibraryAsync: pickWith('library'),
    launchCameraAsync: pickWith('camera'),
    requestCameraPermissionsAsync: async () => ({ granted: device.permissions.camera }),
  };
});

jest.mock('expo-document-picker', () => {
  const { device } = globalThis;
  return {
    getDocumentAsync: async () => ({
      assets: [{ uri: device.addFile(device.picked), size: Buffer.byteLength(device.picked) }],
    }),
  };
});

// The "PNG" is the text of the view that was captured.
jest.mock('react-native-view-shot', () => {
  const textOf = (node) => (typeof node === 'string' ? node : (node.children ?? []).map(textOf).join(''));
  return {
    async captureRef(view, { format }) {
      const { screen } = require('@testing-library/react-native');
      const [node] = screen.UNSAFE_root.findAll((candidate) => candidate.instance === view);
      return Buffer.from(`${format}: ${textOf(node)}`).toString('base64');
    },
  };
});

jest.mock('expo-media-library', () => {
  const { device } = globalThis;
  return {
    requestPermissionsAsync: async (writeOnly) => ({ granted: writeOnly && device.permissions.addPhotos }),
    Asset: { create: async (uri) => device.savedPhotos.push(device.files.get(uri)) },
  };
});

// The "PDF" is the HTML that was printed.
jest.mock('expo-print', () => {
  const { device } = globalThis;
  return { printToFileAsync: async ({ html }) => ({ uri: device.addFile(html) }) };
});

jest.mock('expo-location', () => {
  const { device } = globalThis;
  return {
    Accuracy: {},
    async requestForegroundPermissionsAsync() {
      device.wasAskedForLocation = true;
      return { granted: device.permissions.location };
    },
    getCurrentPositionAsync: async () => ({ coords: { latitude: 53.27, longitude: -9.05 } }),
  };
});

jest.mock('@bacons/apple-targets', () => {
  const { device } = globalThis;
  let written;
  return {
    ExtensionStorage: class {
      set = (_key, json) => (written = json);
      static reloadWidget = () => device.snapshots.push(JSON.parse(written));
    },
  };
});

jest.mock('@/services/billing', () => ({
  billing: require('@/services/localBilling').localBilling(globalThis.device.billing),
}));
