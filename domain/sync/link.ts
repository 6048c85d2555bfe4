import type { Change } from '@/domain/change';
import { allRecords, type Log } from '@/domain/log';
import type { Drink, SyncLink } from '@/domain/schema';
import { NO_PHOTO } from '@/domain/stickerPlans';

import type { Item } from './records';

export const planLink = ({ sync }: Log, fields: Partial<SyncLink>): Change => ({
  sync: { ...sync, ...fields },
});

/**
 * Forgets what iCloud was thought to hold, so that everything is pulled again and whatever is missing there
 * is sent. The device's own records stay as they are, so an emptied or switched account empties nothing.
 */
export function planStartOver(log: Log, fields?: Partial<SyncLink>): Change {
  const requeued = (drink: Drink): Drink =>
    // Pictures that never came may be gone from iCloud. Without them, the drink loses to any copy that has them.
    drink.awaitsPictures
      ? { ...drink, ...NO_PHOTO, upkeep: undefined, inCloud: undefined }
      : { ...drink, inCloud: undefined };
  return {
    drinks: allRecords(log)
      .filter((drink) => drink.inCloud)
      .map((before) => ({ before, after: requeued(before) })),
    settings: { ...log.settings, inCloud: undefined },
    shelf: { ...log.shelf, inCloud: undefined },
    ...planLink(log, { ...fields, token: undefined }),
  };
}

/** Joins an account. The device's bottles belong to no earlier generation of that account's, so they are kept. */
export function planJoin(log: Log, account: string, held: readonly Item[]): Change {
  const generation = held.find((item) => item.kind === 'shelf')?.shelf.generation ?? 0;
  return {
    ...planStartOver(log, { account, wasLinked: true }),
    shelf: { generation, sealedAt: log.shelf.sealedAt },
  };
}
