import { bottleIndexOf } from '@/domain/bottles';
import { CSV_HEAD, csvLines } from '@/domain/csv/export';
import { planImport, readFile } from '@/domain/csv/import';
import { allRecords } from '@/domain/log';
import { withThumbnail } from '@/domain/pictures';
import { maintained, planSettings } from '@/domain/plans';
import { planLink } from '@/domain/sync/link';
import { afterFailure, CloudError } from '@/domain/sync/status';
import { planErase, planPurge } from '@/domain/upkeep';

import { newICloud } from '../support/iCloud';
import { newPeer } from '../support/peer';
import { cup, cups, DAY } from '../support/records';

const AT = '2027-01-06T08:00Z';
let time;
let iCloud;
let phone;
let tablet;

beforeEach(async () => {
  time = Date.parse('2027-01-06T14:22Z');
  iCloud = newICloud();
  [phone, tablet] = [await newPeer(iCloud, () => ++time), await newPeer(iCloud, () => ++time)];
});

async function syncBoth() {
  for (const peer of [phone, tablet, phone, tablet]) await peer.sync();
}
const notes = (peer) => peer.live().map((drink) => drink.note);

test('in a clash, the later drink takes a new serial and moves on to the next bottle', async () => {
  await phone.add(cups(49, AT));
  await syncBoth();
  await phone.add(cup(AT, { note: 'earlier' }));
  await tablet.add(cup(AT, { note: 'later' }));
  await tablet.sync();
  await syncBoth();
  const last = phone
    .live()
    .slice(-2)
    .map((drink) => [drink.note, drink.receiptSerial, bottleIndexOf(drink.bottleId)]);
  expect(last).toEqual([
    ['earlier', 50, 1],
    ['later', 51, 2],
  ]);
});

test('a new device’s defaults never overwrite a chosen limit', async () => {
  await phone.commit((log, now) => planSettings(log, { dailyLimitMg: 250 }, now));
  await tablet.commit((log, now) => planSettings(log, { dailyLimitMg: 400, currency: 'EUR' }, now));
  await tablet.sync();
  await syncBoth();
  expect([phone, tablet].map(({ log }) => log.settings.dailyLimitMg)).toEqual([250, 250]);
});

test('the app’s own upkeep never outranks an edit by the user', async () => {
  await phone.add(cup(AT));
  await syncBoth();
  await tablet.edit(tablet.live()[0], { note: 'mine' });
  await phone.commit(() => ({
    drinks: phone
      .live()
      .map((before) => ({ before, after: maintained(before, { stickerState: 'fallback' }) })),
  }));
  await syncBoth();
  expect(notes(phone)).toEqual(['mine']);
});

test('a device away for over 30 days keeps its own drinks and brings no deleted one back', async () => {
  await phone.add(cup(AT, { note: 'deleted', brandName: 'Secret Café' }));
  await syncBoth();
  await tablet.add(cup(AT, { note: 'logged while away' }));
  const [doomed] = phone.live();
  await phone.remove(doomed);
  time += 31 * DAY;
  await phone.commit(planPurge);
  expect(allRecords(phone.log)).toHaveLength(1);
  await phone.sync();
  await phone.commit(planPurge);
  expect(allRecords(phone.log)).toEqual([]);

  await syncBoth();
  expect([notes(phone), notes(tablet)]).toEqual([['logged while away'], ['logged while away']]);
  const kept = JSON.parse(iCloud.records().get(`drink-${doomed.id}`).payload);
  expect(Object.keys(kept)).toEqual(['format', 'kind', 'id', 'updatedAt', 'receiptSerial']);
});

test('Delete all reaches the other device and iCloud, and keeps the serial counter', async () => {
  await phone.add(cups(60, AT, { brandName: 'Harbour' }));
  await syncBoth();
  await phone.commit((log, now) => planErase(log, now, 'EUR'));
  await syncBoth();
  expect([tablet.live(), tablet.log.brands.size, tablet.log.shelf.sealedAt]).toEqual([[], 0, []]);
  expect(JSON.stringify([...iCloud.records().values()])).not.toContain('Harbour');

  const fresh = await newPeer(iCloud, () => ++time);
  await fresh.sync();
  await fresh.add(cup(AT));
  expect(fresh.live()).toMatchObject([{ receiptSerial: 61 }]);
});

test.each([
  ['is emptied by the user', () => iCloud.empty(), 'cloudEmptied'],
  ['is another one', () => (iCloud.account = 'user-2'), 'accountChanged'],
])(
  'when the account %s, the device keeps all and sends nothing until sync is turned on again',
  async (_name, change, reason) => {
    await phone.add(cups(3, AT));
    await phone.sync();
    change();
    await phone.sync();
    expect([phone.live().length, iCloud.records().size]).toEqual([3, 0]);
    expect(phone.log.sync).toMatchObject({ isEnabled: false, pausedFor: reason });

    await phone.enable();
    await syncBoth();
    expect(tablet.live()).toHaveLength(3);
  },
);

