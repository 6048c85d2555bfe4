import type { Change } from '@/domain/change';
import type { Log } from '@/domain/log';
import { drinkIndex } from '@/domain/sync/drinkIndex';
import { planJoin, planLink, planStartOver } from '@/domain/sync/link';
import { planMerge } from '@/domain/sync/merge';
import { decodeItem, encodeItem, type Item, recordNameOf, unsentItems } from '@/domain/sync/records';
import { planRepair } from '@/domain/sync/repair';
import { cloudCodeOf, CloudError } from '@/domain/sync/status';
import type { Cloud, CloudRecord, PictureFiles } from '@/services/types';
import type { Plan } from '@/storage/ledger';

import { changedFiles, fetchPictures } from './pictures';

export interface SyncPorts {
  cloud: Cloud;
  pictures: PictureFiles;
  /** The log, with its whole history. */
  log(): Promise<Log>;
  commit(plan: Plan): Promise<Change | undefined>;
}

/** Half of CloudKit's limit of 400 items a request. */
const BATCH_SIZE = 200;
/** A run that others keep interrupting gives way, and the next one goes on. */
const MOST_ROUNDS = 8;
/** The next round reads these records again, and so mends them. */
const MENDS_ITSELF = ['serverRecordChanged', 'unknownItem', 'batchRequestFailed'];

const itemsOf = (records: readonly CloudRecord[]): Item[] =>
  records.flatMap(({ payload }) => decodeItem(payload) ?? []);

/**
 * Brings one device and iCloud into line. Each step is on disk before the next begins, so a run may stop
 * anywhere and the next one goes on from there.
 */
export class SyncEngine {
  private readonly find = drinkIndex();
  private batchSize = BATCH_SIZE;

  constructor(private readonly ports: SyncPorts) {}

  /** Resolves when nothing is left to send or fetch, or sync has been turned off. */
  async run(): Promise<void> {
    for (let round = 0; round < MOST_ROUNDS; round++) {
      try {
        if (!(await this.maySync())) return;
        await this.pull();
        if (await this.push()) continue;
        return await fetchPictures(this.ports, this.find);
      } catch (error) {
        await this.recoverFrom(error);
      }
    }
    throw new CloudError('serverRecordChanged', 'Other devices keep changing the log.');
  }

  /** Nothing goes to an account that the user has not turned sync on for. */
  private async maySync(): Promise<boolean> {
    const { cloud, commit, log: read } = this.ports;
    if (!(await read()).sync.isEnabled) return false;
    const { account } = await cloud.status();
    const linked = (await read()).sync.account;
    if (linked === undefined) {
      await cloud.createZone();
      const held = itemsOf(await cloud.read(['shelf']));
      await commit((log) => (log.sync.isEnabled ? planJoin(log, account, held) : undefined));
    } else if (linked !== account) await this.pause('accountChanged');
    return (await read()).sync.isEnabled;
  }

  private async pause(pausedFor: 'accountChanged' | 'cloudEmptied'): Promise<void> {
    await this.ports.commit((log) => planStartOver(log, { isEnabled: false, account: undefined, pausedFor }));
  }

  private async recoverFrom(error: unknown): Promise<void> {
    const code = cloudCodeOf(error);
    if (code === 'userDeletedZone') return this.pause('cloudEmptied');
    if (code === 'limitExceeded' && this.batchSize > 1) {
      this.batchSize = Math.ceil(this.batchSize / 2);
      return;
    }
    // A full iCloud takes nothing more, but still gives.
    if (code === 'quotaExceeded') await fetchPictures(this.ports, this.find);
    if (code !== 'zoneNotFound' && code !== 'changeTokenExpired') throw error;
    // Another account looks the same as a lost zone.
    if (!(await this.maySync())) return;
    await this.ports.commit((log) => planStartOver(log));
    if (code === 'zoneNotFound') await this.ports.cloud.createZone();
  }

  private async pull(): Promise<void> {
    const { cloud, commit } = this.ports;
    for (let hasMore = true; hasMore;) {
      const since = (await this.ports.log()).sync.token;
      const page = await cloud.pull(since);
      const items = itemsOf(page.records);
      // The token is stored with the page that it ends. An empty page is not worth a write.
      if (page.records.length > 0 || page.hasMore || since === undefined) {
        await commit((log) => {
          // The data may have been deleted, or found damaged, while the page was on its way.
          if (!log.sync.wasLinked || log.sync.token !== since) return undefined;
          const merged = planMerge(log, items, this.find);
          return { ...merged, ...planLink(log, { ...merged?.sync, token: page.token }) };
        });
      }
      const { sync } = await this.ports.log();
      if (!sync.isEnabled) return;
      hasMore = page.hasMore || (sync.token !== since && sync.token !== page.token);
    }
    await commit(planRepair);
  }

  /** Sends the queue, a batch at a time. Gives true if it met changes that call for another pull first. */
  private async push(): Promise<boolean> {
    const { cloud, commit, pictures } = this.ports;
    const merge = (items: Item[]) =>
      commit((log) => (log.sync.wasLinked ? planMerge(log, items, this.find) : undefined));
    for (;;) {
      const log = await this.ports.log();
      const batch = log.sync.isEnabled ? unsentItems(log, this.batchSize) : [];
      if (batch.length === 0) return false;

      const held = await cloud.read(batch.map(recordNameOf));
      if (await merge(itemsOf(held))) return true;

      const heldByName = new Map(held.map((record) => [record.name, record]));
      const outgoing = batch.map(async (item) => {
        const name = recordNameOf(item);
        const current = heldByName.get(name);
        const files = await changedFiles(pictures, item, current && decodeItem(current.payload));
        return { name, payload: encodeItem(item), files, ...(current && { tag: current.tag }) };
      });
      const failures = await cloud.push(await Promise.all(outgoing));
      await merge(batch.filter((item) => !failures.has(recordNameOf(item))));

      const lasting = [...failures.values()].find(({ code }) => !MENDS_ITSELF.includes(code));
      if (lasting) throw lasting;
      if (failures.size > 0) return true;
    }
  }
}
