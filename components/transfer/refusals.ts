import type { Format } from '@/components/format/format';
import type { Refusal } from '@/domain/csv/rows';

const ROWS_NAMED = 8;
const LONGEST_QUOTE = 40;

function reasonText(format: Format, { fault }: Refusal): string {
  switch (fault.code) {
    case 'extraCells':
    case 'noCaffeine':
    case 'unreadableDate':
    case 'coordinate':
    case 'repeatedId':
      return format.t(`transfer.reason.${fault.code}`);
    default:
      return format.fault(fault) ?? '';
  }
}

/** One line for each column and reason, which names its first rows and quotes the first one's cell. */
export function refusalLines(format: Format, refusals: readonly Refusal[]): string[] {
  const { t } = format;
  const groups = new Map<string, { first: Refusal; rows: number[] }>();
  for (const refusal of refusals) {
    const key = `${refusal.column}/${refusal.fault.code}`;
    const group = groups.get(key) ?? { first: refusal, rows: [] };
    groups.set(key, group);
    group.rows.push(refusal.row);
  }
  return Array.from(groups.values(), ({ first, rows }) => {
    const named = t('transfer.rows', { count: rows.length, rows: rows.slice(0, ROWS_NAMED).join(', ') });
    const where =
      rows.length > ROWS_NAMED
        ? t('transfer.andMore', { rows: named, more: rows.length - ROWS_NAMED })
        : named;
    const reason = reasonText(format, first);
    if (first.column === undefined) return `${where}: ${reason}`;
    return t('transfer.refusedCell', {
      where,
      column: first.column,
      text: first.text?.slice(0, LONGEST_QUOTE) ?? '',
      reason,
    });
  });
}
