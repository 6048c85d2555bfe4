import { Fault } from '@/domain/fault';
import type { Separators } from '@/domain/numbers';

import { type DateOrder, orderShownBy } from './dates';
import { cellOf, type Row, type Table } from './table';

/** How one file writes its dates and numbers. */
export interface Conventions {
  order: DateOrder;
  separators: Separators;
}

const TIME_ALONE = /^\d\d?(?:[:.h]\d\d(?::\d\d\S*)?)? ?(?:[ap]\.? ?m\.?)?(?: ?(?:z|[+-][\d:]+))?$/i;
const MIDNIGHT = /[T ]0?0:00(?::00)?$/;

/** A row's date and time, from one column or two. */
export function timeText(table: Table, row: Row): string {
  const date = cellOf(table, row, 'date');
  const time = cellOf(table, row, 'time');
  if (time === '' || date === '') return date || time;
  // A spreadsheet pads a date with midnight, and a column of full times may have a weekday or date beside it.
  if (TIME_ALONE.test(time))
    return /\d:\d\d/.test(date) && !MIDNIGHT.test(date) ? date : `${date.replace(MIDNIGHT, '')} ${time}`;
  return /\d[-/.]\d+[-/.]\d/.test(time) ? time : `${date} ${time}`;
}

/** One date that can only be read one way settles the order for the whole file. */
function dateOrder(table: Table): DateOrder {
  const firstShowing: Partial<Record<DateOrder | 'either', { row: number; text: string }>> = {};
  for (const row of table.rows) {
    const text = timeText(table, row);
    const shown = orderShownBy(text);
    if (shown) firstShowing[shown] ??= { row: row.number, text };
  }
  const { dayFirst, monthFirst, either } = firstShowing;
  if (dayFirst && monthFirst)
    throw new Fault('csvMixedDates', { row: dayFirst.row, otherRow: monthFirst.row });
  if (either && !dayFirst && !monthFirst) throw new Fault('csvAmbiguousDates', either);
  return monthFirst ? 'monthFirst' : 'dayFirst';
}

const NUMBER_COLUMNS = ['price', 'caffeine', 'size', 'latitude', 'longitude'] as const;
/** The last mark of a number, unless three digits follow it, which may as well be thousands. */
const DECIMAL_MARK = /\d([.,])(?:\d{1,2}|\d{4,})\D*$/;

function separatorsOf(table: Table): Separators {
  const marks = new Set<string | undefined>();
  for (const row of table.rows) {
    for (const column of NUMBER_COLUMNS) marks.add(DECIMAL_MARK.exec(cellOf(table, row, column))?.[1]);
  }
  if (marks.has(',') && !marks.has('.')) return { decimal: ',', group: '.' };
  if (!marks.has(',') && (marks.has('.') || table.delimiter === ',')) return { decimal: '.', group: ',' };
  // With neither known, a number such as 1,200 is refused as ambiguous.
  return { decimal: '', group: '' };
}

export const conventionsOf = (table: Table): Conventions => ({
  order: dateOrder(table),
  separators: separatorsOf(table),
});
