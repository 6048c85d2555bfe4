import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { latinDigits } from '@/domain/numbers';
import { type Moment, momentAtWallTime, momentIn, type Zone } from '@/domain/time';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
/** A clock time at the end of the text, with its half of the day and its offset if it has them. */
const CLOCK =
  /(?:^|,? at |[t ,]+)(\d{1,2})(?:[:.h](\d\d)(?::(\d\d)(?:[.,](\d+))?)?|(?= ?[ap]\.?m))(?: ?([ap])\.? ?m\.?)? ?(z|utc|gmt)?(?:([+-])(\d\d?)(?::?(\d\d))?)?$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const NAMED_MONTH =
  /^(?:(\d\d?)(?:st|nd|rd|th|\.)?[- ]([a-z]{3,})\.?|([a-z]{3,})\.? (\d\d?)(?:st|nd|rd|th)?),?[- ](\d{4}|\d\d)$/;
/** Days since 30 December 1899, as a spreadsheet saves a date whose cell has lost its format. */
const SERIAL_DAY = /^[3-6]\d{4}(?:[.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;
const UNIX_TIME = /^1\d{9}(\d{3})?$/;

function split(typed: string): { date: string; clock: RegExpExecArray | null } {
  const text = latinDigits(typed).toLowerCase().replace(/\s+/g, ' ').trim().replace(WEEKDAY, '');
  const clock = CLOCK.exec(text);
  return { date: clock ? text.slice(0, clock.index) : text, clock };
}

/** What a date like 03/06/2026 says about its file: the order that it must be in, or that it could be either. */
export function orderShownBy(typed: string): DateOrder | 'either' | undefined {
  // Most files start their dates with the year, and need no closer look.
  if (/^\d{4}/.test(typed)) return undefined;
  const [, first, mark, second] = YEAR_LAST.exec(split(typed).date) ?? [];
  if (first === undefined || Number(first) === Number(second)) return undefined;
  if (Number(first) > 12) return Number(second) > 12 ? undefined : 'dayFirst';
  if (Number(second) > 12) return 'monthFirst';
  // No region writes the month first with points.
  return mark === '.' ? 'dayFirst' : 'either';
}

function partsOf(date: string, order: DateOrder): (string | number | undefined)[] | undefined {
  let match = YEAR_FIRST.exec(date);
  if (match) return [match[1], match[2] ?? match[4], match[3] ?? match[5]];
  match = YEAR_LAST.exec(date);
  if (match) return order === 'dayFirst' ? [match[4], match[3], match[1]] : [match[4], match[1], match[3]];
  match = NAMED_MONTH.exec(date);
  const name = match?.[2] ?? match?.[3];
  return name
    ? [match?.[5], MONTHS.findIndex((month) => month.startsWith(name)) + 1, match?.[1] ?? match?.[4]]
    : undefined;
}

/** The day's start, as wall time. Undefined for a date that does not exist. */
function readDate(date: string, order: DateOrder): number | undefined {
  if (SERIAL_DAY.test(date)) {
    return Math.round(((Number(date.replace(',', '.')) - SERIAL_OF_1970) * millisecondsInDay) / 1000) * 1000;
  }
  const [year = NaN, month = NaN, day = NaN] = partsOf(date, order)?.map(Number) ?? [];
  const start = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  return start.getUTCMonth() === month - 1 && start.getUTCDate() === day ? start.getTime() : undefined;
}

function readTimeOfDay([, hours, minutes = '0', seconds = '0', fraction = '0', half]: RegExpExecArray):
  number | undefined {
  const hour = Number(hours);
  if (hour > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59) return undefined;
  return (
    (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * millisecondsInHour +
    Number(minutes) * millisecondsInMinute +
    Number(seconds + fraction.padEnd(3, '0').slice(0, 3))
  );
}

/**
 * Reads a date and time in its usual spellings. One with an offset keeps it. One in UTC, as other apps store
 * them, or with no zone, belongs to the device's zone. A date alone is put at noon.
 */
export function readMoment(
  typed: string,
  order: DateOrder,
  zone: Zone,
): { moment: Moment; hasTime: boolean } | undefined {
  const { date, clock } = split(typed);
  if (!clock && UNIX_TIME.test(date))
    return { moment: momentIn(zone, Number(date.padEnd(13, '0'))), hasTime: true };
  const start = readDate(date, order);
  if (start === undefined) return undefined;
  if (!clock) {
    const hasTime = start % millisecondsInDay !== 0;
    return { moment: momentAtWallTime(zone, hasTime ? start : start + 12 * millisecondsInHour), hasTime };
  }

  const timeOfDay = readTimeOfDay(clock);
  if (timeOfDay === undefined) return undefined;
  const wall = start + timeOfDay;
  const [utc, sign, hours, minutes = '0'] = clock.slice(6);
  if (sign === undefined)
    return { moment: utc ? momentIn(zone, wall) : momentAtWallTime(zone, wall), hasTime: true };
  const distance = Number(hours) * 60 + Number(minutes);
  if (distance > 14 * 60 || Number(minutes) > 59) return undefined;
  return { moment: momentAtWallTime(() => (sign === '-' ? 0 - distance : distance), wall), hasTime: true };
}
