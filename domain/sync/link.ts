import type { Change } from '@/domain/change';
import { allRecords, type Log } from '@/domain/log';
import type { SyncLink } from '@/domain/schema';

export const planLink = ({ sync }: Log, fields: Partial<SyncLink>): Change => ({
  sync: { ...sync, ...fields },
});

/**
 * Forgets what iCloud was thought to hold, so that everything is pulled again and whatever is missing there
 * is sent. The device's own records stay as they are, so an emptied or switched account empties nothing.
 */
export function planStartOver(log: Log, fields?: Partial<SyncLink>): Change {
  return {
    drinks: allRecords(log)
      .filter((drink) => drink.inCloud)
      .map((before) => ({ before, after: { ...before, inCloud: undefined } })),
    settings: { ...log.settings, inCloud: undefined },
    shelf: { ...log.shelf, inCloud: undefined },
    ...planLink(log, { ...fields, token: undefined }),
  };
}
