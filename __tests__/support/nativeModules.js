/** Stand-ins for the Swift modules under `modules/`. */
export const nativeModulesOf = (device) => ({
  DeviceZone: {
    offsetMinutes: (instant) => device.zone(instant),
    addListener: (_event, listener) => device.on('zone', listener),
  },
});
