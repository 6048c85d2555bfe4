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
