import { parse } from 'papaparse';

import { IMPORT_LIMITS } from '@/constants/limits';
import { Fault } from '@/domain/fault';

import { type Column, type Layout, layoutOf } from './columns';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  layout: Layout;
  delimiter: string;
  rows: Row[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** Titles, blank rows and a `sep=` line may stand above the header, within this much of the file. */
const HEAD = { rows: 50, characters: 64_000 };

export function cellOf({ layout }: Table, { cells }: Row, column: Column): string {
  const position = layout.positions[column];
  return position === undefined ? '' : (cells[position]?.trim() ?? '');
}

/** The header is the first row that names a time and the caffeine, by whichever delimiter makes it do so. */
function findHeader(text: string) {
  const head = text.slice(0, HEAD.characters);
  // Splitting at \n serves for \r\n too, and for a file that mixes them: cells are trimmed.
  const newline = parse(head, { preview: 1 }).meta.linebreak === '\r' ? ('\r' as const) : ('\n' as const);
  for (const delimiter of DELIMITERS) {
    for (const [index, cells] of parse<string[]>(head, {
      delimiter,
      newline,
      preview: HEAD.rows,
    }).data.entries()) {
      const layout = layoutOf(cells);
      if (layout) return { layout, delimiter, newline, headerNumber: index + 1 };
    }
  }
  throw new Fault('csvNoHeader');
}

/** Splits a file into rows under its header. It throws a `Fault` for a file that cannot be read as a whole. */
export function readTable(text: string): Table {
  if (text.trim() === '') throw new Fault('csvEmpty');
  const { layout, delimiter, newline, headerNumber } = findHeader(text);
  if (layout.repeated !== undefined) throw new Fault('csvRepeatedHeader', { text: layout.repeated });

  const rows: Row[] = [];
  let number = 0;
  parse<string[]>(text, {
    delimiter,
    newline,
    step({ data: cells, errors }) {
      if (++number <= headerNumber || cells.every((cell) => cell.trim() === '')) return;
      // An open quote swallows the rows after it, so nothing past it can be trusted.
      if (errors.length > 0) throw new Fault('csvOpenQuote', { row: number });
      if (rows.push({ number, cells }) > IMPORT_LIMITS.rows) throw new Fault('csvTooManyRows');
    },
  });
  if (rows.length === 0) throw new Fault('csvEmpty');
  return { layout, delimiter, rows };
}
