import type { Month } from '@/domain/time';

export const FORMAT_KEY = 'format';
export const SUMMARY_KEY = 'summary';
export const SETTINGS_KEY = 'settings';

export const DRINKS = 'drinks/';
export const BRANDS = 'brands/';
export const BOTTLES = 'bottles/';
export const DAMAGED = 'damaged/';

export const monthKey = (month: Month): string => DRINKS + month;
export const bottleKey = (index: number): string => BOTTLES + index;

/** Brands are spread over sixteen keys by the first digit of the id, so a new one rewrites few others. */
export const brandKey = (id: string): string => BRANDS + id.charAt(0);
export const BRAND_KEYS = Array.from('0123456789abcdef', brandKey);

export const damagedKey = (key: string, now: number): string => `${DAMAGED}${now}/${key}`;
