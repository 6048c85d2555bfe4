import { filesOf } from '@/domain/pictures';
import type { Drink } from '@/domain/schema';
import type { FindRecord } from '@/domain/sync/drinkIndex';
import {
  decodeItem,
  drinkRecordName,
  drinksAwaitingPictures,
  type Item,
  PICTURE_SLOTS,
  picturePathsOf,
} from '@/domain/sync/records';
import { statusAfter } from '@/domain/sync/status';
import type { OutgoingRecord, PictureFiles } from '@/services/types';

import type { SyncPorts } from './engine';

/** The files that go with a record: only those in which it differs from what iCloud holds. */
export async function changedFiles(
  pictures: PictureFiles,
  item: Item,
  held: Item | undefined,
): Promise<OutgoingRecord['files']> {
  const [ours, theirs] = [picturePathsOf(item), picturePathsOf(held)];
  const files: OutgoingRecord['files'] = {};
  for (const slot of PICTURE_SLOTS) {
    const path = ours[slot];
    if (path !== theirs[slot]) files[slot] = (path && (await pictures.uriOf(path))) ?? '';
  }
  return files;
}

async function fetchOne(
  { cloud, pictures, log, commit }: SyncPorts,
  find: FindRecord,
  drink: Drink,
): Promise<void> {
  const held = await cloud.download(drinkRecordName(drink.id));
  const paths = picturePathsOf(held && decodeItem(held.payload));
  const wanted = filesOf(drink);
  // If the drink has changed in iCloud since, the next pull brings that and asks again.
  if (!wanted.every((path) => Object.values(paths).includes(path))) return;

  for (const slot of PICTURE_SLOTS) {
    const [uri, path] = [held?.files[slot], paths[slot]];
    if (uri && path && wanted.includes(path)) await pictures.keep(uri, path);
  }
  await commit((current) => {
    const before = find(current, drink.id);
    const hasThem = before?.awaitsPictures && filesOf(before).every((path) => wanted.includes(path));
    return hasThem ? { drinks: [{ before, after: { ...before, awaitsPictures: undefined } }] } : undefined;
  });
  // The user may have deleted the drink or its photo meanwhile.
  const needed = filesOf(find(await log(), drink.id));
  await pictures.remove(wanted.filter((path) => !needed.includes(path)));
}

/** Fetches the pictures of drinks that came from other devices. One that fails holds up none of the others. */
export async function fetchPictures(ports: SyncPorts, find: FindRecord): Promise<void> {
  const failures: unknown[] = [];
  for (const drink of drinksAwaitingPictures(await ports.log())) {
    if (!(await ports.log()).sync.isEnabled) return;
    await fetchOne(ports, find, drink).catch((error: unknown) => {
      if (statusAfter(error) !== 'error') throw error;
      failures.push(error);
    });
  }
  if (failures.length > 0) throw failures[0];
}
