import { DAY, MINUTE } from '#domain/time.js';

const AUCTION_MINUTES = 20;

/** The requests that are always open, each known by its lane and mode. */
export const LIVE_AUCTION = {
  lane: 'delhi',
  form: { mode: 'auction', auctionMinutes: AUCTION_MINUTES, closesIn: AUCTION_MINUTES * MINUTE },
};
export const OPEN_INVITATION = { lane: 'indore', form: { mode: 'sealed', closesIn: DAY } };
