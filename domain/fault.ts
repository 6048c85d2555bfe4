export type FaultCode = 'drinkGone' | 'newerFormat' | 'historyUnreadable' | 'busyElsewhere' | 'noProducts';

/** A failure that the app can put in its own words: each code has a text under `fault` in the locale. */
export class Fault extends Error {
  constructor(readonly code: FaultCode) {
    super(code);
  }
}
