import { cloudSyncOf } from './iCloud';

/** Stand-ins for the Swift modules under `modules/`. */
export const nativeModulesOf = (device) => ({
  DeviceZone: {
    offsetMinutes: (instant) => device.zone(instant),
    addListener: (_event, listener) => device.on('zone', listener),
  },
  SubjectLift: { cutOut: (uri) => device.cutOut(uri) },
  NearbyPlaces: { search: () => device.nearby() },
  CloudSync: cloudSyncOf(device),
});
