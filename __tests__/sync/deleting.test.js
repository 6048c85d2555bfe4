import { CSV_HEAD, csvLines } from '@/domain/csv/export';
import { planImport, readFile } from '@/domain/csv/import';
import { allRecords } from '@/domain/log';
import { planLink } from '@/domain/sync/link';
import { planErase, planPurge } from '@/domain/upkeep';

import { newPeer } from '../support/peer';
import { cup, cups, DAY } from '../support/records';
import {
  AT,
  clock,
  holdFiles,
  iCloud,
  letPass,
  notes,
  phone,
  PHOTO,
  photoOn,
  syncBoth,
  tablet,
} from '../support/twoPeers';

async function importInto(peer, csv) {
  const { value } = readFile(csv, { zone: () => 0, now: clock(), currency: 'EUR' }).next();
  await peer.commit((log, now) => planImport(log, value.drinks, now));
}

test('a device away for over 30 days keeps its own drinks and brings no deleted one back', async () => {
  await phone.add(cup(AT, { note: 'deleted', brandName: 'Secret Café' }));
  await syncBoth();
  await tablet.add(cup(AT, { note: 'logged while away' }));
  const [doomed] = phone.live();
  await phone.remove(doomed);
  letPass(31 * DAY);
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

  const fresh = await newPeer(iCloud, clock);
  await fresh.sync();
  await fresh.add(cup(AT));
  expect(fresh.live()).toMatchObject([{ receiptSerial: 61 }]);
});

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
