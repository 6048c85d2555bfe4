import { memoryStore } from './memoryStore';
import { zoneNamed } from './zones';

/** All that outlives the app on one phone. The stand-ins in `setup.js` read and write it. */
export function newDevice({ timeZone = 'UTC', locale, calendar, entries } = {}) {
  const listeners = {};
  const device = {
    log: memoryStore(entries),
    preferences: memoryStore(),
    /** By URI. */
    files: new Map(),
    documents: 'file:///container-1/Documents/',
    shared: [],
    haptics: 0,
    isOnline: true,
    zone: zoneNamed(timeZone),
    locale: {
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
