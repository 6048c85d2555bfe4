import type { Places } from './types';

/** A browser has no place search that stays on the device's own services. */
export const places: Places = { isAvailable: false, nearby: async () => [] };