test('a zone that was lost is filled again, by each device with what it has', async () => {
  await phone.add(cup(AT, { note: 'both' }));
  await syncBoth();
  await tablet.add(cup(AT, { note: 'only sent' }));
  await tablet.sync();
  iCloud.empty('zoneNotFound');
  await syncBoth();
  await phone.sync();
  expect(notes(phone)).toEqual(['both', 'only sent']);
});

test('a request that is too large is halved', async () => {
  iCloud.mostPerRequest = 30;
  await phone.add(cups(230, AT));
  await syncBoth();
  expect(tablet.live()).toHaveLength(230);
});

test('a write over a version that came in meanwhile is rejected, and the newer one wins', async () => {
  await phone.add(cup(AT));
  await syncBoth();
  await phone.edit(phone.live()[0], { note: 'older' });
  await tablet.edit(tablet.live()[0], { note: 'newer' });
  phone.device.beforeCloudCall = (name) => name === 'push' && tablet.sync();
  await phone.sync();
  expect(notes(phone)).toEqual(['newer']);
});

test('an edit made while its record is on the way stays queued', async () => {
  await phone.sync();
  await phone.add(cup(AT));
  phone.device.afterCloudCall = async (name) => {
    if (name !== 'push') return;
    phone.device.afterCloudCall = undefined;
    await phone.edit(phone.live()[0], { note: 'meanwhile' });
  };
  await phone.sync();
  await tablet.sync();
  expect(notes(tablet)).toEqual(['meanwhile']);
});

test('pictures travel once, are not sent again with an edit, and leave iCloud with their drink', async () => {
  const paths = ['pictures/a.jpg', 'pictures/a-small.jpg', 'pictures/b.png', 'pictures/b-small.png'];
  for (const path of paths) phone.device.files.set(path, `bytes of ${path}`);
  await phone.add(cup(AT, { photoPath: paths[0], stickerPath: paths[2], stickerState: 'done' }));
  await syncBoth();
  expect(paths.map((path) => tablet.device.files.get(path))).toEqual(paths.map((path) => `bytes of ${path}`));
  expect(tablet.live()[0].awaitsPictures).toBeUndefined();

  await tablet.edit(tablet.live()[0], { note: 'edited' });
  await syncBoth();
  expect([iCloud.uploads, iCloud.calls.filter((name) => name === 'download').length]).toEqual([4, 1]);
  await tablet.remove(tablet.live()[0]);
  await syncBoth();
  expect(JSON.stringify([...iCloud.records().values()])).not.toContain('bytes of');
});

test('a sync with nothing new makes two calls and writes nothing', async () => {
  await phone.add(cups(300, AT));
  await syncBoth();
  iCloud.calls.length = 0;
  phone.device.log.failWrites();
  await phone.sync();
  expect(iCloud.calls).toEqual(['status', 'pull']);
});

test('a record of a newer format stops sync, and overwrites nothing', async () => {
  await phone.add(cup(AT));
  await phone.sync();
  const record = [...iCloud.records().values()].at(-1);
  record.payload = '{"format":2,"kind":"drink"}';
  await phone.edit(phone.live()[0], { note: 'from the old version' });
  await expect(phone.sync()).rejects.toThrow('newerCloudFormat');
  expect(iCloud.records().get(record.name).payload).toContain('"format":2');
});

test.each([
  ['networkFailure', undefined, 3, 'offline', 0],
  ['notAuthenticated', undefined, 3, 'noAccount', 0],
  ['requestRateLimited', 90, 1, 'syncing', 90_000],
  ['zoneBusy', undefined, 3, 'syncing', 20_000],
  ['quotaExceeded', undefined, 30, 'error', 900_000],
])('%s gives its status and wait', (code, retryAfter, inARow, status, waitMs) => {
  expect(afterFailure(new CloudError(code, '', retryAfter), inARow)).toEqual({ status, waitMs });
});

const PHOTO = { photoPath: 'pictures/a.jpg', stickerState: 'none' };
const OTHER_PHOTO = { photoPath: 'pictures/b.jpg', stickerState: 'none' };

function holdFiles(peer, { photoPath }) {
  for (const path of withThumbnail(photoPath)) peer.device.files.set(path, `bytes of ${path}`);
}
const photoOn = (peer) => peer.device.files.get(peer.live()[0].photoPath);

async function importInto(peer, csv) {
  const { value } = readFile(csv, { zone: () => 0, now: time, currency: 'EUR' }).next();
  await peer.commit((log, now) => planImport(log, value.drinks, now));
}

/** The tablet gets the record, and the connection drops before its pictures. */
async function pullWithoutPictures() {
  iCloud.fail = (name) => name === 'download' && { code: 'networkFailure' };
  await expect(tablet.sync()).rejects.toThrow('networkFailure');
  iCloud.fail = undefined;
}

