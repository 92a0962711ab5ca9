import { LRUCache } from 'lru-cache';
import { isLive } from '#domain/requests.js';
import { lockTenders } from './tenders.sql.js';

const MOST_SEATS = 20_000;

/**
 * Remembers the seats of live auctions, so that a bid need not read every rival's again. An entry
 * counts only while the locked row still has its version, so other processes may write freely.
 */
export function createAuctionCache() {
  const cache = new LRUCache({
    maxSize: MOST_SEATS,
    sizeCalculation: ({ seats }) => seats.size + 1,
  });

  return {
    /** Entries are taken out while in use, so a rollback cannot leave changed ones behind. */
    async lock(tx, ids, options) {
      const known = new Map(ids.map((id) => [id, cache.get(id)]));
      for (const id of ids) cache.delete(id);
      const tenders = await lockTenders(
        tx,
        ids,
        ids.map((id) => known.get(id)?.version ?? null),
        options,
      );
      return tenders.map((tender) => {
        const entry = known.get(tender.request.id);
        return entry?.version === tender.request.version
          ? { ...tender, seats: entry.seats }
          : tender;
      });
    },

    keepCommitted(tenders) {
      for (const { request, seats } of tenders) {
        if (isLive(request)) {
          cache.set(request.id, { version: request.version, seats });
        }
      }
    },
  };
}
