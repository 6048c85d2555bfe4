import * as fc from 'fast-check';

import { bottleIndexOf, fillingIndex } from '@/domain/bottles';
import { brandNameOf } from '@/domain/brands';
import { allRecords, groupBy } from '@/domain/log';
import { planSettings } from '@/domain/plans';
import { unsentItems } from '@/domain/sync/records';
import { planErase, planPurge, planRecount } from '@/domain/upkeep';

import { newICloud } from '../support/iCloud';
import { newPeer } from '../support/peer';
import { cups, DAY, HOUR } from '../support/records';

const on = fc.nat(2);
const pick = fc.nat();
const details = fc.record({
  at: fc.constantFrom('2026-11-30T23:30-08:00', '2026-12-15T08:00Z', '2027-01-02T08:00+05:30'),
  caffeineMg: fc.nat(300),
  brandName: fc.constantFrom(undefined, 'Harbour', 'HARBOUR', 'harbour', 'Leaf'),
});
const step = (weight, kind, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), on, ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step(6, 'add', { details, count: fc.constantFrom(1, 1, 2, 30) }),
    step(4, 'edit', { details, pick }),
    step(4, 'delete', { pick }),
    step(1, 'limit', { limit: fc.integer({ min: 1, max: 1000 }) }),
    step(6, 'sync'),
    step(2, 'syncTogether'),
    step(3, 'crashInSync', { afterCalls: fc.nat(8), isAnswerLost: fc.boolean() }),
    step(1, 'outage'),
    step(1, 'fiveWeeks'),
    step(1, 'erase', { pick }),
  ),
  { minLength: 5, maxLength: 40, size: 'max' },
);
const skews = fc.array(fc.constantFrom(0, 0, -3 * HOUR, 2 * DAY, -40 * DAY), { minLength: 2, maxLength: 3 });

/** What must be the same on every device. */
const shared = ({ log, live }) => ({
  drinks: live().map((drink) => ({ ...drink, brand: brandNameOf(log.brands, drink) })),
  settings: log.settings,
  shelf: log.shelf,
  fillingCount: log.summary.fillingCount,
});

async function play(offsets, script) {
  const iCloud = Object.assign(newICloud(), { pageSize: 17 });
  let time = Date.parse('2027-01-06T14:22Z');
  const peers = [];
  for (const skew of offsets) peers.push(await newPeer(iCloud, () => time + skew));
  // Each drink's latest version by the user, which is the one that must win.
  const latest = new Map();
  let erasedAt = 0;
  function noteVersions(change) {
    for (const { after } of change?.drinks ?? []) {
      const known = latest.get(after?.id);
      if (!after || after.updatedAt < known?.updatedAt) continue;
      const outcomes = known?.updatedAt === after.updatedAt ? known.outcomes : [];
      latest.set(after.id, {
        updatedAt: after.updatedAt,
        createdAt: after.createdAt,
        outcomes: [...outcomes, after.deleted ? 'deleted' : after.caffeineMg],
      });
    }
  }
  const trySync = (peer) =>
    peer.sync().catch((error) => expect(error.message).toMatch(/CloudKit|closed|keep changing/));

  for (const action of script) {
    time += 1000;
    const peer = peers[action.on % peers.length];
    const target = peer.live()[action.pick % peer.live().length];
    const { at, ...fields } = action.details ?? {};
    if (action.kind === 'add') noteVersions(await peer.add(cups(action.count, at, fields)));
    if (action.kind === 'edit' && target)
      noteVersions(await peer.edit(target, { ...fields, consumedAt: Date.parse(at) }));
    if (action.kind === 'delete' && target) noteVersions(await peer.remove(target));
    if (action.kind === 'limit')
      await peer.commit((log, now) => planSettings(log, { dailyLimitMg: action.limit }, now));
    if (action.kind === 'erase' && peer.log.sync.wasLinked) {
      noteVersions(await peer.commit((log, now) => planErase(log, now, 'EUR')));
      erasedAt = Math.max(erasedAt, peer.log.sync.erasedAt);
    }
    if (action.kind === 'sync') await trySync(peer);
    if (action.kind === 'syncTogether') await Promise.all(peers.map(trySync));
    if (action.kind === 'outage') peer.device.isOnline = !peer.device.isOnline;
    if (action.kind === 'fiveWeeks') {
      time += 35 * DAY;
      for (const each of peers) await each.commit(planPurge);
    }
    if (action.kind === 'crashInSync') {
      let calls = 0;
      const hook = action.isAnswerLost ? 'afterCloudCall' : 'beforeCloudCall';
      peer.device[hook] = () => calls++ >= action.afterCalls && Promise.reject(new Error('closed'));
      await trySync(peer);
      peer.device[hook] = undefined;
      await peer.restart();
    }
  }

  for (const peer of peers) peer.device.isOnline = true;
  for (let round = 0; round < 4; round++) for (const peer of peers) await peer.sync();
  // Delete all also takes the drinks from before it that its device had not heard of.
  for (const version of latest.values()) if (version.createdAt <= erasedAt) version.outcomes.push('deleted');
  return { peers, latest };
}

test('two or three devices always converge, and lose and revive nothing', async () => {
  await fc.assert(
    fc.asyncProperty(skews, steps, async (offsets, script) => {
      const { peers, latest } = await play(offsets, script);
      for (const peer of peers) {
        await peer.restart();
        expect(shared(peer)).toEqual(shared(peers[0]));
        expect([unsentItems(peer.log, 1), planRecount(peer.log)]).toEqual([[], undefined]);
        expect(new Set(allRecords(peer.log).map((drink) => drink.id)).size).toBe(allRecords(peer.log).length);
      }

      const [{ log, live }] = peers;
      const drinks = new Map(live().map((drink) => [drink.id, drink]));
      for (const [id, { outcomes }] of latest)
        expect(outcomes).toContain(drinks.get(id)?.caffeineMg ?? 'deleted');
      expect(new Set(live().map((drink) => drink.receiptSerial)).size).toBe(drinks.size);
      for (const drink of live())
        expect(drink.brandId === undefined || log.brands.has(drink.brandId)).toBe(true);
      for (const [index, held] of groupBy(live(), (drink) => bottleIndexOf(drink.bottleId))) {
        expect(index).toBeLessThanOrEqual(fillingIndex(log.shelf));
        expect(held.length).toBeLessThanOrEqual(index === fillingIndex(log.shelf) ? 49 : 50);
      }
    }),
    { seed: Number(process.env.SEED ?? 6), numRuns: Number(process.env.RUNS ?? 120) },
  );
});