test('an imported copy never overwrites the drink in iCloud, with its photo and later edits', async () => {
  holdFiles(phone, PHOTO);
  await phone.add(cup(AT, PHOTO));
  const csv = CSV_HEAD + csvLines(phone.log.brands, phone.live());
  await phone.edit(phone.live()[0], { note: 'after the export' });
  await importInto(tablet, csv);
  await tablet.sync();
  await syncBoth();
  expect([notes(phone), notes(tablet), photoOn(tablet)]).toEqual([
    ['after the export'],
    ['after the export'],
    'bytes of pictures/a.jpg',
  ]);
});

test('an export restores the log after Delete all, also on a device that has no tombstones', async () => {
  await phone.add(cup(AT, { note: 'restored' }));
  const csv = CSV_HEAD + csvLines(phone.log.brands, phone.live());
  await phone.sync();
  await phone.commit((log, now) => planErase(log, now, 'EUR'));
  await phone.sync();
  await importInto(tablet, csv);
  await syncBoth();
  expect([notes(phone), notes(tablet)]).toEqual([['restored'], ['restored']]);
});

test('Delete all takes drinks that the device had not pulled, and spares later ones', async () => {
  await syncBoth();
  await phone.add(cup(AT, { note: 'before' }));
  await tablet.commit((log, now) => planErase(log, now, 'EUR'));
  await phone.add(cup(AT, { note: 'after' }));
  await syncBoth();
  expect([notes(phone), notes(tablet)]).toEqual([['after'], ['after']]);
});

test('Delete all with sync off empties that device alone, and turning sync on fills it again', async () => {
  await phone.add(cups(55, AT));
  await syncBoth();
  await tablet.commit((log) => planLink(log, { isEnabled: false }));
  await tablet.commit((log, now) => planErase(log, now, 'EUR'));
  expect(allRecords(tablet.log)).toEqual([]);
  await tablet.enable();
  await syncBoth();
  expect([phone.live().length, tablet.live().length, tablet.log.summary.fillingCount]).toEqual([55, 55, 5]);
});

test('a device that joins an account that was once emptied keeps its bottles', async () => {
  await phone.sync();
  await phone.commit((log, now) => planErase(log, now, 'EUR'));
  await phone.sync();
  await tablet.add(cups(70, AT));
  const { sealedAt } = tablet.log.shelf;
  await syncBoth();
  expect([phone.log.shelf.sealedAt, phone.log.summary.fillingCount]).toEqual([sealedAt, 20]);
});

test('an account that changes in mid-sync is sent nothing', async () => {
  await phone.sync();
  await phone.add(cup(AT));
  phone.device.afterCloudCall = (name) => name === 'pull' && (iCloud.account = 'user-2');
  await phone.sync();
  expect([iCloud.records().size, phone.log.sync.pausedFor]).toEqual([0, 'accountChanged']);
});

test.each(['drinks/', 'brands/'])('what a damaged %s key held comes back from iCloud', async (prefix) => {
  await phone.add(cups(5, AT, { brandName: 'Harbour' }));
  await syncBoth();
  const { data } = phone.device.log;
  data.set(
    [...data.keys()].find((key) => key.startsWith(prefix)),
    '[{',
  );
  await phone.restart();
  await phone.sync();
  expect([phone.live().length, [...phone.log.brands.values()][0].name]).toEqual([5, 'Harbour']);
});

test('a photo survives a lost zone that a device without it fills first', async () => {
  holdFiles(phone, PHOTO);
  await phone.add(cup(AT, PHOTO));
  await phone.sync();
  await pullWithoutPictures();
  iCloud.empty('zoneNotFound');
  await tablet.sync();
  await syncBoth();
  expect([photoOn(phone), photoOn(tablet)]).toEqual(['bytes of pictures/a.jpg', 'bytes of pictures/a.jpg']);
});

test('a new photo survives a later edit on a device that never had the old one', async () => {
  for (const photo of [PHOTO, OTHER_PHOTO]) holdFiles(phone, photo);
  await phone.add(cup(AT, PHOTO));
  await phone.sync();
  await pullWithoutPictures();
  await phone.edit(phone.live()[0], OTHER_PHOTO);
  await phone.sync();
  await tablet.edit(tablet.live()[0], { note: 'later' });
  await syncBoth();
  await phone.sync();
  expect([notes(phone), photoOn(phone), photoOn(tablet)]).toEqual([
    ['later'],
    'bytes of pictures/b.jpg',
    'bytes of pictures/b.jpg',
  ]);
});

test('neither a picture that fails nor a full iCloud holds up the other pictures', async () => {
  for (const photo of [PHOTO, OTHER_PHOTO]) holdFiles(phone, photo);
  await phone.add(cup(AT, PHOTO), cup(AT, OTHER_PHOTO));
  await phone.sync();
  await tablet.add(cup(AT));
  let downloads = 0;
  iCloud.fail = (name) =>
    (name === 'push' && { code: 'quotaExceeded' }) ||
    (name === 'download' && ++downloads === 1 && { code: 'other' });
  await expect(tablet.sync()).rejects.toThrow('CloudKit');
  expect(tablet.device.files.get(OTHER_PHOTO.photoPath)).toBe('bytes of pictures/b.jpg');
});
