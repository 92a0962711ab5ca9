import { LRUCache } from 'lru-cache';
import { isLive } from '#domain/requests.js';
import { findAutoBids, findTenders, lockTenders, lockVersions } from './tenders.sql.js';

const MOST_SEATS = 20_000;

/**
 * Remembers live auctions, so that a bid need not read the request and every rival again. An entry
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
      if (!ids.some((id) => cache.has(id))) return lockTenders(tx, ids, options);
      const known = new Map(ids.map((id) => [id, cache.get(id)]));
      for (const id of ids) cache.delete(id);

      const [locked, autoBids] = await Promise.all([
        lockVersions(tx, ids, options),
        findAutoBids(tx, ids),
      ]);
      const tenders = [];
      const unknownIds = [];
      for (const { id, version } of locked) {
        const tender = known.get(id);
        if (tender?.request.version !== version) unknownIds.push(id);
        else tenders.push({ ...tender, autoBids: autoBids.filter((one) => one.requestId === id) });
      }
      return unknownIds.length > 0 ? tenders.concat(await findTenders(tx, unknownIds)) : tenders;
    },

    keepCommitted(tenders) {
      for (const { request, seats, awards } of tenders) {
        if (isLive(request)) cache.set(request.id, { request, seats, awards });
      }
    },
  };
}
