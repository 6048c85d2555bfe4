import { newICloud } from './iCloud';
import { picture } from './pictures';
import { memoryStore } from './memoryStore';
import { zoneNamed } from './zones';

const NEARBY = [
  { name: 'Harbour Kettle', address: '9 Dock Rd\nGalway', lat: 53.271, lng: -9.05, metres: 320 },
  { name: 'Corner Beans', address: '1 Quay St\nGalway', lat: 53.27, lng: -9.054, metres: 40 },
];

let files = 0;

/** All that outlives the app on one phone. The stand-ins in `setup.js` read and write it. */
export function newDevice({ timeZone = 'UTC', locale, calendar, entries, iCloud = newICloud() } = {}) {
  const listeners = {};
  const device = {
    log: memoryStore(entries),
    preferences: memoryStore(),
    /** By URI. */
    files: new Map(),
    documents: 'file:///container-1/Documents/',
    shared: [],
    haptics: 0,
    iCloud,
    /** Each snapshot that the widgets were given. */
    snapshots: [],
    savedPhotos: [],
    permissions: { camera: true, addPhotos: true, location: true },
    /** What the photo and file pickers give next. */
    picked: undefined,
    /** The cut-out's answer: a PNG, null, an error, or none. */
    cutOut: async () => device.addFile(picture({ width: 500, height: 600, isTransparent: true })),
    nearby: async () => NEARBY,
    billing: {},
    addFile(content) {
      const uri = `file:///cache/${++files}`;
      device.files.set(uri, content);
      return uri;
    },
    pictures: () => [...device.files.keys()].filter((uri) => uri.startsWith(`${device.documents}pictures/`)),
    isOnline: true,
    zone: zoneNamed(timeZone),
    locale: {
      languageTag: 'en-GB',
      languageScriptCode: 'Latn',
      languageCode: 'en',
      regionCode: 'GB',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
      currencyCode: 'EUR',
      ...locale,
    },
    calendar: { uses24hourClock: true, firstWeekday: 2, ...calendar },
    on(event, listener) {
      (listeners[event] ??= new Set()).add(listener);
      return { remove: () => listeners[event]?.delete(listener) };
    },
    emit: (event, value) => [...(listeners[event] ?? [])].forEach((listener) => listener(value)),
    flyTo(zoneName) {
      device.zone = zoneNamed(zoneName);
      device.emit('zone');
    },
    setOnline(isOnline) {
      device.isOnline = isOnline;
      device.emit('network', { isConnected: isOnline });
    },
  };
  return device;
}
