import { Fault } from '@/domain/fault';

import { FORMAT_KEY, SUMMARY_KEY } from './keys';
import type { Disk, Entry } from './types';

/** Reads what it needs in one format and gives the entries that make it the next. */
export type Migration = (disk: Pick<Disk, 'read' | 'keys'>) => Promise<Entry[]>;

/** Step n takes format n to n + 1. A released format also keeps a fixture in `__tests__/fixtures`. */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT = MIGRATIONS.length + 1;

/** Brings stored data up to date, one transaction a step. Data of a newer format is refused, untouched. */
export async function migrate(disk: Disk, stored: number, steps = MIGRATIONS): Promise<void> {
  if (stored > steps.length + 1) throw new Fault('newerFormat');
  for (const [index, step] of steps.slice(stored - 1).entries()) {
    const [summary] = await disk.read([SUMMARY_KEY]);
    const entries: Entry[] = [...(await step(disk)), [FORMAT_KEY, String(stored + index + 1)]];
    if (!(await disk.write(entries, { [SUMMARY_KEY]: summary, [FORMAT_KEY]: String(stored + index) })))
      throw new Fault('busyElsewhere');
  }
}
